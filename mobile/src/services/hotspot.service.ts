import { WIFI_SETUP } from '@boiler/shared/contract/wifiSetup';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import Wifi from 'react-native-wifi-reborn';
import { ownFailure, type Failure } from '../utils/failure';

interface Hotspot {
  setupAddress: () => string;
  /** False where the person refuses the location permission, which both systems tie to Wi-Fi. */
  join: (name: string) => Promise<boolean>;
  /** For a hotspot that the person has joined by hand. */
  adopt: () => Promise<void>;
  /** Gives the phone its way to the server back. */
  leave: (name: string) => Promise<void>;
  noAnswer: (cause: unknown) => Failure;
}

// Android sends everything over mobile data while its Wi-Fi network has no internet.
const routeOverWifi = (useWifi: boolean) =>
  Wifi.forceWifiUsageWithOptions(useWifi, { noInternet: true });

export const hotspot: Hotspot = {
  setupAddress: () => WIFI_SETUP.address,

  async join(ssid) {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return false;
    await Wifi.connectToProtectedWifiSSID({ ssid, password: '' }).catch((error: unknown) => {
      const servicesOff =
        error instanceof Error && 'code' in error && error.code === 'locationServicesOff';
      throw ownFailure(servicesOff ? 'locationOff' : 'hotspot', error);
    });
    return true;
  },

  async adopt() {
    if (Platform.OS === 'android' && (await Wifi.connectionStatus())) await routeOverWifi(true);
  },

  async leave(name) {
    // These fail where the hotspot is gone already, or was never joined, which is just as good.
    await Promise.allSettled(
      Platform.OS === 'android'
        ? [routeOverWifi(false), Wifi.isRemoveWifiNetwork(name)]
        : [Wifi.disconnectFromSSID(name)],
    );
  },

  noAnswer: (cause) => ownFailure('hotspot', cause),
};

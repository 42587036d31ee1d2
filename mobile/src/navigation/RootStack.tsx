import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { AppSettingsScreen } from '../screens/AppSettingsScreen';
import { CloudSettingsScreen } from '../screens/CloudSettingsScreen';
import { DayEditorScreen } from '../screens/DayEditorScreen';
import { DeviceListScreen } from '../screens/DeviceListScreen';
import { DeviceSettingsScreen } from '../screens/DeviceSettingsScreen';
import { InvitationScreen } from '../screens/InvitationScreen';
import { PairingScreen } from '../screens/PairingScreen';
import { WifiSetupScreen } from '../screens/WifiSetupScreen';
import { stayConnected } from '../store/connectionStore';
import { boilerWanted } from '../store/inboxStore';
import { startNotifications } from '../store/notificationStore';
import { colors } from '../theme';
import type { RootRoutes } from '../types/navigation.types';
import { cancelAll } from '../utils/signal';
import { DeviceTabs } from './DeviceTabs';
import { linking } from './linking';

const Stack = createNativeStackNavigator<RootRoutes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.page, primary: colors.blue },
};

/** Everything behind Sign-in. */
export function RootStack() {
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [ready, setReady] = useState(false);
  useEffect(() => stayConnected(), []);

  // The notification that started the app can be opened only once there is a navigator.
  useEffect(() => {
    if (!ready) return;
    const open = (deviceId: string) =>
      navigation.navigate('Device', { deviceId, screen: 'Status' });
    return cancelAll(boilerWanted.on(open), startNotifications());
  }, [navigation, ready]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="DeviceList" component={DeviceListScreen} />
        <Stack.Screen name="Pairing" component={PairingScreen} />
        <Stack.Screen name="WifiSetup" component={WifiSetupScreen} />
        <Stack.Screen name="Device" component={DeviceTabs} />
        <Stack.Screen
          name="DayEditor"
          component={DayEditorScreen}
          // A drag along the timeline must not be taken for a swipe back.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
        <Stack.Screen name="CloudSettings" component={CloudSettingsScreen} />
        <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
        <Stack.Screen name="Invitation" component={InvitationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

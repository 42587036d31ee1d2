import { AppState, type AppStateStatus } from 'react-native';
import { createSignal } from '../utils/signal';

const keychain = new Map<string, string>();
const networkChanged = createSignal<{ isConnected: boolean }>();
const appStateChanged = createSignal<AppStateStatus>();

export const fakePhone = {
  keychain,
  online: true,
  setOnline(isConnected: boolean) {
    fakePhone.online = isConnected;
    networkChanged.emit({ isConnected });
  },
  setAppState: appStateChanged.emit,
  reset() {
    keychain.clear();
    fakePhone.online = true;
    jest
      .spyOn(AppState, 'addEventListener')
      .mockImplementation((_, listener) => ({ remove: appStateChanged.on(listener) }));
  },
};

export const secureStore = {
  getItemAsync: async (key: string) => keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
  deleteItemAsync: async (key: string) => void keychain.delete(key),
};

export const netInfo = {
  configure() {},
  fetch: async () => ({ isConnected: fakePhone.online }),
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    listener({ isConnected: fakePhone.online });
    return networkChanged.on(listener);
  },
};

import * as SecureStore from 'expo-secure-store';

// The background check runs while the phone is locked, and a backup must not carry a sign-in.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  read: (key: string) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value, OPTIONS),
  erase: (key: string) => SecureStore.deleteItemAsync(key, OPTIONS),
};

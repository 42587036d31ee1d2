import type { Cancel } from '@boiler/shared/clock';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, NetInfo tests the connection by calling Google. Our own requests are the better test.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phone = {
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,

  /** Also reports a move between Wi-Fi and mobile data, which leaves open sockets dead. */
  onNetworkChange(listener: (online: boolean) => void): Cancel {
    let known: string | undefined;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      const network = `${isConnected} ${type}`;
      if (network !== known) listener(isConnected !== false);
      known = network;
    });
  },

  onForegroundChange(listener: (foreground: boolean) => void): Cancel {
    const subscription = AppState.addEventListener('change', (state) => {
      // An iPhone is `inactive` under a system dialog, with the app still in view.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

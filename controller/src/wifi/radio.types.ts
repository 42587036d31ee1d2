import type { Cancel } from '@boiler/shared/clock';
import type { WifiNetwork } from '@boiler/shared/contract/wifiSetup';

export type JoinResult = 'joined' | 'wrongPassword' | 'networkNotFound';

/** The Wi-Fi of a controller that has its own. A gateway has none: it uses its computer's network. */
export interface Radio {
  /** The link is tried only while this is true. */
  readonly isConnected: boolean;
  onChange(listener: () => void): Cancel;
  scan(): Promise<WifiNetwork[]>;
  /** A failed try leaves the radio on the network that it had. */
  join(ssid: string, password: string): Promise<JoinResult>;
}

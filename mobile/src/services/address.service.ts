import { buildConfig } from './config.service';
import { secrets } from './secrets.service';

const KEY = 'serverAddress';
/** Where `npm start` listens. A simulator on the same computer can reach it. */
const LOCAL_SERVER = 'http://127.0.0.1:8480';

interface ServerAddress {
  read: () => Promise<string>;
  /** Missing where the address cannot be changed. */
  write?: (address: string) => Promise<void>;
}

export const serverAddress: ServerAddress = {
  read: async () => (await secrets.read(KEY)) ?? buildConfig.serverUrl ?? LOCAL_SERVER,
  write: (address) => secrets.write(KEY, address),
};

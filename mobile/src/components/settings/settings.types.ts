import type { Device } from '@boiler/shared/contract/device';
import type { User } from '@boiler/shared/contract/user';

export interface SettingsProps {
  device: Device;
  editable: boolean;
}

export interface AccountProps {
  user: User;
  editable: boolean;
}

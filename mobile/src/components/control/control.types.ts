import type { Device } from '@boiler/shared/contract/device';
import type { StatusSnapshot } from '@boiler/shared/contract/status';

export interface ControlProps {
  device: Device;
  status: StatusSnapshot;
  /** While false the control is disabled, and the banner above it says why. */
  live: boolean;
}

import type { Mode } from '@boiler/shared/contract/status';
import type { IconName } from '../components/ui/Icon';
import { colors } from '../theme';

/** A mode is always shown with its icon and its word, never by colour alone. */
export const MODE_LOOK: Record<Mode, { color: string; icon: IconName }> = {
  off: { color: colors.secondary, icon: 'power' },
  standby: { color: colors.secondary, icon: 'pause' },
  ignition: { color: colors.warning, icon: 'zap' },
  work: { color: colors.heat, icon: 'flame' },
  supervision: { color: colors.lavender, icon: 'eye' },
  extinguishing: { color: colors.soft, icon: 'chevrons-down' },
  cleaning: { color: colors.cyan, icon: 'refresh-cw' },
  alarm: { color: colors.red, icon: 'alert-triangle' },
  other: { color: colors.soft, icon: 'more-horizontal' },
};

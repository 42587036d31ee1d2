import { t } from 'i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../theme';

interface Props {
  /** What is being waited for. */
  label?: string;
  color?: string;
}

export function Spinner({ label, color = colors.secondary }: Props) {
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      color={color}
    />
  );
}

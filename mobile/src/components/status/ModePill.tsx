import type { Mode } from '@boiler/shared/contract/status';
import { t } from 'i18next';
import { MODE_LOOK } from '../../constants/modes';
import { Pill } from '../ui/Pill';
import { textInk } from './ink';

interface Props {
  mode: Mode;
  stale: boolean;
  /** In place of the mode's own word. */
  text?: string;
}

export function ModePill({ mode, stale, text }: Props) {
  const { color, icon } = MODE_LOOK[mode];
  const state = text ?? t(`common.mode.${mode}`);
  return (
    <Pill
      icon={icon}
      color={textInk(stale, color)}
      text={stale ? t('status.was', { state }) : state}
    />
  );
}

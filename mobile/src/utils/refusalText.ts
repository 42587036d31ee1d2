import type { CommandAction } from '@boiler/shared/contract/command';
import type { Device } from '@boiler/shared/contract/device';
import { obstacleTo } from '@boiler/shared/rules/commands';
import { may } from '@boiler/shared/rules/permissions';
import { t } from 'i18next';

/** Why this person cannot ask this of this boiler, whatever the value; undefined where they can. */
export function refusalText({ role, capabilities }: Device, action: CommandAction) {
  if (!may(role, action.type)) return t('common.ownerOnly');
  const obstacle = obstacleTo(action, capabilities);
  return obstacle?.error === 'unsupported' ? t(`common.unsupported.${obstacle.reason}`) : undefined;
}

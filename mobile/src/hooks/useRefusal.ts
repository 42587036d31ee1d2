import { may, type Permission } from '@boiler/shared/rules/permissions';
import { t } from 'i18next';
import { useDevice } from '../store/deviceStore';
import { useOwnOutage } from './useFreshness';

/** Why this person cannot now change something that the server alone holds; undefined where they can. */
export function useRefusal(deviceId: string, permission: Permission): string | undefined {
  const role = useDevice(deviceId)?.role;
  const outage = useOwnOutage();
  if (!role || !may(role, permission)) return t('common.ownerOnly');
  return outage ? t('common.needsConnection') : undefined;
}

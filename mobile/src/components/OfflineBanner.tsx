import { MINUTE_MS } from '@boiler/shared/clock';
import { t } from 'i18next';
import { useFreshness, useOwnOutage, type Outage } from '../hooks/useFreshness';
import { useNow } from '../hooks/useNow';
import { useDevice } from '../store/deviceStore';
import { momentText } from '../utils/format';
import { Banner } from './ui/Banner';
import type { IconName } from './ui/Icon';

const ICONS: Record<Outage, IconName> = {
  phoneOffline: 'wifi-off',
  serverUnreachable: 'server',
  controllerOffline: 'cloud-off',
  boilerUnreachable: 'link-2',
  cloudOff: 'pause-circle',
};

/** Names the link that is down, and draws nothing while all are up. */
export function OfflineBanner({ deviceId }: { deviceId?: string }) {
  return deviceId === undefined ? <OwnOutageBanner /> : <DeviceOutageBanner deviceId={deviceId} />;
}

function OwnOutageBanner({ lastUpdate }: { lastUpdate?: string }) {
  const outage = useOwnOutage();
  if (!outage) return null;
  const detail = t(`freshness.${outage}.detail`);
  return (
    <Banner
      tone="warning"
      icon={ICONS[outage]}
      title={t(`freshness.${outage}.title`)}
      detail={lastUpdate ? `${detail} ${t('freshness.lastUpdate', { time: lastUpdate })}` : detail}
    />
  );
}

function DeviceOutageBanner({ deviceId }: { deviceId: string }) {
  const { state, since } = useFreshness(deviceId);
  const timeZone = useDevice(deviceId)?.timeZone;
  const now = useNow(MINUTE_MS);
  if (state === 'live' || state === 'connecting') return null;

  const time = since !== null && timeZone ? momentText(since, now, timeZone) : undefined;
  if (state === 'phoneOffline' || state === 'serverUnreachable') {
    return <OwnOutageBanner lastUpdate={time} />;
  }
  return (
    <Banner
      tone="warning"
      icon={ICONS[state]}
      title={time ? t(`freshness.${state}.titleSince`, { time }) : t(`freshness.${state}.title`)}
      detail={t(`freshness.${state}.detail`)}
    />
  );
}

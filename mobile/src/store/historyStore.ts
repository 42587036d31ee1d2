import { HOUR_MS, MINUTE_MS, toInstant } from '@boiler/shared/clock';
import { epochMsSchema } from '@boiler/shared/contract/common';
import { dayFiguresSchema, historySchema } from '@boiler/shared/contract/history';
import type { StatusSnapshot } from '@boiler/shared/contract/status';
import { staleAfterMs } from '@boiler/shared/rules/presence';
import { CHART_SPANS_MS, type ChartSpan } from '@boiler/shared/status/chartAxes';
import type { TemperatureSeries } from '@boiler/shared/status/series';
import { since, withReport } from '@boiler/shared/status/timeline';
import { trendOf } from '@boiler/shared/status/trend';
import { api } from '../services/api.service';
import { live } from '../services/live.service';
import { createCachedStore } from './cachedStore';
import { serverNow } from './clockStore';
import { getDevice } from './deviceStore';

/** About one dp of the 24-hour chart. The last hour follows each report instead. */
const REFETCH_MS = 5 * MINUTE_MS;
/** Without the live socket. A history is too large to fetch as often as a status. */
const POLL_MS = MINUTE_MS;

/** `until` is the end of the period, which for a cached answer is not the present. */
export const historyStore = createCachedStore({
  name: 'history',
  schema: historySchema.extend({ until: epochMsSchema }),
  pollEveryMs: POLL_MS,
  async load(deviceId: string, span: ChartSpan) {
    const from = toInstant(serverNow() - CHART_SPANS_MS[span]);
    const history = await api.get(`/devices/${deviceId}/history?from=${from}`, historySchema);
    return { ...history, until: Math.round(serverNow()) };
  },
});

export const todayStore = createCachedStore({
  name: 'today',
  schema: dayFiguresSchema.extend({ until: epochMsSchema }),
  pollEveryMs: POLL_MS,
  async load(deviceId: string) {
    const figures = await api.get(`/devices/${deviceId}/today`, dayFiguresSchema);
    return { ...figures, until: Math.round(serverNow()) };
  },
});

export const useTrend = (deviceId: string, series: TemperatureSeries) =>
  historyStore.useSelected([deviceId, 'hour'], (hour) =>
    hour ? trendOf(hour, series, hour.until) : null,
  );

function refetchShown(deviceId: string) {
  historyStore.invalidate(deviceId);
  todayStore.invalidate(deviceId);
}

function follow(snapshot: StatusSnapshot) {
  const { deviceId, mode } = snapshot;
  const device = getDevice(deviceId);
  const hour = historyStore.get(deviceId, 'hour');
  if (!device || !hour) return;

  const at = Date.parse(snapshot.at);
  const allowedSilenceMs = staleAfterMs(device.reportIntervalS);
  historyStore.update(
    (held) => ({
      ...since(withReport(held, snapshot, allowedSilenceMs), at - HOUR_MS),
      until: Math.max(held.until, at),
    }),
    deviceId,
    'hour',
  );

  const isDue = Math.floor(at / REFETCH_MS) > Math.floor(hour.until / REFETCH_MS);
  if (isDue || mode !== hour.points.at(-1)?.mode) refetchShown(deviceId);
}

live.on('status:changed', follow);
live.on('history:filled', ({ deviceId }) => refetchShown(deviceId));

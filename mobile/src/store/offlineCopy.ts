import { SECOND_MS, systemClock, type Cancel } from '@boiler/shared/clock';
import { CIRCUITS } from '@boiler/shared/contract/common';
import { CHART_SPANS_MS, type ChartSpan } from '@boiler/shared/status/chartAxes';
import { cancelAll } from '../utils/signal';
import { useConnectionStore } from './connectionStore';
import { eventStore } from './eventStore';
import { historyStore, todayStore } from './historyStore';
import { consumptionStore, pelletStore, refillStore } from './pelletStore';
import { scheduleStore } from './scheduleStore';
import { refetching } from './storeSignals';

/** The tab in view gets the network and the database to itself first. */
const HEAD_START_MS = SECOND_MS;

function fetchUnseen(deviceId: string) {
  const { phoneOnline, foreground } = useConnectionStore.getState();
  if (!phoneOnline || !foreground) return;

  for (const circuit of CIRCUITS) scheduleStore.prefetch(deviceId, circuit);
  eventStore.prefetch(deviceId, 'all');
  for (const store of [pelletStore, refillStore, consumptionStore, todayStore]) {
    store.prefetch(deviceId);
  }
  for (const span of Object.keys(CHART_SPANS_MS)) {
    historyStore.prefetch(deviceId, span as ChartSpan);
  }
}

/** While a boiler is open, caches what its other tabs show, so that all can be read offline. */
export function keepOfflineCopy(deviceId: string): Cancel {
  const fetchSoon = () => systemClock.after(HEAD_START_MS, () => fetchUnseen(deviceId));
  let cancelFetch = fetchSoon();
  return cancelAll(
    refetching.on((scope) => {
      if (scope !== 'all') return;
      cancelFetch();
      cancelFetch = fetchSoon();
    }),
    () => cancelFetch(),
  );
}

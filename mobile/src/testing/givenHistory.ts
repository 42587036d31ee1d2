import type { DayFigures, History } from '@boiler/shared/contract/history';
import { sampleHistory } from '@boiler/shared/testing/sampleHistory';
import { server } from './fakeServer';
import { DEVICE } from './renderApp';

const TODAY: DayFigures = { burnerHours: 6.24, ignitions: 3, averagePowerPct: 57.6 };

/** The sample boiler's past, which is the same whatever period is asked for. */
export function givenHistory(history: Partial<History> = {}) {
  server.on(`GET ${DEVICE}/history`, sampleHistory(history));
  server.on(`GET ${DEVICE}/today`, TODAY);
}

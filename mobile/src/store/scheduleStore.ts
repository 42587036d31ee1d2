import type { Circuit } from '@boiler/shared/contract/common';
import { scheduleSchema } from '@boiler/shared/contract/schedule';
import { api } from '../services/api.service';
import { live } from '../services/live.service';
import { createCachedStore } from './cachedStore';

export const schedulePath = (deviceId: string, circuit: Circuit) =>
  `/devices/${deviceId}/schedules/${circuit}`;

/** The weeks that the controller has accepted. Edits are kept apart, in the draft store. */
export const scheduleStore = createCachedStore({
  name: 'schedule',
  schema: scheduleSchema,
  load: (deviceId: string, circuit: Circuit) =>
    api.get(schedulePath(deviceId, circuit), scheduleSchema),
});

export const useSchedule = scheduleStore.useEntry;

live.on('schedule:changed', (schedule) =>
  scheduleStore.put(schedule, schedule.deviceId, schedule.circuit),
);

import { alarmSchema } from '@boiler/shared/contract/alarm';
import { api } from '../services/api.service';
import { live } from '../services/live.service';
import { createCachedStore } from './cachedStore';

const alarmsSchema = alarmSchema.array();

export const alarmStore = createCachedStore({
  name: 'alarms',
  schema: alarmsSchema,
  async load(deviceId: string) {
    const alarms = await api.get(`/devices/${deviceId}/alarms`, alarmsSchema);
    return alarms.filter(({ clearedAt }) => clearedAt === null);
  },
});

export const useActiveAlarms = alarmStore.useEntry;

live.on('alarms:changed', ({ deviceId, active }) => alarmStore.put(active, deviceId));

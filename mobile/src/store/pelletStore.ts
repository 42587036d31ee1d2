import {
  consumptionDaySchema,
  pelletsSchema,
  refillSchema,
  type RefillRequest,
} from '@boiler/shared/contract/pellets';
import { api } from '../services/api.service';
import { live } from '../services/live.service';
import { createCachedStore } from './cachedStore';

const refillsSchema = refillSchema.array();
const consumptionSchema = consumptionDaySchema.array();

export const pelletStore = createCachedStore({
  name: 'pellets',
  schema: pelletsSchema,
  load: (deviceId: string) => api.get(`/devices/${deviceId}/pellets`, pelletsSchema),
});

export const refillStore = createCachedStore({
  name: 'refills',
  schema: refillsSchema,
  load: (deviceId: string) => api.get(`/devices/${deviceId}/refills`, refillsSchema),
});

export const consumptionStore = createCachedStore({
  name: 'consumption',
  schema: consumptionSchema,
  load: (deviceId: string) => api.get(`/devices/${deviceId}/consumption`, consumptionSchema),
});

export const refreshPellets = (deviceId: string) =>
  Promise.all([pelletStore, refillStore, consumptionStore].map((store) => store.refresh(deviceId)));

export async function logRefill(deviceId: string, body: RefillRequest) {
  const request = { body, schema: refillSchema };
  const refill = await api.send('POST', `/devices/${deviceId}/refills`, request);
  await refreshPellets(deviceId);
  return refill;
}

export async function deleteRefill(deviceId: string, refillId: string) {
  await api.call('DELETE', `/devices/${deviceId}/refills/${refillId}`);
  await refreshPellets(deviceId);
}

live.on('pellets:changed', ({ deviceId, pellets }) => pelletStore.put(pellets, deviceId));
live.on('events:changed', ({ deviceId }) => refillStore.invalidate(deviceId));
live.on('history:filled', ({ deviceId }) => consumptionStore.invalidate(deviceId));

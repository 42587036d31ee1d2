import { statusSnapshotSchema } from '@boiler/shared/contract/status';
import { api } from '../services/api.service';
import { live } from '../services/live.service';
import { asFailure } from '../utils/failure';
import { createCachedStore } from './cachedStore';

/** The data is null while the controller has not reported yet. */
export const statusStore = createCachedStore({
  name: 'status',
  schema: statusSnapshotSchema.nullable(),
  load: (deviceId: string) =>
    api.get(`/devices/${deviceId}/status`, statusSnapshotSchema).catch((error: unknown) => {
      if (asFailure(error).kind === 'notFound') return null;
      throw error;
    }),
});

export const useStatus = statusStore.useEntry;

live.on('status:changed', (snapshot) => statusStore.put(snapshot, snapshot.deviceId));

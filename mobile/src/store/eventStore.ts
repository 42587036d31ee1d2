import { deviceEventSchema, type EventKind } from '@boiler/shared/contract/event';
import { api } from '../services/api.service';
import { live } from '../services/live.service';
import { createCachedStore } from './cachedStore';

export type EventFilter = EventKind | 'all';

const eventsSchema = deviceEventSchema.array();

export function fetchEvents(
  deviceId: string,
  filter: EventFilter,
  paging?: { page: string; upTo: string },
) {
  const query = new URLSearchParams({ ...(filter !== 'all' && { kind: filter }), ...paging });
  return api.get(`/devices/${deviceId}/events?${query.toString()}`, eventsSchema);
}

/** The newest page under each filter. Older pages are held only while they are on screen. */
export const eventStore = createCachedStore({
  name: 'events',
  schema: eventsSchema,
  load: (deviceId: string, filter: EventFilter) => fetchEvents(deviceId, filter),
});

live.on('events:changed', ({ deviceId }) => eventStore.invalidate(deviceId));

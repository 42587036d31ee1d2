import type { DeviceEvent } from '@boiler/shared/contract/event';
import { EVENTS_A_PAGE } from '@boiler/shared/contract/limits';
import { useState } from 'react';
import { eventStore, fetchEvents, type EventFilter } from '../store/eventStore';
import { asFailure, type Failure } from '../utils/failure';

/** The history as it stood when paging began, so that new events cannot shift its pages. */
interface Paged {
  filter: EventFilter;
  events: DeviceEvent[];
  pages: number;
  complete: boolean;
  loading?: boolean;
  failure?: Failure;
}

function without(events: DeviceEvent[], others: DeviceEvent[]) {
  const ids = new Set(others.map(({ id }) => id));
  return events.filter(({ id }) => !ids.has(id));
}

/** The newest page, kept live, followed by the older pages that have been asked for. */
export function useEventHistory(deviceId: string, filter: EventFilter) {
  const { data, loading, failure } = eventStore.useEntry(deviceId, filter);
  // Until a filter has an answer of its own, as when offline, the unfiltered page gives a start.
  const newest =
    data ?? eventStore.get(deviceId, 'all')?.filter(({ kind }) => kind === filter) ?? [];
  const [held, setHeld] = useState<Paged>();

  // After a whole page of new events, some between the two would be missing, so paging starts again.
  const joinsUp = held?.filter === filter && without(newest, held.events).length < newest.length;
  const paged: Paged = joinsUp
    ? held
    : { filter, events: newest, pages: 1, complete: newest.length < EVENTS_A_PAGE };

  async function loadOlder() {
    const upTo = paged.events[0]?.id;
    if (!upTo || paged.complete || paged.loading) return;
    setHeld({ ...paged, loading: true });
    try {
      const pages = paged.pages + 1;
      const older = await fetchEvents(deviceId, filter, { page: String(pages), upTo });
      const events = [...paged.events, ...without(older, paged.events)];
      setHeld({ filter, events, pages, complete: older.length < EVENTS_A_PAGE });
    } catch (error) {
      setHeld({ ...paged, failure: asFailure(error) });
    }
  }

  return {
    events: [...newest, ...without(paged.events, newest)],
    loading: loading || paged.loading === true,
    // With events to show, a lost connection is told by the Offline banner.
    failure: paged.failure ?? (failure?.unanswered && newest.length > 0 ? undefined : failure),
    retry: paged.failure ? loadOlder : () => eventStore.refresh(deviceId, filter),
    loadOlder,
  };
}

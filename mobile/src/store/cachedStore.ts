import { systemClock } from '@boiler/shared/clock';
import { use, useEffect, useSyncExternalStore } from 'react';
import type { z } from 'zod';
import { createStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { cache } from '../services/cache.service';
import { asFailure, type Failure } from '../utils/failure';
import { InView } from './inView';
import { forgetting, refetching, unconfirming, type RefetchScope } from './storeSignals';

interface Definition<Key extends string[], Data> {
  name: string;
  schema: z.ZodType<Data>;
  /** The key is empty for the account's own data. Otherwise it starts with the device's id. */
  load: (...key: Key) => Promise<Data>;
  /** Polls less often than the rest, for answers that are large or slow to change. */
  pollEveryMs?: number;
}

interface Entry<Data> {
  data?: Data;
  /** Why the last fetch failed. The data from before it stays. */
  failure?: Failure;
  /** The server has answered since the app last lost touch with it. */
  confirmed?: boolean;
}

/** The work under way for one entry. Nothing on screen depends on it. */
interface Slot<Key, Data> {
  id: string;
  key: Key;
  watchers: number;
  fetching?: Promise<void>;
  fetchAgain?: boolean;
  fetchedAt: number;
  /** Replayed over the answer under way, which may have been written before them. */
  changesMeanwhile: ((data: Data) => Data)[];
}

const ignoreChanges = () => () => {};

/**
 * Server data, shown from the cache first and then kept current for as long as it is on screen.
 * A subject needs only a definition, and a line for each live frame that concerns it.
 */
export function createCachedStore<Key extends string[], Data>(definition: Definition<Key, Data>) {
  const { name, schema, load, pollEveryMs = 0 } = definition;
  const entries = createStore<Record<string, Entry<Data>>>(() => ({}));
  const slots = new Map<string, Slot<Key, Data>>();

  const idOf = (key: Key) => [name, ...key].join('/');
  const entryAt = (id: string): Entry<Data> => entries.getState()[id] ?? {};
  const amend = (id: string, changes: Entry<Data>) =>
    entries.setState({ [id]: { ...entryAt(id), ...changes } });
  const isForgotten = (slot: Slot<Key, Data>) => slots.get(slot.id) !== slot;

  function slotFor(key: Key) {
    const id = idOf(key);
    const known = slots.get(id);
    if (known) return known;

    const slot: Slot<Key, Data> = {
      id,
      key,
      watchers: 0,
      fetchedAt: -Infinity,
      changesMeanwhile: [],
    };
    slots.set(id, slot);
    void cache.read(id, schema).then((data) => {
      if (!isForgotten(slot) && entryAt(id).data === undefined) amend(id, { data });
    });
    return slot;
  }

  function keep({ id, key }: Slot<Key, Data>, data: Data, facts?: Entry<Data>) {
    // An answer that says nothing new must not redraw the screen.
    const changed = JSON.stringify(data) !== JSON.stringify(entryAt(id).data);
    if (changed) void cache.write(id, data, key[0]);
    amend(id, { ...facts, ...(changed && { data }) });
  }

  async function fetchOnce(slot: Slot<Key, Data>) {
    slot.changesMeanwhile = [];
    slot.fetchedAt = systemClock.monotonic();
    try {
      const answer = await load(...slot.key);
      const data = slot.changesMeanwhile.reduce<Data>((held, change) => change(held), answer);
      if (!isForgotten(slot)) keep(slot, data, { failure: undefined, confirmed: true });
    } catch (error) {
      if (!isForgotten(slot)) amend(slot.id, { failure: asFailure(error), confirmed: false });
    }
  }

  /** Resolves once a fetch that began after this call has ended. Many calls share one. */
  function refetch(slot: Slot<Key, Data>): Promise<void> {
    slot.fetchAgain = true;
    return (slot.fetching ??= (async () => {
      try {
        while (slot.fetchAgain && !isForgotten(slot)) {
          slot.fetchAgain = false;
          await fetchOnce(slot);
        }
      } finally {
        slot.fetching = undefined;
      }
    })());
  }

  /** `change` may run twice, so it should set rather than add. */
  function update(change: (data: Data) => Data, ...key: Key) {
    const slot = slotFor(key);
    if (slot.fetching) slot.changesMeanwhile.push(change);
    const { data } = entryAt(slot.id);
    if (data !== undefined) keep(slot, change(data));
  }

  function put(data: Data, ...key: Key) {
    const slot = slotFor(key);
    if (slot.fetching) slot.changesMeanwhile.push(() => data);
    keep(slot, data, { failure: undefined });
  }

  function watch(key: Key) {
    const slot = slotFor(key);
    if (slot.watchers++ === 0 && !slot.fetching) void refetch(slot);
    return () => void slot.watchers--;
  }

  /** Redraws only when what `select` picks has changed, compared one level deep. */
  function usePicked<Picked>(key: Key, select: (entry: Entry<Data>) => Picked): Picked {
    const keyJson = JSON.stringify(key);
    useEffect(() => watch(JSON.parse(keyJson) as Key), [keyJson]);
    const id = idOf(key);
    const pick = useShallow(select);
    return useSyncExternalStore(use(InView) ? entries.subscribe : ignoreChanges, () =>
      pick(entryAt(id)),
    );
  }

  const watched = () => [...slots.values()].filter((slot) => slot.watchers > 0);

  function isDue({ id, fetching, fetchedAt }: Slot<Key, Data>, scope: RefetchScope) {
    if (scope === 'all') return true;
    if (fetching) return false;
    if (!entryAt(id).confirmed) return true;
    return scope === 'polled' && systemClock.monotonic() - fetchedAt >= pollEveryMs;
  }

  refetching.on((scope) => {
    for (const slot of watched()) if (isDue(slot, scope)) void refetch(slot);
  });
  unconfirming.on(() => slots.forEach(({ id }) => amend(id, { confirmed: false })));
  forgetting.on((isGone) => {
    for (const { id, key } of slots.values()) if (isGone(key[0])) slots.delete(id);
    const kept = Object.entries(entries.getState()).filter(([id]) => slots.has(id));
    entries.setState(Object.fromEntries(kept), true);
  });

  return {
    useEntry: (...key: Key) =>
      usePicked(key, ({ data, failure }) => ({
        data,
        failure,
        loading: data === undefined && !failure,
      })),
    useSelected: <Picked>(key: Key, select: (data: Data | undefined) => Picked) =>
      usePicked(key, ({ data }) => select(data)),
    get: (...key: Key) => entryAt(idOf(key)).data,
    entry: (...key: Key) => entryAt(idOf(key)),
    subscribe: entries.subscribe,
    put,
    update,
    refresh: (...key: Key) => refetch(slotFor(key)),
    /** Fetches an entry that is not on screen, for the cache's sake. */
    prefetch(...key: Key) {
      const slot = slotFor(key);
      if (slot.watchers === 0) void refetch(slot);
    },
    /** Fetches again whatever is on screen for this device. The rest is fetched when it is shown. */
    invalidate(deviceId: string) {
      for (const slot of watched()) if (slot.key[0] === deviceId) void refetch(slot);
    },
  };
}

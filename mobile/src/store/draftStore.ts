import { SECOND_MS, systemClock } from '@boiler/shared/clock';
import { commandSchema } from '@boiler/shared/contract/command';
import type { Circuit } from '@boiler/shared/contract/common';
import { revisedWeekSchema, weekSchema, type Week } from '@boiler/shared/contract/schedule';
import {
  edited,
  editedDays,
  following,
  startDraft,
  toSave,
  type Draft,
} from '@boiler/shared/schedule/draft';
import { faultsOf } from '@boiler/shared/schedule/validate';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { api } from '../services/api.service';
import { cache } from '../services/cache.service';
import { followCommand } from './commandStore';
import { schedulePath, scheduleStore } from './scheduleStore';
import { forgetting } from './storeSignals';

/** Long enough to be seen by someone who looked away while waiting. A failure stays. */
const CONFIRMATION_MS = 15 * SECOND_MS;

export interface WeekKey {
  deviceId: string;
  circuit: Circuit;
}

export type SaveState = 'sending' | 'waiting' | 'confirmed' | 'refused' | 'unanswered';

interface Editing {
  key: WeekKey;
  /** Unset until both the cache and the saved week have been read. */
  draft?: Draft;
  restored?: boolean;
  /** How the last save is going or went. The next edit clears an outcome. */
  save?: SaveState;
}

export const isUnderWay = (save?: SaveState) => save === 'sending' || save === 'waiting';

const SAVE_STATES = {
  accepted: 'confirmed',
  rejected: 'refused',
  failed: 'refused',
  timeout: 'unanswered',
} as const;

/** Undo steps are left out: they would make each keystroke a large write. */
const keptDraftSchema = z
  .object({ base: revisedWeekSchema, days: weekSchema, sent: z.array(weekSchema) })
  .nullable();

const useEditing = create<Record<string, Editing>>(() => ({}));

const idOf = ({ deviceId, circuit }: WeekKey) => `draft/${deviceId}/${circuit}`;
const editingOf = (key: WeekKey) => useEditing.getState()[idOf(key)];

/** Does nothing once the device has been forgotten, however late an answer comes. */
function amend(key: WeekKey, changes: Partial<Editing>) {
  const editing = editingOf(key);
  if (!editing) return;
  useEditing.setState({ [idOf(key)]: { ...editing, ...changes } });

  const { draft, save } = changes;
  if (save === 'confirmed') systemClock.after(CONFIRMATION_MS, () => endConfirmation(key));
  if (!draft) return;
  const { base, days, sent } = draft;
  const isWorthKeeping = editedDays(draft).length > 0 || sent.length > 0;
  void cache.write(idOf(key), isWorthKeeping ? { base, days, sent } : null, key.deviceId, 'typed');
}

function endConfirmation(key: WeekKey) {
  if (editingOf(key)?.save === 'confirmed') amend(key, { save: undefined });
}

function followSaved({ key, draft, restored, save }: Editing) {
  const saved = scheduleStore.get(key.deviceId, key.circuit);
  if (!saved || !restored) return;
  const followed = draft ? following(draft, saved) : startDraft(saved);
  if (followed === draft) return;
  // A save that was given up on may land after all. Another's save makes any outcome old news.
  const outcome = save && followed.days === draft?.days ? 'confirmed' : undefined;
  amend(key, { draft: followed, save: isUnderWay(save) ? save : outcome });
}

const followAllSaved = () => Object.values(useEditing.getState()).forEach(followSaved);

async function restore(key: WeekKey) {
  if (editingOf(key)) return;
  useEditing.setState({ [idOf(key)]: { key } });
  const kept = await cache.read(idOf(key), keptDraftSchema, 'typed');
  amend(key, { restored: true, draft: kept ? { ...kept, past: [], future: [] } : undefined });
  followAllSaved();
}

export function useDraft({ deviceId, circuit }: WeekKey): Pick<Editing, 'draft' | 'save'> {
  useEffect(() => void restore({ deviceId, circuit }), [deviceId, circuit]);
  return useEditing((all) => all[idOf({ deviceId, circuit })]) ?? {};
}

export const draftedWeek = (key: WeekKey) => editingOf(key)?.draft?.days ?? [];

export function changeDraft(key: WeekKey, change: (draft: Draft) => Draft) {
  const { draft, save } = editingOf(key) ?? {};
  const changed = draft && change(draft);
  if (changed === draft) return;
  amend(key, { draft: changed, save: isUnderWay(save) ? save : undefined });
  followAllSaved();
}

export const editWeek = (key: WeekKey, edit: (week: Week) => Week) =>
  changeDraft(key, (draft) => edited(draft, edit(draft.days)));

/** Sends the whole week. Whatever comes of it, the draft stays until the saved week equals it. */
export async function saveDraft(key: WeekKey): Promise<void> {
  const { deviceId, circuit } = key;
  const { draft, save } = editingOf(key) ?? {};
  if (!draft || isUnderWay(save)) return;
  if (editedDays(draft).length === 0 || faultsOf(draft.days).length > 0) return;

  const week = toSave(draft);
  amend(key, { draft: { ...draft, sent: [...draft.sent, week.days] }, save: 'sending' });

  const action = { type: 'schedule', payload: { circuit, ...week } } as const;
  const { state } = await followCommand(deviceId, action, async (id) => {
    const request = { body: { id, ...week }, schema: commandSchema };
    const command = await api.send('PUT', schedulePath(deviceId, circuit), request);
    // The socket may have brought the outcome before this answer.
    if (editingOf(key)?.save === 'sending') amend(key, { save: 'waiting' });
    return command;
  });
  if (!editingOf(key)) return;

  if (state === 'accepted') {
    const accepted = { ...week, revision: week.revision + 1 };
    scheduleStore.update(
      (saved) => (saved.revision === week.revision ? { ...saved, ...accepted } : saved),
      deviceId,
      circuit,
    );
  }
  amend(key, { save: SAVE_STATES[state] });
  // After a failure this tells whether someone else saved first, or the save landed after all.
  await scheduleStore.refresh(deviceId, circuit);
}

scheduleStore.subscribe(followAllSaved);

forgetting.on((isGone) => {
  const kept = Object.entries(useEditing.getState()).filter(([, { key }]) => !isGone(key.deviceId));
  useEditing.setState(Object.fromEntries(kept), true);
});

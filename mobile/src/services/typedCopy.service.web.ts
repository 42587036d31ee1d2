import { z } from 'zod';
import { readJson } from '../utils/json';
import type { typedCopy as onPhone } from './typedCopy.service';

const KEY = 'typed';
const copiesSchema = z.record(
  z.string(),
  z.object({ json: z.string(), deviceId: z.string().nullable() }),
);

const load = () => readJson(sessionStorage.getItem(KEY), copiesSchema) ?? {};
const store = (copies: z.infer<typeof copiesSchema>) =>
  sessionStorage.setItem(KEY, JSON.stringify(copies));

/**
 * A reload ends the database's worker in the middle of a write, and a second tab has no database.
 * The tab's own storage is written at once, and outlives both.
 */
export const typedCopy: typeof onPhone = {
  read: (key) => load()[key]?.json,
  write: (key, json, deviceId) => store({ ...load(), [key]: { json, deviceId } }),
  forget(isGone) {
    const kept = Object.entries(load()).filter(([, { deviceId }]) => !isGone(deviceId));
    store(Object.fromEntries(kept));
  },
};

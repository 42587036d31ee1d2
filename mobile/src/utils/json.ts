import type { z } from 'zod';

/** Undefined where the text is not JSON of that shape, as when another version wrote it. */
export function readJson<Data>(text: string | null | undefined, schema: z.ZodType<Data>) {
  if (!text) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

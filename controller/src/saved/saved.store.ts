import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { helloSchema } from '@boiler/shared/contract/link';
import { SavedFile } from './savedFile.ts';
import { initialState, savedStateSchema } from './state.types.ts';

const SECRET_BYTES = 32;
const identitySchema = helloSchema.pick({ secret: true });

/** The secret is made at the first start and never again, since the serial follows from it. */
export function openSaved(folder: string) {
  const identityPath = join(folder, 'identity.json');
  const statePath = join(folder, 'state.json');

  const identity = new SavedFile(identityPath, identitySchema, () => {
    if (!existsSync(statePath)) return { secret: randomBytes(SECRET_BYTES).toString('base64url') };
    throw new Error(
      `${identityPath} is missing. Put a copy of it back, or move its folder away and pair again.`,
    );
  });
  return {
    secret: identity.value.secret,
    saved: new SavedFile(statePath, savedStateSchema, initialState),
  };
}

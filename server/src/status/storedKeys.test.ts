import { DAY_MS } from '@boiler/shared/clock';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { withKey, type StoredKeys } from './storedKeys.ts';

const keyArbitrary = fc.record({ bootId: fc.constantFrom('first', 'second'), seq: fc.nat(20) });

it('knows a repeat exactly as a set of all keys would, in any order', () => {
  fc.assert(
    fc.property(fc.array(keyArbitrary, { maxLength: 100, size: 'max' }), (arrivals) => {
      const all = new Set<string>();
      let keys: StoredKeys = [];
      for (const key of arrivals) {
        const grown = withKey(keys, key, 0);
        expect(grown === null).toBe(all.has(`${key.bootId} ${key.seq}`));
        all.add(`${key.bootId} ${key.seq}`);
        keys = grown ?? keys;
      }
    }),
  );
});

it('stays small: a backlog joins its neighbours, and old boots are dropped', () => {
  const keys = [0, 4, 5, 1, 2, 3].reduce<StoredKeys>(
    (kept, seq) => withKey(kept, { bootId: 'first', seq }, 0)!,
    [],
  );
  expect(keys).toEqual([['first', 0, 5, 0]]);
  expect(withKey(keys, { bootId: 'second', seq: 0 }, 9 * DAY_MS)).toHaveLength(1);
});

import { z } from 'zod';
import { cache } from './cache.service';

test('what was typed is written first, in its own order, and a later wipe still takes it', async () => {
  const written: string[] = [];
  const write = (key, text, lane?) =>
    cache.write(key, text, null, lane).then(() => written.push(text));

  await Promise.all([
    write('history', 'chart'),
    write('draft', 'first edit', 'typed'),
    write('draft', 'second edit', 'typed'),
  ]);
  expect(written).toEqual(['first edit', 'second edit', 'chart']);
  expect(await cache.read('draft', z.string())).toBe('second edit');

  await Promise.all([write('draft', 'third edit', 'typed'), cache.wipe()]);
  expect(await cache.read('draft', z.string())).toBeUndefined();
});

test('what was typed is read without waiting for fetched data to be written', async () => {
  await cache.write('draft', 'an edit', null, 'typed');
  const first = await Promise.race([
    cache.write('history', 'chart').then(() => 'chart'),
    cache.read('draft', z.string(), 'typed'),
  ]);
  expect(first).toBe('an edit');
});

import { HOUR_MS } from '@boiler/shared/clock';
import { ManualClock } from '@boiler/shared/testing/manualClock';
import { expect, test } from 'vitest';
import { TrustedTime } from './trustedTime.ts';

const TRUE_START = Date.parse('2027-01-11T12:00:00Z');

function confirmed() {
  const clock = new ManualClock('1970-01-02');
  const time = new TrustedTime(clock);
  time.confirmByServer(TRUE_START, 0);
  return { clock, time };
}

test('the server’s time stands when the system’s clock jumps', async () => {
  const { clock, time } = confirmed();
  clock.jump(5 * HOUR_MS);
  time.confirmBySystem();
  await clock.advance(1000);
  expect(time.now()).toBe(TRUE_START + 1000);
});

test('an answer that was held up does not turn it back', async () => {
  const { clock, time } = confirmed();
  await clock.advance(20_000);
  time.confirmByServer(TRUE_START + 5, 0);
  expect(time.now()).toBe(TRUE_START + 20_000);
});

test.each([HOUR_MS, -HOUR_MS])('a server whose clock is moved by %i ms is followed', (movedMs) => {
  const { time } = confirmed();
  time.confirmByServer(TRUE_START + movedMs, 0);
  expect(time.now()).toBe(TRUE_START + movedMs);
});

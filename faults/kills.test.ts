import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@boiler/shared/clock';
import fc from 'fast-check';
import { test } from 'vitest';
import { audit } from './testing/audit.ts';
import { KILLS, OUTAGES, UPSETS, type Dice, type Mishap } from './testing/mishaps.ts';
import { recovery, startSite } from './testing/site.ts';

/** By default each kind of kill comes once. */
const KILL_COUNT = Number(process.env.KILLS ?? Object.keys(KILLS).length);
const KILLS_AN_OUTAGE = 40;
const UPSETS_A_KILL = 2;

function seededDice(): Dice {
  const rolls = fc.sample(fc.noBias(fc.nat()), 30 * KILL_COUNT);
  return (bound) => rolls.pop()! % bound;
}

/** Deals every mishap of a kind once, in a seeded order, before any comes again. */
function dealer(mishaps: Record<string, Mishap>, roll: Dice) {
  let deck: [string, Mishap][] = [];
  return () => {
    if (deck.length === 0) deck = Object.entries(mishaps);
    return deck.splice(roll(deck.length), 1)[0]!;
  };
}

test(
  `over ${KILL_COUNT} kills nothing acknowledged is lost, and nothing counts or runs twice`,
  { timeout: (3 + KILL_COUNT) * MINUTE_MS },
  async () => {
    const roll = seededDice();
    const [kill, upset, outage] = [
      dealer(KILLS, roll),
      dealer(UPSETS, roll),
      dealer(OUTAGES, roll),
    ];
    const site = await startSite();
    await recovery(site);

    for (let kills = 1; kills <= KILL_COUNT; kills++) {
      const round = [...Array.from({ length: UPSETS_A_KILL }, upset), kill()];
      if (kills % KILLS_AN_OUTAGE === 0) round.unshift(outage());
      for (const [name, strike] of round) {
        await sleep(roll(100));
        await strike(site, roll);
        if (process.env.KILLS) process.stdout.write(`${kills}: ${name}\n`);
      }
      await recovery(site);
    }
    await audit(site);
  },
);

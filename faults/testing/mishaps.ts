import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, SECOND_MS } from '@boiler/shared/clock';
import { COMMAND_DEADLINE_MS } from '@boiler/shared/contract/limits';
import type { Program } from './program.ts';
import type { Site } from './site.ts';

/** A seeded whole number from 0 up to, and without, the bound. */
export type Dice = (bound: number) => number;
export type Mishap = (site: Site, roll: Dice) => Promise<unknown>;

export const MAX_SKEW_HOURS = 9;
const CAN_FILL_DISK = process.platform === 'linux';

const aMoment = (roll: Dice) => sleep(100 + roll(400));
const anySkew = (roll: Dice) => (roll(2 * MAX_SKEW_HOURS + 1) - MAX_SKEW_HOURS) * HOUR_MS;
const anyServer = ({ servers }: Site, roll: Dice) => servers[roll(servers.length)]!;

async function killAndStart(roll: Dice, ...programs: Program[]) {
  await Promise.all(programs.map((program) => program.kill()));
  await aMoment(roll);
  for (const program of programs) await program.start();
}

async function withFullDisk(program: Program, roll: Dice) {
  program.fillDisk(true);
  await aMoment(roll);
  program.fillDisk(false);
}

export const KILLS: Record<string, Mishap> = {
  'a server is killed': (site, roll) => killAndStart(roll, anyServer(site, roll)),
  'the controller is killed': ({ controller }, roll) => killAndStart(roll, controller),
  'the database is killed': ({ postgres, servers }, roll) =>
    killAndStart(roll, postgres ?? servers[0]!),
  'the controller is killed before its answers get out': async ({ wire, controller }, roll) => {
    wire.stall('toServer');
    await aMoment(roll);
    await controller.kill();
    wire.cut();
    await controller.start();
  },
  'everything is killed at once': ({ postgres, servers, controller }, roll) =>
    killAndStart(roll, ...(postgres ? [postgres] : []), controller, ...servers),
  ...(CAN_FILL_DISK && {
    'the controller is killed while its disk is full': async ({ controller }, roll) => {
      controller.fillDisk(true);
      await aMoment(roll);
      await killAndStart(roll, controller);
    },
  }),
};

export const UPSETS: Record<string, Mishap> = {
  'the link stalls': async ({ wire }, roll) => {
    wire.stall(roll(2) ? 'toServer' : 'toController');
    await aMoment(roll);
    wire.release();
  },
  'the link loses what was on its way': async ({ wire }, roll) => {
    wire.stall(roll(2) ? 'toServer' : 'toController');
    await aMoment(roll);
    wire.cut();
  },
  'the link flaps': async ({ wire }, roll) => {
    for (let flaps = 0; flaps < 5; flaps++) await sleep(100 + roll(100)).then(() => wire.cut());
  },
  'the controller’s clock jumps': async ({ controller }, roll) => controller.setSkew(anySkew(roll)),
  'the servers’ clocks jump': async ({ servers }, roll) => {
    const skewMs = anySkew(roll);
    for (const server of servers) server.setSkew(skewMs);
  },
  ...(CAN_FILL_DISK && {
    'a server’s disk is full': (site, roll) => withFullDisk(anyServer(site, roll), roll),
    'the controller’s disk is full': ({ controller }, roll) => withFullDisk(controller, roll),
  }),
};

/** These take real time, so only long runs have them. */
export const OUTAGES: Record<string, Mishap> = {
  'commands are held up past their deadline': async ({ wire }) => {
    wire.stall('toController');
    await sleep(COMMAND_DEADLINE_MS + 5 * SECOND_MS);
    wire.release();
  },
  'the controller is frozen past a command’s deadline': async ({ controller }) => {
    await controller.freeze(COMMAND_DEADLINE_MS + 5 * SECOND_MS);
  },
};

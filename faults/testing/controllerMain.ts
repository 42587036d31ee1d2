import { EventEmitter, once } from 'node:events';
import type { ControllerEvents } from '@boiler/controller/context';
import { Controller } from '@boiler/controller/controller';
import { BoilerError } from '@boiler/controller/drivers/boilerError';
import type { BoilerChange, BoilerState, Driver } from '@boiler/controller/drivers/driver.types';
import { MINUTE_MS, systemClock, type Clock } from '@boiler/shared/clock';

// The real controller as a process. Its boiler is in the harness, and so outlives it.

/** So often that a kill nearly always finds a report on its way. */
const POLL_EVERY_MS = 50;
const RECONNECT_AFTER_MS = 100;

const replies = new EventEmitter();
process.on(
  'message',
  ({ state }: { state?: BoilerState }) => state && replies.emit('state', state),
);

async function askBoiler(change?: BoilerChange): Promise<BoilerState> {
  process.send!({ change });
  return (await once(replies, 'state'))[0];
}

const driver: Driver = {
  pollEveryMs: POLL_EVERY_MS,
  read: () => askBoiler(),
  async write(change, conditions) {
    if (!conditions.isInTime()) throw new BoilerError('expired', 'Too late.');
    return askBoiler(change);
  },
  close() {},
};

/** Its only waits under a minute are those before it reconnects. */
const clock: Clock = {
  ...systemClock,
  after: (delayMs, task) =>
    systemClock.after(delayMs < MINUTE_MS ? RECONNECT_AFTER_MS : delayMs, task),
};

async function run(folder: string, serverUrl: string) {
  const events = new EventEmitter<ControllerEvents>();
  const controller = new Controller({
    ...{ folder, serverUrl, driver, clock, events },
    dailyWriteLimit: null,
    isSystemClockSet: () => Promise.resolve(false),
  });
  events.on('trouble', console.error);
  await controller.meetBoiler();
  await controller.start();
  console.log(`Running as ${controller.serial} with code ${controller.windows.current?.code}.`);
}

void run(process.argv[2]!, process.argv[3]!);

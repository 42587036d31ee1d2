import { EventEmitter } from 'node:events';
import type { ControllerEvents } from '@boiler/controller/context';
import { Controller } from '@boiler/controller/controller';
import { systemClock } from '@boiler/shared/clock';
import { openBoiler } from '../boilerOptions.ts';
import { lockFolder } from '../folderLock.ts';
import { makeFolder } from '../dataFolder.ts';
import type { GatewayFlags } from './gatewayOptions.ts';
import { narrate } from './narration.ts';
import { isSystemClockSet } from './systemClock.ts';

/**
 * A boiler keeps its settings in memory that wears out. Two full schedules take 24 writes a day,
 * which leaves plenty for people and stops a runaway.
 */
const DAILY_WRITE_LIMIT = 100;

export async function startGateway(flags: GatewayFlags, serverUrl: string) {
  const driver = openBoiler(flags, systemClock);
  const folder = makeFolder(flags.dataDir, 'gateway');
  const unlock = lockFolder(folder);
  const events = new EventEmitter<ControllerEvents>();
  const controller = new Controller({
    folder,
    serverUrl,
    driver,
    events,
    isSystemClockSet,
    clock: systemClock,
    dailyWriteLimit: DAILY_WRITE_LIMIT,
  });

  // While it is being set up, a boiler that cannot be read ends the start with its own message.
  await controller.meetBoiler({ reset: flags.reset });
  narrate(events, controller.serial, console.log);
  await controller.start();

  return {
    readyText: `Gateway ${controller.serial} is running.`,
    close: () => controller.stop().finally(unlock),
  };
}

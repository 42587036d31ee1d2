import type { Driver } from '@boiler/controller/drivers/driver.types';
import { REAL_DRIVERS, type RealDriverName } from '@boiler/controller/drivers/realDrivers';
import type { Clock } from '@boiler/shared/clock';
import { InvalidArgumentError, Option } from 'commander';

export interface BoilerOptions {
  driver: RealDriverName;
  url: string;
}

const DRIVER_NAMES = Object.keys(REAL_DRIVERS);

/** The makers write ecoNET300 and ÖkoFEN. */
function parseDriverName(text: string): string {
  const name = text
    .trim()
    .toLowerCase()
    .replace(/^(ö|o)ko/, 'oeko');
  if (DRIVER_NAMES.includes(name)) return name;
  throw new InvalidArgumentError(`Choose ${DRIVER_NAMES.join(' or ')}.`);
}

export const driverOption = () =>
  new Option('--driver <name>', 'the kind of boiler')
    .env('BOILER_DRIVER')
    .choices(DRIVER_NAMES)
    .argParser(parseDriverName)
    .makeOptionMandatory();

export const boilerUrlOption = () =>
  new Option('--url <address>', 'its address; the login comes from BOILER_USER and BOILER_PASSWORD')
    .env('BOILER_URL')
    .makeOptionMandatory();

/** The login has no flag, because every user of a computer can list its command lines. */
export const openBoiler = ({ driver, url }: BoilerOptions, clock: Clock): Driver =>
  REAL_DRIVERS[driver]({
    url,
    user: process.env.BOILER_USER,
    password: process.env.BOILER_PASSWORD,
    clock,
  });

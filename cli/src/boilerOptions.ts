import type { Driver } from '@boiler/controller/drivers/driver.types';
import { REAL_DRIVERS, type RealDriverName } from '@boiler/controller/drivers/realDrivers';
import type { Clock } from '@boiler/shared/clock';
import { Option } from 'commander';

export interface BoilerOptions {
  driver: RealDriverName;
  url: string;
}

export const driverOption = () =>
  new Option('--driver <name>', 'the kind of boiler')
    .env('BOILER_DRIVER')
    .choices(Object.keys(REAL_DRIVERS))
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

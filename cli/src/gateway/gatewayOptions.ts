import type { Command } from 'commander';
import { boilerUrlOption, driverOption, type BoilerOptions } from '../boilerOptions.ts';

export interface GatewayFlags extends BoilerOptions {
  dataDir: string;
  reset: boolean;
}

/** The options of every verb that runs a gateway. */
export const withGatewayOptions = (verb: Command) =>
  verb
    .addOption(driverOption())
    .addOption(boilerUrlOption())
    .option('--reset', 'leave the present owner, delete their history, and pair again', false);

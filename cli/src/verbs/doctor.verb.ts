import { Command } from 'commander';
import { boilerUrlOption, driverOption } from '../boilerOptions.ts';
import type { DoctorFlags } from '../doctor/doctor.ts';
import { WEB_ROOT, withServerOptions } from '../serving.ts';

export const doctorVerb = withServerOptions(new Command('doctor'))
  .description('check the installation, and the boiler if one is named; it changes nothing')
  .addOption(driverOption().makeOptionMandatory(false))
  .addOption(boilerUrlOption().makeOptionMandatory(false))
  .action(async (flags: DoctorFlags) => {
    const { examine } = await import('../doctor/doctor.ts');
    if (!(await examine(flags, WEB_ROOT, console.log))) process.exitCode = 1;
  });

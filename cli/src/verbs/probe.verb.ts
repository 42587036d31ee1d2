import { systemClock } from '@boiler/shared/clock';
import { Command } from 'commander';
import { boilerUrlOption, driverOption, openBoiler, type BoilerOptions } from '../boilerOptions.ts';
import { probeReportOf } from '../probe/probeReport.ts';
import { probeText } from '../probe/probeText.ts';

export const probeVerb = new Command('probe')
  .description('read a boiler once and change nothing; the output is safe to share')
  .addOption(driverOption())
  .addOption(boilerUrlOption())
  .option('--json', 'print JSON')
  .action(async (options: BoilerOptions & { json?: boolean }) => {
    const state = await openBoiler(options, systemClock).read();
    const report = probeReportOf(state, systemClock.now());
    console.log(options.json ? JSON.stringify(report, null, 2) : probeText(report));
  });

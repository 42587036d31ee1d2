import { resolve } from 'node:path';
import { systemClock } from '@boiler/shared/clock';
import { Command } from 'commander';
import { enterFolder } from '../dataFolder.ts';
import { databaseUrlOption, dataDirOption } from '../options.ts';

export const restoreVerb = new Command('restore')
  .description('replace the server’s data with a backup; stop the server first')
  .argument('<file>', 'a file that backup wrote')
  .addOption(dataDirOption())
  .addOption(databaseUrlOption())
  .action(async (file: string, flags: { dataDir: string; databaseUrl?: string }) => {
    const { restore } = await import('@boiler/server/operations/backup');
    const location = { ...flags, dataDir: enterFolder(flags.dataDir, 'server') };
    const keptAs = await restore(location, resolve(file), systemClock.now());

    console.log(`Restored ${file}. Everyone must sign in again.`);
    if (keptAs) console.log(`The data that it replaced is kept as ${keptAs}`);
  });

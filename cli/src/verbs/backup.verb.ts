import { systemClock } from '@boiler/shared/clock';
import { Command } from 'commander';
import { enterFolder } from '../dataFolder.ts';
import { databaseUrlOption, dataDirOption } from '../options.ts';

export const backupVerb = new Command('backup')
  .description('copy all the server’s data to one file; the server may keep running')
  .argument('[file-or-folder]', 'where to put it; by default in the data folder, under backups')
  .addOption(dataDirOption())
  .addOption(databaseUrlOption())
  .action(async (to: string | undefined, flags: { dataDir: string; databaseUrl?: string }) => {
    const { backUp } = await import('@boiler/server/operations/backup');
    const location = { ...flags, dataDir: enterFolder(flags.dataDir, 'server') };
    console.log(await backUp(location, systemClock.now(), { to }));
  });

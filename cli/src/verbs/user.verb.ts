import { passwordSchema } from '@boiler/server/accounts/password';
import { emailSchema } from '@boiler/shared/contract/common';
import { nameSchema } from '@boiler/shared/contract/user';
import { Command, InvalidArgumentError } from 'commander';
import type { ZodType } from 'zod';
import { enterFolder } from '../dataFolder.ts';
import { databaseUrlOption, dataDirOption } from '../options.ts';
import { readPassword } from '../passwordPrompt.ts';

interface UserFlags {
  dataDir: string;
  databaseUrl?: string;
  name?: string;
}

const parseWith = (schema: ZodType<string>) => (text: string) => {
  const { success, data, error } = schema.safeParse(text);
  if (success) return data;
  throw new InvalidArgumentError(`${error.issues[0]?.message}.`);
};

const locationOf = ({ dataDir, databaseUrl }: UserFlags) => ({
  dataDir: enterFolder(dataDir, 'server'),
  databaseUrl,
});

/** Under `sudo` or with a wrong setting, this is not the server that was meant. */
const toNewServer = ({ dataDir, databaseUrl }: UserFlags) =>
  ` to a new server, since ${databaseUrl ? 'that database' : dataDir} held no data.
If you meant one that has run before, give the DATA_DIR or DATABASE_URL that it has.`;

const onAccount = (name: string) =>
  new Command(name)
    .argument('<e-mail>', 'the account’s address', parseWith(emailSchema))
    .addOption(dataDirOption())
    .addOption(databaseUrlOption())
    .addHelpText('after', '\nThe password is asked for, or read from standard input.');

const addVerb = onAccount('add')
  .description('add an account')
  .option('--name <name>', 'the name shown beside its changes', parseWith(nameSchema))
  .action(async (email: string, flags: UserFlags) => {
    const password = parseWith(passwordSchema)(await readPassword());
    const { addUser } = await import('@boiler/server/accounts/administration');
    const { hasData } = await import('@boiler/server/operations/existingData');
    const location = locationOf(flags);
    const isFirst = !(await hasData(location));
    await addUser(location, { email, password, name: flags.name });
    console.log(`${email} can now sign in${isFirst ? toNewServer(flags) : '.'}`);
  });

const resetVerb = onAccount('reset')
  .description('set a new password, and sign the account out on every phone')
  .action(async (email: string, flags: UserFlags) => {
    const password = parseWith(passwordSchema)(await readPassword());
    const { resetUserPassword } = await import('@boiler/server/accounts/administration');
    await resetUserPassword(locationOf(flags), { email, password });
    console.log(`${email} has a new password, and is signed out on every phone.`);
  });

export const userVerb = new Command('user')
  .description('add an account or reset its password')
  .addCommand(addVerb)
  .addCommand(resetVerb);

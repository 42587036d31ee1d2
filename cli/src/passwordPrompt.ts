import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

/** Asks twice at a terminal without showing what is typed. From a pipe it takes the first line. */
export async function readPassword(): Promise<string> {
  const terminal = process.stdin.isTTY === true;
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  // With a history, the Up key would repeat a typing mistake at the second prompt.
  const reader = createInterface({
    input: process.stdin,
    output: nowhere,
    terminal,
    historySize: 0,
  });
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (terminal) process.stderr.write(prompt);
    const line = await lines.next();
    if (terminal) process.stderr.write('\n');
    if (line.done) throw new Error('No password was given. Type it, or pipe it in.');
    // What could not be decoded would become a password that nobody can type.
    if (/[\uFFFD\0]/.test(line.value)) throw new Error('Give the password as UTF-8 text.');
    // Windows editors begin a file with a byte order mark, which nobody could type at sign-in.
    return line.value.replace(/^\uFEFF/, '');
  }

  try {
    const password = await ask('Password: ');
    if (terminal && (await ask('Once more: ')) !== password) {
      throw new Error('The two passwords differ. Nothing was changed.');
    }
    return password;
  } finally {
    reader.close();
  }
}

/**
 * A file of settings saved on Windows ends each value with a carriage return, and a template leaves
 * blank what is not used. A blank `DATA_DIR` stays, to be refused: the default could be other data.
 */
export function tidyEnvironment(env: NodeJS.ProcessEnv): void {
  for (const [name, text = ''] of Object.entries(env)) {
    const value = text.replace(/\r$/, '');
    if (value === '' && name !== 'DATA_DIR') delete env[name];
    else env[name] = value;
  }
}

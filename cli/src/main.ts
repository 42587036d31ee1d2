import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { probeVerb } from './verbs/probe.verb.ts';

// A verb imports the server or a driver inside its action, so that the others start quickly.
const program = new Command('boiler-monitor')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Add --help to see what it takes.')
  .addCommand(probeVerb);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  // A start that failed half-way may have left a socket or a timer open.
  process.exit(1);
}

import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { tidyEnvironment } from './environment.ts';
import { describeFailure } from './failure.ts';
import { backupVerb } from './verbs/backup.verb.ts';
import { demoVerb } from './verbs/demo.verb.ts';
import { doctorVerb } from './verbs/doctor.verb.ts';
import { gatewayVerb } from './verbs/gateway.verb.ts';
import { householdVerb } from './verbs/household.verb.ts';
import { probeVerb } from './verbs/probe.verb.ts';
import { restoreVerb } from './verbs/restore.verb.ts';
import { serveVerb } from './verbs/serve.verb.ts';
import { userVerb } from './verbs/user.verb.ts';

// A verb imports the server or the controller inside its action, so that the others start quickly.
const program = new Command('boiler-monitor')
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(demoVerb)
  .addCommand(serveVerb)
  .addCommand(gatewayVerb)
  .addCommand(householdVerb)
  .addCommand(probeVerb)
  .addCommand(userVerb)
  .addCommand(doctorVerb)
  .addCommand(backupVerb)
  .addCommand(restoreVerb);

function pointToHelp(command: Command): void {
  command.showHelpAfterError('Add --help to see its flags and their variables.');
  command.commands.forEach(pointToHelp);
}

pointToHelp(program);
tidyEnvironment(process.env);
try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${describeFailure(error)}`);
  // A start that failed half-way may have left a socket or a timer open.
  process.exit(1);
}

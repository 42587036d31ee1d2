import { SECOND_MS } from '@boiler/shared/clock';
import { BoilerError } from '../boilerError.ts';
import type { HttpLine } from '../network/httpLine.ts';
import type { Fields } from '../network/replyValues.ts';
import { hasMetadata, parseSections } from './oekofen.values.ts';

const ANSWER_WITHIN_MS = 10 * SECOND_MS;
/** Other clients share the boiler's request limit, so a read that is turned away tries again. */
const TRIES_WHEN_BUSY = 3;

/** Most firmware adds metadata for `?`, 3.10d wants `??`, and some hangs up on both. */
const READ_COMMANDS = ['all?', 'all??', 'all'];
const HELP_PAGE = /Oekofen JSON Interface/i;
const UNPRINTABLE_START = /^[^!-~]+/;

const notAPanel = () =>
  new BoilerError(
    'notABoiler',
    'What answers at this address is not an ÖkoFEN JSON interface. Check the port shown on the panel, usually 4321, and the driver.',
  );

const hasFault = (error: unknown, ...faults: BoilerError['fault'][]): error is BoilerError =>
  error instanceof BoilerError && faults.includes(error.fault);

export class OekofenClient {
  private commands = READ_COMMANDS;

  constructor(
    private readonly line: HttpLine,
    private readonly password: string,
  ) {}

  /** Reads every section, and learns on the way which form of the command this firmware takes. */
  async readAll(): Promise<Fields> {
    const { commands } = this;
    this.commands = READ_COMMANDS;
    let failure = notAPanel();
    for (const [index, command] of commands.entries()) {
      try {
        const sections = await this.readWith(command);
        const untried = commands.slice(index + 1).filter((other) => other !== command);
        // A form that works gets two tries, since replies break off now and then.
        this.commands =
          hasMetadata(sections) || untried.length === 0 ? [command, command] : untried;
        return sections;
      } catch (error) {
        // An unknown command gets the same help page as a wrong password.
        if (!hasFault(error, 'badReply', 'wrongLogin')) throw error;
        failure = error;
      }
    }
    throw failure;
  }

  /** One request, never repeated. */
  async send(command: string): Promise<string> {
    const path = `/${encodeURIComponent(this.password)}/${command}`;
    const { status, body } = await this.line.get(path, ANSWER_WITHIN_MS);
    const text = body.toString('latin1');
    if (HELP_PAGE.test(text)) {
      throw new BoilerError(
        'wrongLogin',
        'The boiler refused the password. Set BOILER_PASSWORD to the JSON password shown under IP configuration on the panel, which is not the web password.',
      );
    }
    if (status === 401 && /wait|2500/i.test(text)) {
      throw new BoilerError(
        'busy',
        'The boiler is busy: it takes one request every 2.5 s. Stop or slow down other programs that read it.',
      );
    }
    if (status >= 500) throw new BoilerError('badReply', `The boiler answered HTTP ${status}.`);
    if (status !== 200) throw notAPanel();
    return text;
  }

  private async readWith(command: string, triesLeft = TRIES_WHEN_BUSY): Promise<Fields> {
    let text: string;
    try {
      text = (await this.send(command)).replace(UNPRINTABLE_START, '');
    } catch (error) {
      if (hasFault(error, 'busy') && triesLeft > 1) return this.readWith(command, triesLeft - 1);
      throw error;
    }
    if (text !== '' && !text.startsWith('{')) throw notAPanel();

    const sections = parseSections(text);
    if (!sections) throw new BoilerError('badReply', 'The boiler’s reply is damaged or cut short.');
    if (!('system' in sections || 'pe1' in sections)) throw notAPanel();
    return sections;
  }
}

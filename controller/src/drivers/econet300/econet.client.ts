import { SECOND_MS } from '@boiler/shared/clock';
import { BoilerError } from '../boilerError.ts';
import type { HttpLine } from '../network/httpLine.ts';
import { isFields, parseBoilerJson, type Fields } from '../network/replyValues.ts';

/** The module is a pocket router, and slow when its maker's cloud is reading it too. */
const ANSWER_WITHIN_MS = 10 * SECOND_MS;

export const notAModule = () =>
  new BoilerError(
    'notABoiler',
    'What answers at this address is not an ecoNET300 module. Check the address and the driver.',
  );

/** Calls the module's endpoints, each of which answers with a JSON object. */
export class EconetClient {
  constructor(
    private readonly line: HttpLine,
    private readonly basePath: string,
  ) {}

  async call(endpoint: string, timeoutMs = ANSWER_WITHIN_MS): Promise<Fields> {
    const { status, body } = await this.line.get(`${this.basePath}/${endpoint}`, timeoutMs);
    if (status === 401 || status === 403) {
      throw new BoilerError(
        'wrongLogin',
        'The module refused the login. Set BOILER_USER and BOILER_PASSWORD to its local login, which is not the econet24.com account.',
      );
    }
    if (status === 429 || status >= 500) {
      throw new BoilerError(
        status === 429 || status === 503 ? 'busy' : 'badReply',
        `The module is busy or still starting (HTTP ${status}). Try again in a minute.`,
      );
    }

    const text = new TextDecoder().decode(body).trimStart();
    if (status !== 200 || !text.startsWith('{')) throw notAModule();
    const reply = parseBoilerJson(text);
    if (!isFields(reply)) throw new BoilerError('badReply', 'The module’s reply is damaged.');
    return reply;
  }
}

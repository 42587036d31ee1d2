import { unescape } from 'node:querystring';
import { SECOND_MS } from '@boiler/shared/clock';
import { BoilerError } from '../boilerError.ts';
import type { BoilerChange, BoilerState, Driver } from '../driver.types.ts';
import { parseBoilerAddress, type ConnectionOptions } from '../network/boilerAddress.ts';
import { guardedDriver, type BoilerProtocol, type WriteBasis } from '../network/guardedDriver.ts';
import { HttpLine } from '../network/httpLine.ts';
import { OekofenClient } from './oekofen.client.ts';
import { oekofenState } from './oekofen.state.ts';
import { firstSectionName, TENTHS } from './oekofen.values.ts';

const DEFAULT_PORT = 4321;
/** The boiler turns away a request that comes within 2.5 s of the last. */
const SPACING_MS = 3 * SECOND_MS;
/** The shortest report interval. It leaves room for a write, or for another client. */
const POLL_EVERY_MS = 10 * SECOND_MS;

class OekofenProtocol implements BoilerProtocol {
  readonly pollEveryMs = POLL_EVERY_MS;
  private tank: string | undefined;

  constructor(private readonly client: OekofenClient) {}

  async read(): Promise<BoilerState> {
    const sections = await this.client.readAll();
    this.tank = firstSectionName(sections, 'ww');
    return oekofenState(sections);
  }

  async readBefore(): Promise<WriteBasis> {
    const state = await this.read();
    return { state, ownRanges: state.description.capabilities.ranges };
  }

  /** The only key ever written. Writing others has left a boiler in need of a factory reset. */
  async send(change: BoilerChange): Promise<void> {
    if (change.type !== 'setpoint' || change.circuit !== 'dhw' || !this.tank) {
      throw new BoilerError('unsupported', 'Only the hot water target can be set on an ÖkoFEN.');
    }
    await this.client.send(`${this.tank}.temp_max_set=${Math.round(change.setC / TENTHS)}`);
  }
}

export function createOekofenDriver(options: ConnectionOptions): Driver {
  const { clock } = options;
  const { host, port, path, password } = parseBoilerAddress(options, DEFAULT_PORT);
  // The address that other software asks for is http://host:4321/password/all.
  const jsonPassword = password || unescape(path[0] ?? '');
  if (!jsonPassword) {
    throw new BoilerError(
      'wrongLogin',
      'Set BOILER_PASSWORD to the JSON password shown under IP configuration on the boiler’s panel.',
    );
  }

  const line = new HttpLine({
    host,
    port,
    clock,
    spacingMs: SPACING_MS,
    portClosed: () =>
      new BoilerError(
        'interfaceOff',
        'The connection was refused, so the JSON interface is off or on another port. Switch it on at the panel, under general settings and IP configuration.',
      ),
  });
  return guardedDriver(new OekofenProtocol(new OekofenClient(line, jsonPassword)), line, clock);
}

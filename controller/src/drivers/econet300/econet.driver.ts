import { SECOND_MS, type Clock } from '@boiler/shared/clock';
import { BoilerError } from '../boilerError.ts';
import type { BoilerChange, BoilerState, Driver } from '../driver.types.ts';
import { parseBoilerAddress, type ConnectionOptions } from '../network/boilerAddress.ts';
import { guardedDriver, type BoilerProtocol, type WriteBasis } from '../network/guardedDriver.ts';
import { HttpLine } from '../network/httpLine.ts';
import { fieldsOf, numberOf, type Fields } from '../network/replyValues.ts';
import { EconetClient } from './econet.client.ts';
import { IDS } from './econet.menu.ts';
import { modeCodeOf } from './econet.reading.ts';
import { EconetSession } from './econet.session.ts';
import { noController, readSystem, type EconetSystem } from './econet.system.ts';

const DEFAULT_PORT = 80;
/** The module itself hears from the boiler about this often. */
const POLL_EVERY_MS = 5 * SECOND_MS;
/** `sysParams` is large, but holds the alarm log. A change of mode has it read at once. */
const SYSTEM_EVERY_MS = 30 * SECOND_MS;

/** Every write that this driver can make. */
function writeRequest(change: BoilerChange, seasonItem: number | null): string {
  if (change.type === 'power') {
    return `newParam?newParamName=BOILER_CONTROL&newParamValue=${Number(change.on)}`;
  }
  if (change.type === 'setpoint') {
    return `rmCurrNewParam?newParamKey=${IDS[change.circuit]}&newParamValue=${change.setC}`;
  }
  if (change.type === 'summer' && seasonItem !== null) {
    return `rmNewParam?newParamIndex=${seasonItem}&newParamValue=${Number(change.on)}`;
  }
  throw new BoilerError('unsupported', 'An ecoNET300 cannot do that.');
}

class EconetProtocol implements BoilerProtocol {
  readonly pollEveryMs = POLL_EVERY_MS;
  private session: EconetSession;
  private fingerprint: string | null = null;
  /** Null after a failure: what answers next may be another boiler. */
  private last: { system: EconetSystem; systemAt: number; mode: number | null } | null = null;

  constructor(
    private readonly client: EconetClient,
    private readonly clock: Clock,
  ) {
    this.session = new EconetSession(client, clock);
  }

  async read(): Promise<BoilerState> {
    const { system, curr } = await this.readRequired();
    return this.session.read(system, curr);
  }

  async readBefore(change: BoilerChange): Promise<WriteBasis> {
    this.last = null;
    const { system, curr } = await this.readRequired();
    return this.session.readBefore(change, system, curr);
  }

  async send(change: BoilerChange): Promise<void> {
    const reply = await this.client.call(writeRequest(change, this.session.seasonItem));
    // A menu write can answer with no result at all.
    if ('error' in reply || (reply.result ?? 'OK') !== 'OK') {
      throw new BoilerError('refused', 'The module refused the change.');
    }
  }

  private async readRequired(): Promise<{ system: EconetSystem; curr: Fields }> {
    const { last } = this;
    this.last = null;
    let system = last?.system ?? (await this.readSystem());
    let systemAt = last?.systemAt ?? this.clock.monotonic();

    const curr = fieldsOf((await this.client.call('regParams')).curr);
    const mode = modeCodeOf(curr);
    if (mode === null && numberOf(curr.tempCO) === null) throw noController();

    if (last && (mode !== last.mode || this.clock.monotonic() - systemAt >= SYSTEM_EVERY_MS)) {
      system = await this.rereadSystem(system);
      systemAt = this.clock.monotonic();
    }
    this.last = { system, systemAt, mode };
    return { system, curr };
  }

  private async readSystem(): Promise<EconetSystem> {
    const system = readSystem(await this.client.call('sysParams'));
    if (system.fingerprint !== this.fingerprint) {
      this.fingerprint = system.fingerprint;
      this.session = new EconetSession(this.client, this.clock);
    }
    return system;
  }

  /** The live values have just come, so a failure here costs only the news of alarms. */
  private async rereadSystem(known: EconetSystem): Promise<EconetSystem> {
    try {
      return await this.readSystem();
    } catch (error) {
      if (!(error instanceof BoilerError) || error.fault === 'notABoiler') throw error;
      return { ...known, alarmLog: null };
    }
  }
}

/** People paste the module's own page or one of its endpoints. A proxy's prefix before it stays. */
function basePath(typed: string[]): string {
  const end = typed.findIndex((segment) => segment === 'econet' || /\.html?$/.test(segment));
  return ['', ...(end < 0 ? typed : typed.slice(0, end)), 'econet'].join('/');
}

export function createEconetDriver(options: ConnectionOptions): Driver {
  const { clock } = options;
  const { host, port, path, user, password } = parseBoilerAddress(options, DEFAULT_PORT);
  const line = new HttpLine({
    host,
    port,
    auth: `${user || 'admin'}:${password}`,
    clock,
    spacingMs: 0,
    portClosed: () =>
      new BoilerError(
        'unreachable',
        'The device at this address refused the connection. Check that it is the ecoNET300’s address; its port is normally 80.',
      ),
  });
  const client = new EconetClient(line, basePath(path));
  return guardedDriver(new EconetProtocol(client, clock), line, clock);
}

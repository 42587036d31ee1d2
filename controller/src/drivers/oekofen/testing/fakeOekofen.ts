import type { Clock } from '@boiler/shared/clock';
import { FakeBoiler, type Answer } from '../../testing/fakeBoiler.ts';

/** Planted wherever a real boiler shows a secret. None may come out of the gateway. */
export const OEKOFEN_SECRETS = {
  password: 'marker-json-password',
  town: 'marker-town',
  circuitName: 'marker-family-name',
};

const SPACING_MS = 2500;
const HELP_PAGE = `Oekofen JSON Interface V4.00b\nusage: http://ip:port/${OEKOFEN_SECRETS.password}/command`;
const IN_TENTHS = /temp|ambient|L_tpo/;

export type Sections = Record<string, Record<string, number | string>>;

/** A burning Pellematic Compact, in raw values. */
export const burningPellematic = (): Sections => ({
  system: { L_ambient: -42, L_errors: 0, mode: 1 },
  weather: { L_location: OEKOFEN_SECRETS.town },
  hk1: {
    name: OEKOFEN_SECRETS.circuitName,
    L_roomtemp_act: 0,
    L_flowtemp_act: 447,
    L_pump: 1,
    mode_auto: 2,
  },
  ww1: {
    L_ontemp_act: 489,
    L_temp_set: 520,
    L_pump: 0,
    mode_auto: 2,
    sensor_on: 0,
    temp_min_set: 380,
    temp_max_set: 520,
  },
  pe1: {
    L_temp_act: 644,
    L_temp_set: 700,
    L_ext_temp: -32768,
    L_frt_temp_act: 6120,
    L_modulation: 57,
    L_currentairflow: 0,
    L_fluegas: 41,
    L_state: 16,
    L_statetext: 'Leistungsbrand',
    L_type: 9,
    L_storage_fill: 2900,
    L_storage_max: 5000,
    L_pellets_today: 12,
    L_pellets_yesterday: 21,
    mode: 1,
  },
  error: {},
});

/** The ways in which firmware versions write a value. */
export type Shape = 'numbers' | 'strings' | 'bare';

function described(key: string, value: number | string, shape: Shape, numbered: boolean) {
  if (typeof value === 'string' || shape === 'bare') return String(value);
  const write = (number: number) => (shape === 'strings' ? String(number) : number);
  if (key === 'L_state' && numbered) return { val: write(value), format: '0:Dauerlauf|1:Start' };
  const [min, max] = key === 'temp_max_set' ? [80, 800] : [-32768, 32767];
  const factor = IN_TENTHS.test(key) ? 0.1 : 1;
  return { val: write(value), factor: write(factor), min: write(min), max: write(max) };
}

/** The reply to `all`, with its raw line breaks. `numbered` picks the encoding of `L_state`. */
export function allReply(sections: Sections, shape: Shape = 'numbers', numbered = false): string {
  const reply = Object.entries(sections).map(([name, fields]) => {
    const written = Object.entries(fields).map(([key, value]) => [
      key,
      described(key, value, shape, numbered),
    ]);
    return [name, Object.fromEntries(written)];
  });
  return JSON.stringify(Object.fromEntries(reply), null, 1).replaceAll('\\n', '\n');
}

export class FakeOekofen extends FakeBoiler {
  sections = burningPellematic();
  /** The command to which this firmware answers with metadata. */
  metadataCommand = 'all?';
  /** Requests that came too soon after the last. */
  turnedAway = 0;
  private lastRequestAt = -Infinity;

  constructor(private readonly clock: Clock) {
    super();
  }

  get commands(): string[] {
    return this.requests.map((path) => path.split('/')[2] ?? '');
  }

  get writes(): string[] {
    return this.commands.filter((command) => command.includes('='));
  }

  raiseAlarm(entry: string): void {
    const count = Object.keys(this.sections.error!).length + 1;
    this.sections.error![`error_${count}`] = entry;
    this.sections.system!.L_errors = count;
  }

  protected answer(path: string): Answer {
    if (this.clock.monotonic() - this.lastRequestAt < SPACING_MS) {
      this.turnedAway++;
      return { status: 401, body: 'Wait at least 2500ms during requests' };
    }
    this.lastRequestAt = this.clock.monotonic();

    const [, password, command = ''] = path.split('/');
    if (password !== OEKOFEN_SECRETS.password) return { body: HELP_PAGE };
    if (/^all\?{0,2}$/.test(command)) {
      const shape = command === this.metadataCommand ? 'numbers' : 'bare';
      return { body: Buffer.from(allReply(this.sections, shape), 'latin1') };
    }

    const [, section = '', key = '', value] = /^(\w+)\.(\w+)=(-?\d+)$/.exec(command) ?? [];
    const fields = this.sections[section];
    if (!fields || !(key in fields) || key.startsWith('L_')) return { body: HELP_PAGE };
    if (!this.ignoresWrites) fields[key] = Number(value);
    if (key === 'temp_max_set') fields.L_temp_set = fields.temp_max_set!;
    return { body: command };
  }
}

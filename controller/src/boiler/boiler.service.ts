import { isDeepStrictEqual } from 'node:util';
import { dateIn } from '@boiler/shared/rules/calendar';
import { Refusal } from '../commands/refusal.ts';
import { messageOf, timeZoneOf, type ControllerContext } from '../context.ts';
import { BoilerError } from '../drivers/boilerError.ts';
import type { BoilerChange, BoilerState, Driver } from '../drivers/driver.types.ts';

export type IsInTime = () => boolean;

/** The only way to the driver. It keeps to one boiler, and to the day's limit of writes. */
export class Boiler {
  private failure: string | null = null;

  constructor(
    private readonly context: ControllerContext,
    private readonly driver: Driver,
    private readonly dailyWriteLimit: number | null,
  ) {}

  get isUnreachable(): boolean {
    return this.failure !== null;
  }

  async read(): Promise<BoilerState> {
    let state: BoilerState;
    try {
      state = await this.driver.read();
      this.refuseStranger(state);
    } catch (error) {
      this.noteFailure(messageOf(error));
      throw error;
    }
    this.remember(state);
    this.noteFailure(null);
    return state;
  }

  async write(change: BoilerChange, isInTime: IsInTime): Promise<BoilerState> {
    this.countWrite();
    return this.writePastLimit(change, isInTime);
  }

  /** For giving the boiler its base setpoint back, which the limit must never prevent. */
  writePastLimit(change: BoilerChange, isInTime: IsInTime): Promise<BoilerState> {
    const fingerprint = this.context.saved.value.boiler?.fingerprint ?? null;
    return this.driver.write(change, { isInTime, fingerprint });
  }

  private countWrite(): void {
    if (this.dailyWriteLimit === null) return;
    const { saved, time } = this.context;
    const date = dateIn(timeZoneOf(this.context), time.now());
    const count = saved.value.writes.date === date ? saved.value.writes.count : 0;
    if (count >= this.dailyWriteLimit) throw new Refusal('dailyLimit');
    saved.update({ writes: { date, count: count + 1 } });
  }

  private isStranger({ fingerprint }: BoilerState): boolean {
    const known = this.context.saved.value.boiler?.fingerprint ?? null;
    return known !== null && fingerprint !== null && known !== fingerprint;
  }

  private refuseStranger(state: BoilerState): void {
    if (!this.context.saved.value.pairing || !this.isStranger(state)) return;
    throw new BoilerError(
      'wrongBoiler',
      'Another boiler answers at this address. Correct the address, or use --reset to pair it.',
    );
  }

  private remember(state: BoilerState): void {
    const { saved, events } = this.context;
    const { description } = state;
    const fingerprint = state.fingerprint ?? saved.value.boiler?.fingerprint ?? null;
    const isNews = !isDeepStrictEqual(description, saved.value.boiler?.description);
    // One boiler's base setpoints are not for another.
    const holds = this.isStranger(state) ? { ch: null, dhw: null } : saved.value.holds;
    saved.update({ boiler: { description, fingerprint }, holds });
    if (isNews) events.emit('boilerDescribed', description);
  }

  private noteFailure(failure: string | null): void {
    if (failure === this.failure) return;
    this.failure = failure;
    if (failure === null) this.context.events.emit('boilerFound');
    else this.context.events.emit('boilerLost', failure);
  }
}

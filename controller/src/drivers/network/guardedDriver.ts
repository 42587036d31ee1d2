import { SECOND_MS, type Clock } from '@boiler/shared/clock';
import { UNSUPPORTED_REASONS, type Feature } from '@boiler/shared/contract/capabilities';
import type { Circuit } from '@boiler/shared/contract/common';
import type { Range } from '@boiler/shared/contract/limits';
import { isWithin } from '@boiler/shared/rules/ranges';
import PQueue from 'p-queue';
import { BoilerError, type BoilerFault } from '../boilerError.ts';
import type { BoilerChange, BoilerState, Driver, WriteConditions } from '../driver.types.ts';
import type { HttpLine } from './httpLine.ts';

/** A module shows a new value only after its next exchange with the boiler, every 5 s or so. */
const READ_BACK_FOR_MS = 10 * SECOND_MS;
const READ_BACK_EVERY_MS = SECOND_MS;

export interface WriteBasis {
  state: BoilerState;
  /** Can be wider than the declared ranges, so that an owner's own low setting can be put back. */
  ownRanges: Record<Circuit, Range | null>;
}

/** What is particular to one family of boilers. It is never called twice at once. */
export interface BoilerProtocol {
  readonly pollEveryMs: number;
  read(): Promise<BoilerState>;
  /** A read that takes the identity, and all that this change rests on, from no cache. */
  readBefore(change: BoilerChange): Promise<WriteBasis>;
  /** One request, for a change that the last read allows. It fails as `refused` on a clear no. */
  send(change: BoilerChange): Promise<void>;
}

function featureOf(change: BoilerChange): Feature {
  if (change.type !== 'setpoint') return change.type;
  return change.circuit === 'ch' ? 'boilerSet' : 'dhwSet';
}

function checkIdentity(state: BoilerState, { fingerprint }: WriteConditions): void {
  if (fingerprint !== null && fingerprint !== state.fingerprint) {
    throw new BoilerError('wrongBoiler', 'Another boiler now answers at this address.');
  }
}

function checkAllowed(change: BoilerChange, { state, ownRanges }: WriteBasis): void {
  const reason = state.description.capabilities.unsupported[featureOf(change)];
  if (reason) throw new BoilerError('unsupported', UNSUPPORTED_REASONS[reason]);
  if (change.type !== 'setpoint') return;

  const range = ownRanges[change.circuit];
  if (!range || !Number.isInteger(change.setC) || !isWithin(change.setC, range)) {
    throw new BoilerError('outOfRange', `The boiler cannot be set to ${change.setC} °C.`);
  }
}

function readsBack(change: BoilerChange, before: BoilerState, after: BoilerState): boolean {
  switch (change.type) {
    case 'power': {
      // A lit boiler obeys "off" by burning out, which takes minutes.
      const beganBurningOut =
        after.reading.mode === 'extinguishing' && before.reading.mode !== 'extinguishing';
      return after.reading.boilerOn === change.on || (!change.on && beganBurningOut);
    }
    case 'setpoint':
      return after.circuits[change.circuit].settingC === change.setC;
    case 'summer':
      return after.summer === change.on;
    case 'clearAlarm':
      return after.alarms?.every(({ key, active }) => key !== change.key || !active) ?? false;
  }
}

const CLEAR_REFUSALS: BoilerFault[] = ['refused', 'busy', 'unsupported'];

/** After a lost or odd answer the change may well have been made. Only reading tells. */
const leavesDoubt = (error: unknown) =>
  error instanceof BoilerError && !CLEAR_REFUSALS.includes(error.fault);

/** Makes a driver of a protocol, with the rules of safe writing that all real boilers share. */
export function guardedDriver(protocol: BoilerProtocol, line: HttpLine, clock: Clock): Driver {
  const queue = new PQueue({ concurrency: 1 });

  async function readBack(isDone: (state: BoilerState) => boolean): Promise<BoilerState> {
    const giveUpAt = clock.monotonic() + READ_BACK_FOR_MS;
    const isLastTry = () => clock.monotonic() >= giveUpAt;
    for (;;) {
      try {
        const state = await protocol.read();
        if (isDone(state)) return state;
      } catch (error) {
        if (!(error instanceof BoilerError) || isLastTry()) throw error;
      }
      if (isLastTry()) throw new BoilerError('notConfirmed', 'The boiler kept its old value.');
      line.rest(READ_BACK_EVERY_MS);
      await line.untilReady();
    }
  }

  async function write(change: BoilerChange, conditions: WriteConditions): Promise<BoilerState> {
    const basis = await protocol.readBefore(change);
    const before = basis.state;
    checkIdentity(before, conditions);
    checkAllowed(change, basis);
    // Writing "not summer" again would replace an automatic changeover with winter.
    if (change.type === 'summer' && before.summer === change.on) return before;

    await line.untilReady();
    if (!conditions.isInTime()) throw new BoilerError('expired', 'The change came too late.');
    try {
      await protocol.send(change);
    } catch (error) {
      if (!leavesDoubt(error)) throw error;
    }
    return readBack((after) => readsBack(change, before, after));
  }

  return {
    pollEveryMs: protocol.pollEveryMs,
    read: () => queue.add(() => protocol.read()),
    write: (change, conditions) => queue.add(() => write(change, conditions), { priority: 1 }),
    close: () => line.close(),
  };
}

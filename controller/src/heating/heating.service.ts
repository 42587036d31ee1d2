import { MINUTE_MS } from '@boiler/shared/clock';
import { CIRCUIT_WORDS, CIRCUITS, type Circuit } from '@boiler/shared/contract/common';
import { overrideInForce } from '@boiler/shared/schedule/target';
import type { Boiler, IsInTime } from '../boiler/boiler.service.ts';
import { reasonFor, Refusal } from '../commands/refusal.ts';
import { messageOf, timeZoneOf, type ControllerContext } from '../context.ts';
import type { BoilerState } from '../drivers/driver.types.ts';
import type { Hold, Program } from '../saved/state.types.ts';
import { baseGoal, goalOf, isBase, periodOf, type Goal } from './goal.ts';
import { nextStep, RETRIES, type Step } from './hold.ts';
import type { Intent } from './operatingState.ts';

/** After a start, the boiler is left as it is for this long while the time gets confirmed. */
export const CLOCK_GRACE_MS = 2 * MINUTE_MS;

const anyTime: IsInTime = () => true;

/** Holds each circuit to its schedule or override. Every method returns the boiler as it left it. */
export class Heating {
  private stopping = false;

  constructor(
    private readonly context: ControllerContext,
    private readonly boiler: Boiler,
  ) {}

  get isHolding(): boolean {
    return CIRCUITS.some((circuit) => this.holdOf(circuit) !== null);
  }

  intentFor(state: BoilerState): Intent {
    const { saved, time } = this.context;
    const { controlMode, overrides } = saved.value.program;
    const on = (circuit: Circuit) => ({
      baseC: this.baseOf(state, circuit),
      goal: this.goalFor(state, circuit),
      override: time.isConfirmed ? overrideInForce(overrides[circuit], time.now()) : null,
    });
    return { controlMode, ch: on('ch'), dhw: on('dhw') };
  }

  /** Writes what a boundary has made due. A failed write is told, and stops nothing else. */
  async follow(read: BoilerState): Promise<BoilerState> {
    const { time, events } = this.context;
    if (!this.stopping && !time.isConfirmed && time.uptimeMs() < CLOCK_GRACE_MS) return read;

    let state = read;
    for (const circuit of CIRCUITS) {
      const goal = this.goalFor(state, circuit);
      if (!goal) continue;
      try {
        state = await this.steer(state, circuit, goal);
      } catch (error) {
        const what = `Could not set ${CIRCUIT_WORDS[circuit].toLowerCase()} to ${goal.setC} °C`;
        events.emit('trouble', `${what}. ${messageOf(error)}`);
      }
    }
    return state;
  }

  /** From now on both circuits go back to their base. The program stays saved for the next start. */
  standDown(): void {
    this.stopping = true;
  }

  /**
   * Writes what another program would hold now. The caller saves that program once this succeeds;
   * if it does not, `follow` undoes whatever was written.
   */
  async prepareFor(
    program: Program,
    read: BoilerState,
    isInTime: IsInTime,
    summer = read.summer,
  ): Promise<BoilerState> {
    let state = read;
    for (const circuit of CIRCUITS) {
      const goal = this.goalFor({ ...state, summer }, circuit, program);
      state = await this.moveTo(goal, state, circuit, isInTime);
    }
    return state;
  }

  async setBase(read: BoilerState, circuit: Circuit, setC: number, isInTime: IsInTime) {
    const goal = this.goalFor(read, circuit, this.context.saved.value.program, setC);
    if (!goal || this.baseOf(read, circuit) === null) throw new Refusal('unsupported');

    let state = read;
    if (!isBase(goal)) state = await this.moveTo(goal, read, circuit, isInTime);
    else if (read.circuits[circuit].settingC !== setC) {
      state = await this.boiler.write({ type: 'setpoint', circuit, setC }, isInTime);
    }
    const hold = this.holdOf(circuit);
    if (hold) this.saveHold(circuit, { ...hold, baseC: setC });
    return state;
  }

  private baseOf(state: BoilerState, circuit: Circuit): number | null {
    return this.holdOf(circuit)?.baseC ?? state.circuits[circuit].settingC;
  }

  /** Null for a circuit that has no setting. */
  private goalFor(
    state: BoilerState,
    circuit: Circuit,
    program = this.context.saved.value.program,
    baseC = this.baseOf(state, circuit),
  ): Goal | null {
    const { time, saved } = this.context;
    if (baseC === null) return null;
    if (this.stopping || !time.isConfirmed || !saved.value.pairing) return baseGoal(baseC);
    const timeZone = timeZoneOf(this.context);
    return goalOf(program, state, { circuit, baseC, timeZone }, time.now());
  }

  /** A command that changes the goal is a boundary; one that does not leaves the circuit alone. */
  private async moveTo(goal: Goal | null, state: BoilerState, circuit: Circuit, inTime: IsInTime) {
    const present = this.goalFor(state, circuit);
    if (!goal || !present || periodOf(goal) === periodOf(present)) return state;
    if (state.circuits[circuit].settingC === goal.setC) return this.steer(state, circuit, goal);
    return this.steer(state, circuit, goal, inTime, { kind: 'write', triesLeft: RETRIES });
  }

  private async steer(
    state: BoilerState,
    circuit: Circuit,
    goal: Goal,
    isInTime = anyTime,
    chosenStep?: Step,
  ): Promise<BoilerState> {
    const { settingC } = state.circuits[circuit];
    if (settingC === null || !state.description.capabilities.ranges[circuit]) return state;

    const now = this.context.time.now();
    const step = chosenStep ?? nextStep(this.holdOf(circuit), settingC, goal, now);
    if (step.kind === 'rest') {
      this.saveHold(circuit, step.hold);
      return state;
    }

    // The base is on disk before the boiler's copy of it is overwritten.
    const hold = { baseC: this.holdOf(circuit)?.baseC ?? settingC, period: periodOf(goal) };
    const attempt = { fromC: settingC, toC: goal.setC, at: now, triesLeft: step.triesLeft };
    this.saveHold(circuit, { ...hold, attempt });
    try {
      const written = await this.send(circuit, goal, isInTime);
      this.saveHold(circuit, isBase(goal) ? null : { ...hold, attempt: null });
      return written;
    } catch (error) {
      const wasTurnedDown = reasonFor(error) !== 'boilerUnreachable';
      if (wasTurnedDown) this.saveHold(circuit, { ...hold, attempt: { ...attempt, triesLeft: 0 } });
      throw error;
    }
  }

  private send(circuit: Circuit, goal: Goal, isInTime: IsInTime): Promise<BoilerState> {
    const change = { type: 'setpoint', circuit, setC: goal.setC } as const;
    return isBase(goal)
      ? this.boiler.writePastLimit(change, isInTime)
      : this.boiler.write(change, isInTime);
  }

  private holdOf(circuit: Circuit): Hold | null {
    return this.context.saved.value.holds[circuit];
  }

  private saveHold(circuit: Circuit, hold: Hold | null): void {
    const { saved } = this.context;
    saved.update({ holds: { ...saved.value.holds, [circuit]: hold } });
  }
}

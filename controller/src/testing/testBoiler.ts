import type { Clock } from '@boiler/shared/clock';
import { BoilerError } from '../drivers/boilerError.ts';
import type { BoilerChange, BoilerState, Driver } from '../drivers/driver.types.ts';
import { SimulatorDriver } from '../drivers/simulator/simulator.driver.ts';

type Meddler = (write: () => Promise<BoilerState>) => Promise<BoilerState>;

export const noAnswer = () => Promise.reject(new BoilerError('unreachable', 'No answer.'));

/** The simulator, with a record of its writes and ways to make it misbehave. It outlives controllers. */
export class TestBoiler {
  readonly simulator: SimulatorDriver;
  readonly writes: BoilerChange[] = [];
  /** Changes what each read gives. */
  disguise = (state: BoilerState) => state;
  private readonly meddlers: Meddler[] = [];

  constructor(clock: Clock) {
    this.simulator = new SimulatorDriver({ clock, scripted: true });
  }

  get settingsC() {
    return this.simulator.plant.settingsC;
  }

  /** The values that one circuit was sent, in order. */
  written(circuit = 'ch') {
    return this.writes.flatMap((change) =>
      change.type === 'setpoint' && change.circuit === circuit ? [change.setC] : [],
    );
  }

  turnDial(ch: number) {
    this.simulator.alter({ settingsC: { ...this.settingsC, ch } });
  }

  meddleWithNextWrite(...meddlers: Meddler[]) {
    this.meddlers.push(...meddlers);
  }

  /** One controller's connection to it. Once cut, nothing gets through. */
  connect(): Driver & { cut(): void } {
    let onCut = () => {};
    let isCut = false;
    const cutOff = new Promise<void>((resolve) => (onCut = resolve));
    return {
      pollEveryMs: 60_000,
      read: async () => (isCut ? noAnswer() : this.disguise(await this.simulator.read())),
      write: (change, conditions) => {
        if (isCut) return noAnswer();
        this.writes.push(change);
        const write = async () =>
          this.disguise(await this.simulator.write(change, { ...conditions, fingerprint: null }));
        return Promise.race([this.meddlers.shift()?.(write) ?? write(), cutOff.then(noAnswer)]);
      },
      onChange: (listener) => this.simulator.onChange(listener),
      close() {},
      cut() {
        isCut = true;
        onCut();
      },
    };
  }
}

import type { BoilerChange, BoilerState } from '@boiler/controller/drivers/driver.types';
import { freshFolder } from '@boiler/server/testing/testDatabase';
import { sampleCapabilities, sampleState } from '@boiler/shared/testing/samples';
import { bundle, NodeProgram } from './nodeProgram.ts';

/** Below any command's value. The dial springs back to it, so a repeated command would write again. */
const RESTING_C = 40;

/** Each reading carries its number in two temperatures, so that the history shows which are there. */
const temperaturesOf = (n: number) => ({ boilerTempC: n % 100, flueTempC: Math.floor(n / 100) });
export const numberOf = (point: { boilerTempC: number | null; flueTempC: number | null }) =>
  point.flueTempC! * 100 + point.boilerTempC!;

function boilerState(n: number, setC: number): BoilerState {
  // A change of output is reported at once, so every read becomes a report.
  const changes = { ...temperaturesOf(n), outputs: { feeder: n % 2 === 0 }, feederSecondsToday: n };
  return {
    description: { model: 'Test boiler', firmware: '1.0.0', capabilities: sampleCapabilities() },
    fingerprint: null,
    reading: sampleState(changes),
    circuits: { ch: { settingC: setC, targetC: setC }, dhw: { settingC: 50, targetC: 50 } },
    summer: false,
    burnRateKgH: null,
    alarms: [],
  };
}

/** The controller's process, and its boiler, which feeds pellets for a second at each read. */
export class ControllerProgram extends NodeProgram {
  label = { serial: '', code: '' };
  readings = 0;
  isBurning = true;
  onSetpoint: (setC: number) => void = () => {};
  private readonly args: string[];

  constructor(serverUrl: string) {
    super();
    this.args = [bundle('controllerMain'), freshFolder(), serverUrl];
  }

  async start(): Promise<void> {
    const running = this.launchNode(this.args, /Running as (\w+) with code (\w+)\./);
    const { child } = this;
    child.on('message', ({ change }: { change?: BoilerChange }) => {
      const setC = change?.type === 'setpoint' ? change.setC : undefined;
      if (setC) this.onSetpoint(setC);
      if (this.isBurning) this.readings++;
      // It may have been killed since it asked, and then nobody needs the answer.
      child.send({ state: boilerState(this.readings, setC ?? RESTING_C) }, () => {});
    });
    const [, serial, code] = await running;
    this.label = { serial: serial!, code: code! };
  }
}

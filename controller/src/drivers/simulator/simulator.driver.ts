import { randomUUID } from 'node:crypto';
import { SECOND_MS, type Cancel, type Clock } from '@boiler/shared/clock';
import { isWithin } from '@boiler/shared/rules/ranges';
import { BoilerError } from '../boilerError.ts';
import type { BoilerChange, BoilerState, Driver, WriteConditions } from '../driver.types.ts';
import { readingOf, regulate, runPlant } from './plant.ts';
import { startingPlant, type Plant, type SimulatedAlarm } from './simulator.types.ts';

export const SIMULATOR_RANGES = { ch: { min: 35, max: 85 }, dhw: { min: 20, max: 70 } };
const FINGERPRINT = 'simulator';

interface SimulatorOptions {
  clock: Clock;
  /** It has no level sensor, and its feeder counter moves only when told. */
  scripted?: boolean;
  plant?: Plant;
}

export function boilerStateOf(plant: Plant, at: number): BoilerState {
  const { ch, dhw } = plant.settingsC;
  return {
    description: {
      model: 'Simulated boiler',
      firmware: '1.0.0',
      capabilities: { ranges: SIMULATOR_RANGES, unsupported: {} },
    },
    fingerprint: FINGERPRINT,
    reading: readingOf(plant, at),
    circuits: { ch: { settingC: ch, targetC: ch }, dhw: { settingC: dhw, targetC: dhw } },
    summer: plant.summer,
    burnRateKgH: null,
    alarms: plant.alarms.map((alarm) => ({
      ...alarm,
      active: true,
      raisedLocal: null,
      clearedLocal: null,
    })),
  };
}

function changesFor(change: BoilerChange, plant: Plant): Partial<Plant> {
  switch (change.type) {
    case 'power':
      return { on: change.on };
    case 'summer':
      return { summer: change.on };
    case 'setpoint':
      if (!isWithin(change.setC, SIMULATOR_RANGES[change.circuit])) {
        throw new BoilerError('outOfRange', `The boiler cannot hold ${change.setC} °C.`);
      }
      return { settingsC: { ...plant.settingsC, [change.circuit]: change.setC } };
    case 'clearAlarm':
      if (plant.alarms.some(({ key, resettable }) => key === change.key && !resettable)) {
        throw new BoilerError('refused', 'This alarm has to be cleared at the boiler.');
      }
      return { alarms: plant.alarms.filter(({ key }) => key !== change.key) };
  }
}

export class SimulatorDriver implements Driver {
  readonly pollEveryMs = 5 * SECOND_MS;
  /** False makes it a boiler that goes on burning and cannot be reached. */
  answering = true;

  private latest: Plant;
  private ranUntil: number;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: SimulatorOptions) {
    this.latest = options.plant ?? startingPlant();
    this.ranUntil = options.clock.monotonic();
  }

  /** The plant as it is now. It runs when it is looked at, so it needs no timer. */
  get plant(): Plant {
    const { clock, scripted } = this.options;
    const uptimeMs = clock.monotonic();
    const ran = runPlant(this.latest, uptimeMs - this.ranUntil, clock.now());
    this.latest = scripted ? { ...ran, feederSeconds: this.latest.feederSeconds } : ran;
    this.ranUntil = uptimeMs;
    return this.latest;
  }

  /** What someone standing at the boiler does. */
  alter(changes: Partial<Plant>): void {
    this.latest = regulate({ ...this.plant, ...changes });
    for (const listener of this.listeners) listener();
  }

  /** Any alarm stops the burner until it is cleared. */
  raiseAlarm(alarm: SimulatedAlarm): void {
    this.alter({ alarms: [...this.plant.alarms, { ...alarm, key: randomUUID() }] });
  }

  async read(): Promise<BoilerState> {
    await this.reach();
    const state = boilerStateOf(this.plant, this.options.clock.now());
    if (!this.options.scripted) return state;
    return { ...state, reading: { ...state.reading, pelletLevelPct: null } };
  }

  async write(change: BoilerChange, conditions: WriteConditions): Promise<BoilerState> {
    await this.reach();
    if ((conditions.fingerprint ?? FINGERPRINT) !== FINGERPRINT) {
      throw new BoilerError('wrongBoiler', 'This is not the boiler that was paired.');
    }
    if (!conditions.isInTime()) throw new BoilerError('expired', 'The change came too late.');
    this.alter(changesFor(change, this.plant));
    return this.read();
  }

  onChange(listener: () => void): Cancel {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  close(): void {
    this.listeners.clear();
  }

  private reach(): Promise<void> {
    if (this.answering) return Promise.resolve();
    return Promise.reject(new BoilerError('unreachable', 'The simulated boiler does not answer.'));
  }
}

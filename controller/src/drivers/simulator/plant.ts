import { DAY_MS, HOUR_MS, SECOND_MS } from '@boiler/shared/clock';
import { DEFAULT_PELLET_SETTINGS } from '@boiler/shared/contract/device';
import type { Reading } from '@boiler/shared/contract/status';
import { roundTo } from '@boiler/shared/rules/units';
import { BURNER_KW, nextMode, powerPct } from './burner.ts';
import type { Plant } from './simulator.types.ts';

// A family house in a central European winter, which burns about 25 kg of pellets a day.
const KWH_PER_DEGREE = { water: 0.25, tank: 0.23, house: 6 };
const KW_PER_DEGREE = { houseLoss: 0.165, boilerLoss: 0.005, tankLoss: 0.002, tankCoil: 0.4 };
const RADIATOR_KW = 0.031;
const RADIATOR_EXPONENT = 1.3;
const USEFUL_KWH_PER_KG = 4.3;
const BOILER_ROOM_C = 15;
const PUMP_START_C = 32;
const TANK_HYSTERESIS_C = 5;
const FLUE_LAG_S = 90;
const RETURN_DROP_C_PER_KW = 2.2;
/** Showers and washing-up, by the hour of the day. */
const TAP_KW: Record<number, number> = { 6: 1.2, 7: 1.6, 13: 0.6, 19: 1.2, 20: 1.8 };
/** Someone fills the hopper before the fire goes out. */
const NEARLY_EMPTY_KG = 10;
/** Short against the quickest thing that changes, the flue. */
const LONGEST_STEP_MS = 20 * SECOND_MS;

const { hopperCapacityKg, feederRateGps } = DEFAULT_PELLET_SETTINGS;

const wave = (at: number, periodMs: number) => Math.sin((2 * Math.PI * at) / periodMs);
const tenths = (value: number) => roundTo(value, 1);

/** Coldest before dawn, with the weather turning every few days. */
const outdoorC = (at: number) =>
  -2.5 + 3 * wave(at - 8 * HOUR_MS, DAY_MS) + 2 * wave(at, 4.6 * DAY_MS);

/** No two handfuls of pellets burn alike. */
const fuelQuality = (at: number) => 1 + 0.12 * wave(at, 1.7 * HOUR_MS);

function flowsOf(plant: Plant) {
  const { waterC, roomC, tankC } = plant;
  const heatsHouse = plant.on && !plant.summer && waterC > PUMP_START_C;
  const heatsTank = plant.chargingTank && waterC > tankC;
  const houseKw = heatsHouse ? RADIATOR_KW * (waterC - roomC) ** RADIATOR_EXPONENT : 0;
  const tankKw = heatsTank ? KW_PER_DEGREE.tankCoil * (waterC - tankC) : 0;
  const loadKw = houseKw + tankKw + KW_PER_DEGREE.boilerLoss * (waterC - BOILER_ROOM_C);
  return { houseKw, tankKw, loadKw, burnerPct: powerPct(plant, loadKw) };
}

/** What the boiler's own control does about its present temperatures and settings. */
export function regulate(before: Plant): Plant {
  const chargeBelowC = before.settingsC.dhw - (before.chargingTank ? 0 : TANK_HYSTERESIS_C);
  const plant = { ...before, chargingTank: before.on && before.tankC < chargeBelowC };
  const mode = nextMode(plant);
  if (mode === plant.mode) return plant;
  const secondsSinceCleaning = mode === 'cleaning' ? 0 : plant.secondsSinceCleaning;
  return { ...plant, mode, secondsInMode: 0, secondsSinceCleaning };
}

function step(plant: Plant, at: number, durationMs: number): Plant {
  const [hours, seconds] = [durationMs / HOUR_MS, durationMs / SECOND_MS];
  const { houseKw, tankKw, loadKw, burnerPct } = flowsOf(plant);
  const firedKw = (BURNER_KW * burnerPct) / 100;
  const burntKg = (firedKw * hours) / USEFUL_KWH_PER_KG;
  const tapKw = plant.tankC > PUMP_START_C ? (TAP_KW[new Date(at).getHours()] ?? 0) : 0;
  const tankLossKw = tapKw + KW_PER_DEGREE.tankLoss * (plant.tankC - BOILER_ROOM_C);
  const houseLossKw = KW_PER_DEGREE.houseLoss * (plant.roomC - outdoorC(at));
  const settledFlueC = burnerPct > 0 ? plant.waterC + 12 + burnerPct : plant.waterC * 0.8;

  return regulate({
    ...plant,
    secondsInMode: plant.secondsInMode + seconds,
    secondsSinceCleaning: plant.secondsSinceCleaning + (plant.mode === 'work' ? seconds : 0),
    waterC: plant.waterC + ((firedKw * fuelQuality(at) - loadKw) * hours) / KWH_PER_DEGREE.water,
    tankC: plant.tankC + ((tankKw - tankLossKw) * hours) / KWH_PER_DEGREE.tank,
    roomC: plant.roomC + ((houseKw - houseLossKw) * hours) / KWH_PER_DEGREE.house,
    flueC: plant.flueC + ((settledFlueC - plant.flueC) * seconds) / FLUE_LAG_S,
    hopperKg: plant.hopperKg < NEARLY_EMPTY_KG ? hopperCapacityKg : plant.hopperKg - burntKg,
    feederSeconds: plant.feederSeconds + (burntKg * 1000) / feederRateGps,
  });
}

/** The plant at `until`, having run for `durationMs`. Its feeder counter starts again at midnight. */
export function runPlant(start: Plant, durationMs: number, until: number): Plant {
  let plant = start;
  for (let at = until - durationMs; at < until; at += LONGEST_STEP_MS) {
    plant = step(plant, at, Math.min(LONGEST_STEP_MS, until - at));
  }
  const sameDay = new Date(until - durationMs).getDate() === new Date(until).getDate();
  return sameDay ? plant : { ...plant, feederSeconds: 0 };
}

export function readingOf(plant: Plant, at: number): Reading {
  const { houseKw, tankKw, burnerPct } = flowsOf(plant);
  const { mode } = plant;
  const feeder = mode === 'ignition' || mode === 'work';
  return {
    boilerTempC: tenths(plant.waterC),
    dhwTempC: tenths(plant.tankC),
    flueTempC: tenths(plant.flueC),
    outdoorTempC: tenths(outdoorC(at)),
    roomTempC: tenths(plant.roomC),
    sensors: { return: tenths(plant.waterC - RETURN_DROP_C_PER_KW * (houseKw + tankKw)) },
    powerPct: Math.round(burnerPct),
    mode,
    modeText: null,
    boilerOn: plant.on,
    outputs: {
      feeder,
      fan: feeder || mode === 'cleaning' || mode === 'extinguishing',
      igniter: mode === 'ignition',
      chPump: houseKw > 0,
      dhwPump: tankKw > 0,
      mixer: houseKw > 0,
    },
    ownTimers: [],
    feederSecondsToday: Math.round(plant.feederSeconds),
    burntKgToday: null,
    pelletLevelPct: Math.round((100 * plant.hopperKg) / hopperCapacityKg),
  };
}

import { clamp } from '@boiler/shared/rules/ranges';
import type { BurnerMode, Plant } from './simulator.types.ts';

export const BURNER_KW = 12;
const MODULATION_PCT = { min: 35, max: 100 };
const PCT_PER_DEGREE_SHORT = 8;
/** The fire is banked this far above the target, and woken this far below it. */
const HYSTERESIS_C = 2;
/** The tank only warms from water that is hotter than it. */
const TANK_LEAD_C = 8;

const IGNITION_S = 3 * 60;
const CLEANING_S = 2 * 60;
const BURN_OUT_S = 3 * 60;
const LONGEST_SUPERVISION_S = 45 * 60;
const CLEAN_EVERY_S = 8 * 3600;

const FIXED_POWER_PCT: Record<Exclude<BurnerMode, 'work'>, number> = {
  off: 0,
  standby: 0,
  ignition: 10,
  supervision: 4,
  extinguishing: 0,
  cleaning: 0,
  alarm: 0,
};

/** The water temperature that the house or the tank asks for; 0 where neither asks. */
const demandC = ({ summer, chargingTank, settingsC }: Plant) =>
  Math.max(summer ? 0 : settingsC.ch, chargingTank ? settingsC.dhw + TANK_LEAD_C : 0);

export function nextMode(plant: Plant): BurnerMode {
  const { on, mode, secondsInMode } = plant;
  if (plant.alarms.length > 0) return 'alarm';

  const shortByC = demandC(plant) - plant.waterC;
  const unlit = !on ? 'off' : shortByC > HYSTERESIS_C ? 'ignition' : 'standby';
  if (mode === 'off' || mode === 'standby' || mode === 'alarm') return unlit;
  if (mode === 'extinguishing') return secondsInMode < BURN_OUT_S ? mode : unlit;
  if (!on) return 'extinguishing';

  switch (mode) {
    case 'ignition':
      return secondsInMode < IGNITION_S ? mode : 'work';
    case 'cleaning':
      return secondsInMode < CLEANING_S ? mode : 'work';
    case 'work':
      if (shortByC < -HYSTERESIS_C) return 'supervision';
      return plant.secondsSinceCleaning < CLEAN_EVERY_S ? mode : 'cleaning';
    case 'supervision':
      if (shortByC > HYSTERESIS_C) return 'work';
      return secondsInMode < LONGEST_SUPERVISION_S ? mode : 'extinguishing';
  }
}

/** At work the burner covers the load, and adds more the further the water is from its target. */
export function powerPct(plant: Plant, loadKw: number): number {
  if (plant.mode !== 'work') return FIXED_POWER_PCT[plant.mode];
  const shortByC = demandC(plant) - plant.waterC;
  return clamp((100 * loadKw) / BURNER_KW + PCT_PER_DEGREE_SHORT * shortByC, MODULATION_PCT);
}

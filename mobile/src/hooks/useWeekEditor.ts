import type { Device } from '@boiler/shared/contract/device';
import { INTERVAL_RANGE_C } from '@boiler/shared/contract/limits';
import { emptyWeek, type Schedule } from '@boiler/shared/contract/schedule';
import { SETPOINT_LIMITS_C } from '@boiler/shared/rules/ranges';
import { circuitStateOf } from '@boiler/shared/schedule/circuitState';
import { conflictWith, editedDays, type Conflict, type Draft } from '@boiler/shared/schedule/draft';
import { gapTargetC } from '@boiler/shared/schedule/target';
import { faultsOf, type Fault } from '@boiler/shared/schedule/validate';
import type { Day } from '@boiler/shared/schedule/wallTime';
import type { BarScale } from '../components/schedule/DayBar';
import { useTempUnit } from '../store/accountStore';
import { useDevice } from '../store/deviceStore';
import { isUnderWay, useDraft, type SaveState, type WeekKey } from '../store/draftStore';
import { useSchedule } from '../store/scheduleStore';
import { statusStore } from '../store/statusStore';
import { refusalText } from '../utils/refusalText';
import { useFreshness } from './useFreshness';

/** One circuit's week, with all that the week's screen and the day editor need to show it. */
export interface WeekEditor {
  key: WeekKey;
  device: Device;
  saved: Schedule;
  draft: Draft;
  editedDays: Day[];
  faults: Fault[];
  conflict: Conflict | null;
  save?: SaveState;
  /** The owner's setpoint, where the controller has reported one. */
  baseC: number | null;
  /** The value that a first interval or a starter begins from. */
  startingC: number;
  scale: BarScale;
  /** Why this person, or this boiler, can never change the week. */
  refusal?: string;
  /** Refused, or out of touch with the controller. */
  readOnly: boolean;
}

/** Null until the device, the saved week and any kept draft have been read. */
export function useWeekEditor(key: WeekKey): WeekEditor | null {
  const { deviceId, circuit } = key;
  const device = useDevice(deviceId);
  const { data: saved } = useSchedule(deviceId, circuit);
  const { draft, save } = useDraft(key);
  const { live } = useFreshness(deviceId);
  const unit = useTempUnit();
  const baseC = statusStore.useSelected([deviceId], (status) =>
    status ? circuitStateOf(status, circuit).baseC : null,
  );
  if (!device || !saved || !draft) return null;

  const range = device.capabilities.ranges[circuit] ?? INTERVAL_RANGE_C;
  const anySave = { circuit, days: emptyWeek(), revision: 0 };
  const refusal = refusalText(device, { type: 'schedule', payload: anySave });
  return {
    key,
    device,
    saved,
    draft,
    editedDays: editedDays(draft),
    faults: faultsOf(draft.days),
    conflict: isUnderWay(save) ? null : conflictWith(draft, saved),
    save,
    baseC,
    startingC: Math.round(baseC ?? SETPOINT_LIMITS_C[circuit].min),
    scale: { range, gapC: baseC === null ? null : gapTargetC(baseC, range), unit },
    refusal,
    readOnly: !live || refusal !== undefined,
  };
}

import type { CommandAction } from '@boiler/shared/contract/command';
import type { Circuit, PayloadOf } from '@boiler/shared/contract/common';
import type { ControlMode } from '@boiler/shared/contract/status';
import { obstacleTo } from '@boiler/shared/rules/commands';
import { overrideInForce } from '@boiler/shared/schedule/target';
import { faultsOf } from '@boiler/shared/schedule/validate';
import type { Boiler, IsInTime } from '../boiler/boiler.service.ts';
import type { ControllerContext } from '../context.ts';
import type { BoilerState } from '../drivers/driver.types.ts';
import type { Heating } from '../heating/heating.service.ts';
import type { Program } from '../saved/state.types.ts';
import { Refusal } from './refusal.ts';

type Payload<Type extends CommandAction['type']> = PayloadOf<CommandAction, Type>;
export type BoilerAction = Exclude<CommandAction, { type: 'settings' }>;

/** One command's turn at the boiler, which was read just now. */
interface Turn {
  context: ControllerContext;
  boiler: Boiler;
  heating: Heating;
  state: BoilerState;
  isInTime: IsInTime;
}

/** Resolves with the boiler as it is once the action has read back. */
export async function carryOut(action: BoilerAction, turn: Turn): Promise<BoilerState> {
  const obstacle = obstacleTo(action, turn.state.description.capabilities);
  if (obstacle) throw new Refusal(obstacle.error);

  switch (action.type) {
    case 'power':
      return switchPower(action.payload.on, turn);
    case 'boilerSet':
      return setBase('ch', action.payload.setC, turn);
    case 'dhwSet':
      return setBase('dhw', action.payload.setC, turn);
    case 'controlMode':
      return chooseMode(action.payload.mode, turn);
    case 'schedule':
      return saveSchedule(action.payload, turn);
    case 'override':
      return setOverride(action.payload, turn);
    case 'clearAlarm':
      return clearAlarm(action.payload.alarmId, turn);
  }
}

function switchPower(on: boolean, { boiler, state, isInTime }: Turn) {
  const { boilerOn, mode } = state.reading;
  // A boiler that is burning out after Off can still read as on, and would stop unless told again.
  const mayBeStopping = boilerOn && mode === 'extinguishing';
  return boilerOn === on && !mayBeStopping ? state : boiler.write({ type: 'power', on }, isInTime);
}

const setBase = (circuit: Circuit, setC: number, { heating, state, isInTime }: Turn) =>
  heating.setBase(state, circuit, setC, isInTime);

async function changeProgram(changes: Partial<Program>, turn: Turn) {
  const { saved } = turn.context;
  const program = { ...saved.value.program, ...changes };
  const state = await turn.heating.prepareFor(program, turn.state, turn.isInTime);
  saved.update({ program });
  return state;
}

async function chooseMode(controlMode: ControlMode, turn: Turn) {
  const { context, boiler, heating, state, isInTime } = turn;
  const summer = controlMode === 'summer';
  const wasSummer = state.summer ?? context.saved.value.program.controlMode === 'summer';
  if (summer === wasSummer) return changeProgram({ controlMode }, turn);
  if (state.description.capabilities.unsupported.summer) throw new Refusal('unsupported');

  const program = { ...context.saved.value.program, controlMode };
  await heating.prepareFor(program, state, isInTime, summer);
  const written = await boiler.write({ type: 'summer', on: summer }, isInTime);
  context.saved.update({ program });
  return written;
}

function saveSchedule({ circuit, days, revision }: Payload<'schedule'>, turn: Turn) {
  const { schedules, controlMode } = turn.context.saved.value.program;
  if (revision < schedules[circuit].revision) throw new Refusal('staleRevision');
  if (faultsOf(days).length > 0) throw new Refusal('refused');

  // The owner sees Summer on a boiler that was found in it, and expects this week to run.
  const startsSummer = circuit === 'dhw' && controlMode === 'manual' && turn.state.summer;
  return changeProgram(
    {
      schedules: { ...schedules, [circuit]: { days, revision: revision + 1 } },
      controlMode: startsSummer ? 'summer' : controlMode,
    },
    turn,
  );
}

function setOverride({ circuit, ...asked }: Payload<'override'>, turn: Turn) {
  const { saved, time } = turn.context;
  const override = 'cancel' in asked ? null : asked;
  if (override && !overrideInForce(override, time.now())) throw new Refusal('expired');
  return changeProgram(
    { overrides: { ...saved.value.program.overrides, [circuit]: override } },
    turn,
  );
}

function clearAlarm(alarmId: string, { context, boiler, state, isInTime }: Turn) {
  const record = context.saved.value.alarms.find(({ alarm }) => alarm.id === alarmId);
  if (!record?.alarm.resettable) throw new Refusal('notResettable');
  if (record.alarm.clearedAt !== null) return state;
  return boiler.write({ type: 'clearAlarm', key: record.key }, isInTime);
}

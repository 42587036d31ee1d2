import type { Capabilities, Feature, UnsupportedReason } from '../contract/capabilities.ts';
import type { CommandAction, CommandState } from '../contract/command.ts';
import type { Range } from '../contract/limits.ts';
import { isWithin, setpointRange } from './ranges.ts';

export const isResolved = (state: CommandState) => state !== 'pending' && state !== 'sent';

/** Commands in one slot replace each other in the queue. Each circuit and each alarm has its own. */
export function commandSlot({ type, payload }: CommandAction): string {
  if ('circuit' in payload) return `${type}:${payload.circuit}`;
  if ('alarmId' in payload) return `${type}:${payload.alarmId}`;
  return type;
}

function featureNeededBy(action: CommandAction): Feature | null {
  switch (action.type) {
    case 'controlMode':
      return action.payload.mode === 'summer' ? 'summer' : null;
    case 'schedule':
      return `${action.payload.circuit}Schedule`;
    case 'override':
      return 'cancel' in action.payload ? null : `${action.payload.circuit}Schedule`;
    case 'settings':
      return null;
    default:
      return action.type;
  }
}

function setpointAskedBy(action: CommandAction) {
  if (action.type === 'boilerSet') return { circuit: 'ch', setC: action.payload.setC } as const;
  if (action.type === 'dhwSet') return { circuit: 'dhw', setC: action.payload.setC } as const;
  if (action.type === 'override' && 'setC' in action.payload) return action.payload;
  return null;
}

type Obstacle =
  { error: 'unsupported'; reason: UnsupportedReason } | { error: 'outOfRange'; range: Range };

/** Why this boiler cannot carry the action out, or null. The server and the controller both ask. */
export function obstacleTo(action: CommandAction, capabilities: Capabilities): Obstacle | null {
  const feature = featureNeededBy(action);
  const reason = feature && capabilities.unsupported[feature];
  if (reason) return { error: 'unsupported', reason };

  const asked = setpointAskedBy(action);
  if (!asked) return null;
  const range = setpointRange(capabilities, asked.circuit);
  if (!range) return { error: 'unsupported', reason: 'rangeOutsideLimits' };
  return isWithin(asked.setC, range) ? null : { error: 'outOfRange', range };
}

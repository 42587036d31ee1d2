import type { Circuit } from '@boiler/shared/contract/common';
import { useTargetFacts } from '../../hooks/useTargetFacts';
import { departureFromSetpoint } from '../../utils/targetText';
import { Note } from '../ui/Note';

/** Goes beside a setpoint, and says when something else is holding another value. */
export function TargetLine({ deviceId, circuit }: { deviceId: string; circuit: Circuit }) {
  const facts = useTargetFacts(deviceId);
  const text = facts && departureFromSetpoint(facts, circuit);
  return text === null ? null : <Note icon="calendar" text={text} />;
}

import { MINUTE_MS } from '@boiler/shared/clock';
import { overrideInForce } from '@boiler/shared/schedule/target';
import { useRequested } from '../store/commandStore';
import type { WeekKey } from '../store/draftStore';
import { useStatus } from '../store/statusStore';
import { useNow } from './useNow';

/** The circuit's Boost or Away, from the moment that the controller accepts it until it ends. */
export function useOverride({ deviceId, circuit }: WeekKey) {
  const now = useNow(MINUTE_MS);
  const { data: status } = useStatus(deviceId);
  const { payload, pending } = useRequested(deviceId, 'override', circuit);

  const accepted = payload && !pending ? payload : status?.overrides[circuit];
  const override = accepted && 'until' in accepted ? overrideInForce(accepted, now) : null;
  return { override, pending };
}

import { MINUTE_MS } from '@boiler/shared/clock';
import { useTempUnit } from '../store/accountStore';
import { useDevice } from '../store/deviceStore';
import { useStatus } from '../store/statusStore';
import type { TargetFacts } from '../utils/targetText';
import { useNow } from './useNow';

/** Null until the controller has reported. */
export function useTargetFacts(deviceId: string): TargetFacts | null {
  const timeZone = useDevice(deviceId)?.timeZone;
  const { data: status } = useStatus(deviceId);
  const unit = useTempUnit();
  const now = useNow(MINUTE_MS);
  return status && timeZone ? { status, timeZone, unit, now } : null;
}

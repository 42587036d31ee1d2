import type { WeekKey } from '../../store/draftStore';
import { scheduleStore, useSchedule } from '../../store/scheduleStore';
import { LoadFailure } from '../LoadFailure';
import { Spinner } from '../ui/Spinner';

/** Takes the place of a week that is neither cached nor fetched yet. */
export function WeekLoading({ deviceId, circuit }: WeekKey) {
  const { failure } = useSchedule(deviceId, circuit);
  if (!failure) return <Spinner />;
  return <LoadFailure failure={failure} onRetry={() => scheduleStore.refresh(deviceId, circuit)} />;
}

import type { Series } from '@boiler/shared/status/series';

/** Each part selects its own values from the stores, so a report redraws only those that it changed. */
export interface PartProps {
  deviceId: string;
  stale: boolean;
}

export interface ChartingProps extends PartProps {
  onChart: (series: Series) => void;
}

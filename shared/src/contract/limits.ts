export interface Range {
  min: number;
  max: number;
}

export const BOILER_SET_RANGE_C: Range = { min: 45, max: 80 };
export const DHW_SET_RANGE_C: Range = { min: 35, max: 65 };
export const INTERVAL_RANGE_C: Range = { min: 5, max: 85 };
export const MAX_INTERVALS_A_DAY = 6;

export const LOW_PELLET_RANGE_PCT: Range = { min: 5, max: 50 };
export const FEEDER_RATE_RANGE_GPS: Range = { min: 0.5, max: 20 };
/** Wide enough for a bulk store of many tonnes. */
export const HOPPER_RANGE_KG: Range = { min: 5, max: 100_000 };
export const BAG_RANGE_KG: Range = { min: 1, max: 1500 };

/** One size for request bodies and for the frames of both sockets. */
export const MAX_MESSAGE_BYTES = 256 * 1024;
export const MAX_NAME_LENGTH = 60;
export const MAX_DEVICES_AN_ACCOUNT = 100;
export const MAX_SHARES_A_DEVICE = 20;
export const MAX_HISTORY_POINTS = 500;
export const EVENTS_A_PAGE = 50;

export const ALARM_CODES: Range = { min: 0, max: 1e9 };
export const MAX_ALARM_TEXT_LENGTH = 300;
export const MAX_ALARMS_A_REPORT = 200;

export const COMMAND_DEADLINE_MS = 30_000;
export const PAIRING_WINDOW_MS = 15 * 60_000;
export const MAX_PAIRING_TRIES = 5;

import { DAY_MS, MINUTE_MS, SECOND_MS } from './time';

export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 80;
export const MAX_MESSAGE_LENGTH = 160;
export const MAX_SERIAL_LENGTH = 64;
export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;

export const MAX_ITEM_SHARES = 5;
export const MAX_FAMILY_MEMBERS = 6;
export const MAX_SAVED_LOCATIONS = 50;
export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 2000;

export const MAX_BATCH_SIZE = 500;
export const MAX_PAGE_SIZE = 500;
export const MAX_BLOB_BYTES = 1024;
export const MAX_BODY_BYTES = 1024 * 1024;
export const PUBLIC_KEY_BYTES = 32;

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const GUEST_SESSION_TTL_MS = 15 * MINUTE_MS;
export const ONLINE_WINDOW_MS = 2 * MINUTE_MS;
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
export const MAX_SOUND_COMMAND_AGE_MS = 2 * MINUTE_MS;
export const COMMAND_TTL_MS = 7 * DAY_MS;
export const HISTORY_RETENTION_MS = 7 * DAY_MS;
export const STALE_LOCATION_AGE_MS = DAY_MS;
export const GEOFENCE_COOLDOWN_MS = 10 * MINUTE_MS;
export const SATELLITE_INTERVAL_MS = 15 * MINUTE_MS;

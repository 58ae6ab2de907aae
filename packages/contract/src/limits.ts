import type { Tier } from './profile';

export const DAILY_CHECKS: Record<Tier, number> = { free: 5, plus: 50 };
export const HISTORY_DAYS: Record<Tier, number> = { free: 30, plus: 365 };
/** How long the rows that a lapse of Plus hid are kept, in case the user renews. */
export const LAPSE_GRACE_DAYS = 30;
/** The phone keeps this many days of checks, and all that are saved or reflected on. */
export const SYNCED_DAYS = 31;

export const DAY_MS = 86_400_000;
export const REPEAT_WINDOW_MS = DAY_MS;
/** The phone gives up on a check after this long. The server's own deadline is shorter. */
export const CHECK_TIMEOUT_MS = 25_000;

export const MAX_URL_LENGTH = 2048;
export const MAX_TITLE_LENGTH = 300;
export const MAX_AUTHOR_LENGTH = 100;
export const MAX_REASON_LENGTH = 120;
export const MAX_GIST_LENGTH = 420;
export const MAX_NOTE_LENGTH = 280;
export const MAX_SEARCH_LENGTH = 200;
export const MAX_GOALS = 10;

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const IMAGE_LONG_EDGE = 1568;

export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 30;

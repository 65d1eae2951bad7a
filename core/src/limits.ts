export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * 60_000;
export const CODE_MAX_TRIES = 5;
export const CODE_LOCK_MS = 15 * 60_000;

export const DEFAULT_STEP_GOAL = 8000;
export const DEFAULT_WEIGHT_KG = 70;

export const MIN_SESSION_SECONDS = 60;
export const MIN_SESSION_M = 50;
export const MAX_SESSION_MS = 12 * 3_600_000;

export const MAX_ROUTE_POINTS = 50_000;

/** Room for the longest session at one fix a second. */
export const MAX_BODY_BYTES = 2 * 1024 * 1024;

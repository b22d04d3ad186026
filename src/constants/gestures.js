export const DOUBLE_TAP_TIMEOUT_MS = 300;
export const HOLD_DURATION_MS = 500;

/** A finger that moves less than this many points is still a tap or a hold. */
export const TOUCH_SLOP = 8;

export function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns `value` modulo `divisor`, from 0 up to `divisor`, for negative values too. */
export function getModulo(value, divisor) {
  return ((value % divisor) + divisor) % divisor;
}

/** Returns the integers from 0 up to, and excluding, `count`. */
export function createRange(count) {
  return Array.from({ length: count }, (_, index) => index);
}

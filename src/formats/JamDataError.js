/**
 * Thrown for data that cannot be read as a jam. `reason` is 'notAJam', 'damaged', 'outOfRange',
 * 'newerSchema' or 'tooLarge'.
 */
export class JamDataError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'JamDataError';
    this.reason = reason;
  }
}

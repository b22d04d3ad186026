/**
 * Thrown for data that cannot be read as a jam. `reason` is 'notAJam', 'damaged', 'outOfRange',
 * 'newerSchema', 'tooLarge', 'empty' (a file of 0 bytes) or 'noNotes' (a MIDI file).
 */
export class JamDataError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'JamDataError';
    this.reason = reason;
  }
}

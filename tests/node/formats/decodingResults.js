import { JamDataError } from '../../../src/formats/JamDataError';

/** Returns `{ content }`, or `{ reason }` for a JamDataError. Any other error is rethrown. */
export function getDecodingResult(decode, input) {
  try {
    return { content: decode(input) };
  } catch (error) {
    if (error instanceof JamDataError) {
      return { reason: error.reason };
    }
    throw error;
  }
}

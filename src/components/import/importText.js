import { MAX_IMPORT_BYTE_COUNT } from '../../services/sharing/loadImportPreview';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const ORIGIN_SUBTITLES = {
  link: 'A jam from a link',
  file: 'A jam from a file',
  midi: 'Made from a MIDI file',
  lesson: 'A lesson',
};

const NEWER_SCHEMA_MESSAGE =
  'It was made with a newer version of Tonetile. Update the app, then open it again.';
const OUT_OF_RANGE_MESSAGE =
  "It holds a note or setting that Tonetile doesn't have. Ask the sender to share it again.";

const FAILURE_MESSAGES = {
  link: {
    notAJam: "There's no jam link in this text. A jam link starts with tonetile://jam.",
    damaged: 'The link is damaged or was cut short. Ask the sender for the jam as a file.',
    outOfRange: OUT_OF_RANGE_MESSAGE,
    newerSchema: NEWER_SCHEMA_MESSAGE,
    tooLarge: 'The link holds more than a jam link can. Ask the sender for the jam as a file.',
  },
  file: {
    empty: 'The file is empty. Try downloading it again.',
    notAJam: "This isn't a Tonetile jam or a MIDI file.",
    damaged: 'The file is damaged or incomplete. Ask the sender to share it again.',
    outOfRange: OUT_OF_RANGE_MESSAGE,
    newerSchema: NEWER_SCHEMA_MESSAGE,
    tooLarge: `The file is too big to be a jam. MIDI files can be up to ${MAX_IMPORT_BYTE_COUNT / BYTES_PER_MEGABYTE} MB.`,
    unreadable: "The file couldn't be read. Save it to this device, then use Open file.",
  },
  midi: {
    noNotes: 'This MIDI file has no notes that Tonetile can play.',
    damaged: 'This MIDI file is damaged or incomplete. Try downloading or exporting it again.',
    tooLarge: 'This MIDI file holds far more than a jam can. Try a shorter part of it.',
  },
};

/** Returns the cause of a failed import, and what to do about it, in the user's words. */
export function getFailureMessage({ origin, reason }) {
  return FAILURE_MESSAGES[origin][reason] ?? FAILURE_MESSAGES[origin].damaged;
}

import { JamDataError } from '../../formats/JamDataError';
import { decodeJamFile, MAX_JAM_BYTE_COUNT } from '../../formats/jamFile';
import { getJamContent } from '../../formats/jamFormat';
import { isMidiFile } from '../../formats/midi/readMidiFile';
import { importMidiFile, MAX_MIDI_BYTE_COUNT } from '../../formats/midiImport';
import { decodeShareLink } from '../../formats/shareLink';
import { EXAMPLES } from '../../music/examples';

/** The format is unknown until the file is read, so the larger limit applies before that. */
export const MAX_IMPORT_BYTE_COUNT = Math.max(MAX_JAM_BYTE_COUNT, MAX_MIDI_BYTE_COUNT);

function createFailure(origin, error) {
  const reason = error instanceof JamDataError ? error.reason : 'unreadable';
  return { status: 'failed', origin, reason };
}

function createPreview(origin, decodeFields) {
  try {
    return { status: 'ready', origin, ...decodeFields() };
  } catch (error) {
    return createFailure(origin, error);
  }
}

function createLinkPreview(text) {
  return createPreview('link', () => ({ content: decodeShareLink(text) }));
}

/** Recognizes a file by its content, because chat apps and Android providers change its name. */
function createFilePreview(bytes, fileName) {
  if (isMidiFile(bytes)) {
    return createPreview('midi', () => {
      const { jam, importSummary } = importMidiFile(bytes, { fileName });
      return { content: jam, importSummary };
    });
  }
  const filePreview = createPreview('file', () => ({ content: decodeJamFile(bytes) }));
  if (filePreview.reason !== 'notAJam') {
    return filePreview;
  }
  // Some chat apps send a long message as a text file.
  const linkPreview = createLinkPreview(new TextDecoder().decode(bytes));
  return linkPreview.reason === 'notAJam' ? filePreview : linkPreview;
}

async function readFile(filePicker, uri) {
  try {
    const { name, byteCount } = await filePicker.getFileInfo(uri);
    if (byteCount > MAX_IMPORT_BYTE_COUNT) {
      throw new JamDataError(
        'tooLarge',
        `byteCount must be at most ${MAX_IMPORT_BYTE_COUNT}, received ${byteCount}`
      );
    }
    return { name, bytes: await filePicker.readBytes(uri) };
  } finally {
    await filePicker.releaseFile(uri);
  }
}

async function loadFilePreview(filePicker, uri) {
  try {
    const { name, bytes } = await readFile(filePicker, uri);
    if (bytes.length === 0) {
      throw new JamDataError('empty', `the file at ${uri} has 0 bytes`);
    }
    return createFilePreview(bytes, name);
  } catch (error) {
    return createFailure('file', error);
  }
}

function createExamplePreview(exampleId) {
  const example = EXAMPLES.find(({ id }) => id === exampleId);
  const content = getJamContent(example.createJam());
  return { status: 'ready', origin: example.kind, content, description: example.description };
}

/**
 * Reads an import source, and stores nothing. Resolves to { status: 'failed', origin, reason } or
 * { status: 'ready', origin, content }, with `importSummary` for a MIDI file and `description` for
 * an example. `origin` is 'link', 'file', 'midi', 'song' or 'lesson'.
 */
export async function loadImportPreview({ filePicker }, source) {
  switch (source.type) {
    case 'link':
      return createLinkPreview(source.text);
    case 'file':
      return loadFilePreview(filePicker, source.uri);
    case 'example':
      return createExamplePreview(source.exampleId);
    default:
      throw new RangeError(`source.type must be link, file or example, received ${source.type}`);
  }
}

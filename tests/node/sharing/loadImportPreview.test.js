import { createFakeFilePicker } from '../../../dev/filePicker.fake';
import { encodeJamFile } from '../../../src/formats/jamFile';
import { getJamContent } from '../../../src/formats/jamFormat';
import { encodeShareLink } from '../../../src/formats/shareLink';
import {
  loadImportPreview,
  MAX_IMPORT_BYTE_COUNT,
} from '../../../src/services/sharing/loadImportPreview';
import { createTestJam } from '../../support/jams';
import { createBandMidiBytes, createMidiBytes } from '../../support/midiFixtures';

const JAM = createTestJam({ notes: [{ step: 3, row: 2 }] });

const encodeText = (text) => new TextEncoder().encode(text);

function loadFile(name, bytes, filePicker = createFakeFilePicker()) {
  const uri = filePicker.addFile({ name, bytes });
  return loadImportPreview({ filePicker }, { type: 'file', uri });
}

test('a jam file is recognized under the name of a MIDI file', async () => {
  const preview = await loadFile('DOC-0001.mid', encodeText(encodeJamFile(JAM)));

  expect(preview).toEqual({ status: 'ready', origin: 'file', content: getJamContent(JAM) });
});

test('a MIDI file is recognized under the name of a jam file', async () => {
  const preview = await loadFile('Band.tonetile', createBandMidiBytes());

  expect(preview).toMatchObject({ status: 'ready', origin: 'midi', content: { bpm: 104 } });
});

test('a text file that holds a link opens as that link', async () => {
  const preview = await loadFile('message.txt', encodeText(`Listen: ${encodeShareLink(JAM)}\n`));

  expect(preview).toEqual({ status: 'ready', origin: 'link', content: getJamContent(JAM) });
});

test('an oversized file is refused without being read', async () => {
  const filePicker = createFakeFilePicker();

  const preview = await loadFile(
    'Video.mp4',
    new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1),
    filePicker
  );

  expect(preview).toEqual({ status: 'failed', origin: 'file', reason: 'tooLarge' });
  expect(filePicker.readUris).toEqual([]);
});

test('a file that has gone is unreadable', async () => {
  const source = { type: 'file', uri: 'content://files/expired' };

  const preview = await loadImportPreview({ filePicker: createFakeFilePicker() }, source);

  expect(preview).toEqual({ status: 'failed', origin: 'file', reason: 'unreadable' });
});

test.each([
  ['zero bytes', new Uint8Array(0), 'file', 'empty'],
  ['plain text', encodeText('not a MIDI file'), 'file', 'notAJam'],
  ['half a jam file', encodeText(encodeJamFile(JAM).slice(0, 30)), 'file', 'damaged'],
  ['a MIDI file without notes', createMidiBytes([]), 'midi', 'noNotes'],
  ['half a MIDI file', createBandMidiBytes().slice(0, 500), 'midi', 'damaged'],
])('a file of %s fails with its cause', async (_description, bytes, origin, reason) => {
  expect(await loadFile('Song.mid', bytes)).toEqual({ status: 'failed', origin, reason });
});

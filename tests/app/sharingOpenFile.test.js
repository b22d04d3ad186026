import { screen } from '@testing-library/react-native';
import { encodeJamFile } from '../../src/formats/jamFile';
import { createTestJam } from '../support/jams';
import { createBandMidiBytes, createMidiBytes } from '../support/midiFixtures';
import { pressControl, renderApp } from '../support/renderApp';

const encodeText = (text) => new TextEncoder().encode(text);

async function launchAndOpenFile(name, bytes) {
  const app = await renderApp();
  const { filePicker } = app.services;
  await app.navigateTo('Library');
  filePicker.setNextPick(filePicker.addFile({ name, bytes }));
  await pressControl('Open file');
  return app;
}

test('a MIDI file is previewed with what was changed and left out', async () => {
  await launchAndOpenFile('Band.mid', createBandMidiBytes());

  expect(screen.getByText('4 notes moved a semitone into A minor.')).toBeOnTheScreen();
  expect(screen.getByText('1 drum hit with no similar drum.')).toBeOnTheScreen();
});

test('a MIDI file loads as a jam without Pro', async () => {
  const app = await launchAndOpenFile('Band.mid', createBandMidiBytes());

  await pressControl('Load');

  expect(app.getJam()).toMatchObject({ name: 'Band', bpm: 104, loopMode: 'song' });
});

test.each([
  ['an empty file', new Uint8Array(0), /The file is empty/],
  ['plain text', encodeText('not a MIDI file'), /isn't a Tonetile jam or a MIDI file/],
  ['a MIDI file without notes', createMidiBytes([]), /has no notes/],
  ['an oversized file', new Uint8Array(3 * 1024 * 1024), /too big/],
  ['a newer jam', encodeText(encodeJamFile(createTestJam({ schemaVersion: 2 }))), /newer version/],
  ['a jam at 999 BPM', encodeText(encodeJamFile(createTestJam({ bpm: 999 }))), /note or setting/],
])('%s shows the error with its cause', async (_description, bytes, expectedMessage) => {
  await launchAndOpenFile('Song.mid', bytes);

  expect(screen.getByRole('heading', { name: "This jam can't be opened" })).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

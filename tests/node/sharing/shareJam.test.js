import { createRandom, generateJam } from '../../../bench/generateJams';
import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { createFakeShareSheet } from '../../../dev/shareSheet.fake';
import { decodeJamFile } from '../../../src/formats/jamFile';
import { getJamContent } from '../../../src/formats/jamFormat';
import {
  getShareMethods,
  shareJamFile,
  shareJamLink,
} from '../../../src/services/sharing/shareJam';
import { createTestJam } from '../../support/jams';

function createServices() {
  return { fileStore: createFakeFileStore(), shareSheet: createFakeShareSheet() };
}

/** Returns a nearly full jam of random notes, which deflate cannot shorten much. */
function createIncompressibleJam() {
  const getRandom = createRandom(1);
  const jam = generateJam('fullest', 1);
  const randomizeNote = (note) => ({
    ...note,
    accent: getRandom() < 0.5,
    ...(note.track === 'chords' && { chordVariant: Math.floor(getRandom() * 7) }),
  });
  const sections = jam.sections.map((section) => ({
    ...section,
    notes: section.notes.filter(() => getRandom() < 0.7).map(randomizeNote),
  }));
  return { ...jam, sections };
}

test('a small jam is best sent as a link', () => {
  expect(getShareMethods(generateJam('small', 1))).toEqual(['link', 'file']);
});

test('a jam whose link chat apps would cut is best sent as a file', () => {
  expect(getShareMethods(generateJam('large', 1))).toEqual(['file', 'link']);
});

test('a jam whose payload exceeds 64 KB can only be sent as a file', () => {
  expect(getShareMethods(createIncompressibleJam())).toEqual(['file']);
});

test('choosing the methods for a very full jam reads none of its notes', () => {
  const jam = generateJam('fullest', 1);
  const getStep = jest.fn(() => 0);
  Object.defineProperty(jam.sections[0].notes[0], 'step', { get: getStep });

  const methods = getShareMethods({ ...jam, sections: jam.sections.slice(0, 8) });

  expect(methods).toEqual(['file', 'link']);
  expect(getStep).not.toHaveBeenCalled();
});

test('a link whose payload exceeds 64 KB is shared as a file instead', async () => {
  const services = createServices();

  await shareJamLink(services, createIncompressibleJam());

  expect(services.shareSheet.sharedItems).toMatchObject([{ mimeType: 'application/x-tonetile' }]);
});

test('a file is shared under the name of its jam, with the registered type', async () => {
  const services = createServices();

  await shareJamFile(services, createTestJam({ name: '夜/歌 🎹' }));

  expect(services.shareSheet.sharedItems).toEqual([
    {
      path: 'cache/shared/夜 歌 🎹.tonetile',
      mimeType: 'application/x-tonetile',
      uti: 'app.tonetile.jam',
    },
  ]);
});

test("a shared file holds the jam's content", async () => {
  const services = createServices();
  const jam = generateJam('small', 1);

  await shareJamFile(services, jam);

  const bytes = await services.fileStore.readBytes(services.shareSheet.sharedItems[0].path);
  expect(decodeJamFile(bytes)).toEqual(getJamContent(jam));
});

test('sharing a file deletes the one shared before it', async () => {
  const services = createServices();
  await shareJamFile(services, createTestJam({ name: 'First' }));

  await shareJamFile(services, createTestJam({ name: 'Second' }));

  expect(services.fileStore.getPaths()).toEqual(['cache/shared/Second.tonetile']);
});

test('a file that was only partly written is not shared', async () => {
  const services = createServices();
  services.fileStore.setCapacity(10);

  await expect(shareJamFile(services, createTestJam())).rejects.toThrow('stopped after 10');

  expect(services.shareSheet.sharedItems).toEqual([]);
});

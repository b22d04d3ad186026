import { File, Paths } from 'expo-file-system';
import { createFileStore } from '../../src/services/storage/createFileStore';

// jest-expo keeps File and Directory in memory, but leaves the legacy functions empty.
jest.mock('expo-file-system/legacy', () => {
  const { Directory } = require('expo-file-system');
  return { readDirectoryAsync: async (uri) => new Directory(uri).list().map(({ name }) => name) };
});

const fileStore = createFileStore();

test('a file is written to the document directory, with its parent directories', async () => {
  await fileStore.writeFile('nested/deep/note.json', '夜');

  expect(await new File(Paths.document, 'nested/deep/note.json').text()).toBe('夜');
});

test('a path under cache/ is in the cache directory', () => {
  expect(fileStore.getUri('cache/shared/a.wav')).toBe(new File(Paths.cache, 'shared/a.wav').uri);
});

test('a URI has no character that java.net.URI rejects', () => {
  const uri = fileStore.getUri('cache/Song [demo] {#1} ^ 100% `é|.wav');

  expect(uri).toMatch(/^file:[\w/.%-]+$/);
  expect(decodeURIComponent(uri.split('/').at(-1))).toBe('Song [demo] {#1} ^ 100% `é|.wav');
});

test('a shorter text replaces a longer one', async () => {
  await fileStore.writeFile('replaced.json', 'a long text');

  await fileStore.writeFile('replaced.json', 'short');

  expect(await fileStore.readFile('replaced.json')).toBe('short');
});

test('a missing file reads as null', async () => {
  expect(await fileStore.readFile('missing.json')).toBeNull();
});

test('a missing directory has no files', async () => {
  expect(await fileStore.listFiles('missing')).toEqual([]);
});

test('a deleted file leaves its directory, and deleting it again succeeds', async () => {
  await fileStore.writeFile('listed/kept.json', '1');
  await fileStore.writeFile('listed/deleted.json', '2');

  await fileStore.deleteFile('listed/deleted.json');
  await fileStore.deleteFile('listed/deleted.json');

  expect(await fileStore.listFiles('listed')).toEqual(['kept.json']);
});

test('a stream replaces the file with its chunks in order', async () => {
  await fileStore.writeFile('cache/stream.bin', 'previous text');

  const stream = await fileStore.openWriteStream('cache/stream.bin');
  await stream.write(Uint8Array.of(1, 2));
  await stream.write(Uint8Array.of(3));
  await stream.close();

  expect([...(await new File(Paths.cache, 'stream.bin').bytes())]).toEqual([1, 2, 3]);
});

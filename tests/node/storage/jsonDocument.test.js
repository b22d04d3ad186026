import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { createJsonDocument } from '../../../src/services/storage/createJsonDocument';

const PATH = 'data/note.json';

const openDocument = (fileStore, options) =>
  createJsonDocument({ fileStore, path: PATH, ...options });

async function createWrittenStore(...values) {
  const fileStore = createFakeFileStore();
  const document = openDocument(fileStore);
  for (const value of values) {
    await document.write(value);
  }
  return fileStore;
}

test('a document that was never written reads as null', async () => {
  expect(await openDocument(createFakeFileStore()).read()).toBeNull();
});

test('a read returns the last of many writes', async () => {
  const fileStore = await createWrittenStore(1, 2, 3, 4, 5);

  expect(await openDocument(fileStore).read()).toBe(5);
});

test('many writes use two files', async () => {
  const fileStore = await createWrittenStore(1, 2, 3, 4, 5);

  expect(fileStore.getPaths().sort()).toEqual(['data/note.0.json', 'data/note.1.json']);
});

test('writes that are not awaited land in order', async () => {
  const fileStore = createFakeFileStore();
  const document = openDocument(fileStore);

  await Promise.all([1, 2, 3].map(document.write));

  expect(await openDocument(fileStore).read()).toBe(3);
});

test('a write interrupted at any byte leaves the previous version readable', async () => {
  const nextValue = { name: '夜 🎹' };
  const byteCount = Buffer.byteLength(JSON.stringify({ revision: 3, value: nextValue }));

  for (let writeLimit = 0; writeLimit < byteCount; writeLimit += 1) {
    const fileStore = await createWrittenStore('first', 'previous');
    fileStore.setWriteLimit(writeLimit);

    await expect(openDocument(fileStore).write(nextValue)).rejects.toThrow();

    expect(await openDocument(fileStore).read()).toBe('previous');
  }
});

test('repeated failures, each followed by a restart, keep the last complete version', async () => {
  const fileStore = await createWrittenStore('first', 'complete');
  fileStore.setWriteLimit(5);

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await expect(openDocument(fileStore).write('lost')).rejects.toThrow();
  }

  expect(await openDocument(fileStore).read()).toBe('complete');
});

test('a retry replaces the file that the failed write left', async () => {
  const fileStore = await createWrittenStore('first');
  const document = openDocument(fileStore);
  fileStore.setWriteLimit(5);
  await expect(document.write('second')).rejects.toThrow();
  fileStore.setWriteLimit(Infinity);

  await document.write('second');

  expect(await document.inspect()).toEqual({
    value: 'second',
    unreadableTexts: [],
    isRolledBack: false,
  });
});

test('an unreadable file is never overwritten', async () => {
  const fileStore = await createWrittenStore('first', 'second');
  await fileStore.writeFile('data/note.0.json', '{"revi');

  for (const value of [1, 2, 3]) {
    await openDocument(fileStore).write(value);
  }

  expect(await fileStore.readFile('data/note.0.json')).toBe('{"revi');
  expect(await openDocument(fileStore).read()).toBe(3);
});

test('a value that fails isValid is skipped and never overwritten', async () => {
  const fileStore = await createWrittenStore('not a number');
  const document = openDocument(fileStore, { isValid: Number.isInteger });

  expect(await document.read()).toBeNull();
  await Promise.all([1, 2, 3].map(document.write));

  expect(await fileStore.readFile('data/note.0.json')).toContain('not a number');
});

test('a version written while a file could not be read is still the newest afterwards', async () => {
  const fileStore = await createWrittenStore('first', 'second');
  const readFile = (path) =>
    path === 'data/note.1.json' ? Promise.reject(new Error('Busy')) : fileStore.readFile(path);

  await openDocument({ ...fileStore, readFile }).write('third');

  expect(await openDocument(fileStore).read()).toBe('third');
});

test('when every read fails, nothing is written', async () => {
  const fileStore = await createWrittenStore('kept');
  const document = openDocument({
    ...fileStore,
    readFile: () => Promise.reject(new Error('Busy')),
  });

  await expect(document.write('other')).rejects.toThrow('no writable slot');

  expect(await openDocument(fileStore).read()).toBe('kept');
});

test('delete removes readable and unreadable files', async () => {
  const fileStore = await createWrittenStore('first', 'second');
  await fileStore.writeFile('data/note.0.json', '');
  const document = openDocument(fileStore);
  await document.write('third');

  await document.delete();

  expect(fileStore.getPaths()).toEqual([]);
});

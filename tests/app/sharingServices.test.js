import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Share } from 'react-native';
import { createFakeFileStore } from '../../dev/fileStore.fake';
import { createFilePicker } from '../../src/services/sharing/createFilePicker';
import { createLinking } from '../../src/services/sharing/createLinking';
import { createShareSheet } from '../../src/services/sharing/createShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write('MThd');
  return file;
}

test('text goes to the system share sheet as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await createShareSheet({}).shareText('tonetile://jam?d=eJw');

  expect(share).toHaveBeenCalledWith({ message: 'tonetile://jam?d=eJw' });
});

test("a file goes to the system share sheet with both platforms' types", async () => {
  const shareSheet = createShareSheet({ fileStore: createFakeFileStore() });

  await shareSheet.shareFile({ path: 'a.mid', mimeType: 'audio/midi', uti: 'public.midi-audio' });

  expect(shareAsync).toHaveBeenCalledWith('file:///fake/a.mid', {
    mimeType: 'audio/midi',
    UTI: 'public.midi-audio',
  });
});

test("the system's URL event reaches the listener as a string", () => {
  const listener = jest.fn();
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  createLinking().subscribeToUrls(listener);
  const [eventType, handleEvent] = addEventListener.mock.lastCall;

  handleEvent({ url: 'tonetile://jam?d=eJw' });

  expect([eventType, ...listener.mock.lastCall]).toEqual(['url', 'tonetile://jam?d=eJw']);
});

test.each([
  ['a crash does not reopen the initial URL', 'active', null],
  ['a new Android activity reads its own initial URL', 'background', 'tonetile://jam?d=eJw'],
])('%s', async (_title, appState, expectedUrl) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('tonetile://jam?d=eJw');
  const linking = createLinking();
  const unsubscribe = linking.subscribeToUrls(jest.fn());
  await linking.takeInitialUrl();

  AppState.currentState = appState;
  unsubscribe();

  expect(await linking.takeInitialUrl()).toBe(expectedUrl);
});

test("a file's information has its decoded name and its size", async () => {
  const { uri } = createFile('Für Elise.mid');

  expect(await createFilePicker().getFileInfo(uri)).toEqual({
    name: 'Für Elise.mid',
    byteCount: 4,
  });
});

test("releasing deletes the Inbox copy and keeps the user's own file", async () => {
  const files = ['Documents/Inbox/Jam.tonetile', 'Download/Jam.tonetile'].map(createFile);

  await Promise.all(files.map(({ uri }) => createFilePicker().releaseFile(uri)));

  expect(files.map(({ exists }) => exists)).toEqual([false, true]);
});

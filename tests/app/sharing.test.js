import { act, screen } from '@testing-library/react-native';
import { createFakeFilePicker } from '../../dev/filePicker.fake';
import { createFakeLinking } from '../../dev/linking.fake';
import { encodeJamFile } from '../../src/formats/jamFile';
import { getJamContent } from '../../src/formats/jamFormat';
import { encodeShareLink } from '../../src/formats/shareLink';
import { setEffectAmount } from '../../src/music/jam';
import { addTestNotes, createTestJam } from '../support/jams';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const ERROR_TITLE = "This jam can't be opened";

const INTRO_JAM = createTestJam({
  name: 'Night walk 🌙',
  bpm: 120,
  keyRoot: 9,
  scale: 'minor',
  notes: [
    { row: 2, lengthSteps: 4 },
    { track: 'rhythm', step: 4, accent: true },
  ],
});
const JAM = setEffectAmount(addTestNotes(INTRO_JAM, [{ track: 'bass' }], 9), 'bass', 'filter', 0.4);
const LINK = encodeShareLink(JAM);

const encodeText = (text) => new TextEncoder().encode(text);
const getHeading = (name) => screen.getByRole('heading', { name });

async function openUrl(app, url) {
  act(() => app.services.linking.openUrl(url));
  await advanceTime(600);
}

async function countJams(app) {
  await act(() => app.stores.libraryStore.getState().loadSummaries());
  return app.stores.libraryStore.getState().summaries.length;
}

async function launchWithLink(link = LINK) {
  const app = await renderApp();
  await openUrl(app, link);
  return app;
}

async function launchInLibrary() {
  const app = await renderApp();
  await app.navigateTo('Library');
  return app;
}

test('acceptance check 9: Share link round trip', async () => {
  const sender = await renderApp({ jam: JAM });
  const senderJam = sender.getJam();
  await pressControl('Share');
  await pressControl('Send link');
  sender.unmount();
  const recipient = await renderApp();

  await openUrl(recipient, sender.services.shareSheet.sharedItems[0].text);
  expect(getHeading(JAM.name)).toBeOnTheScreen();
  await pressControl('Load');

  expect(recipient.getRouteName()).toBe('Grid');
  expect(getJamContent(recipient.getJam())).toEqual(getJamContent(senderJam));
  expect(recipient.getJam().id).not.toBe(senderJam.id);
  expect(await countJams(recipient)).toBe(2);
});

test('acceptance check 10: Corrupt link rejected', async () => {
  const app = await launchWithLink(`${LINK.slice(0, 40)}AAAA${LINK.slice(44)}`);

  expect(getHeading(ERROR_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/damaged or was cut short/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Load' })).toBeNull();
  expect(await countJams(app)).toBe(1);
});

describe('sending', () => {
  test('a sent file opens as the same jam', async () => {
    const app = await renderApp({ jam: JAM });
    const { fileStore, filePicker, shareSheet } = app.services;
    await pressControl('Share');
    await pressControl('Send file');
    const bytes = await fileStore.readBytes(shareSheet.sharedItems[0].path);

    await openUrl(app, filePicker.addFile({ name: 'DOC-0001.bin', bytes }));
    await pressControl('Load');

    expect(getJamContent(app.getJam())).toEqual(getJamContent(JAM));
    expect(await countJams(app)).toBe(3);
  });

  test('a share sheet that fails is reported', async () => {
    const app = await renderApp({ jam: JAM });
    app.services.shareSheet.failNextShare();

    await pressControl('Share');
    await pressControl('Send link');

    expect(screen.getByText("Couldn't send the link")).toBeOnTheScreen();
  });
});

describe('reaching Import', () => {
  test('a link opens from a cold start', async () => {
    const linking = createFakeLinking();
    linking.setInitialUrl(LINK);

    await renderApp({ services: { linking } });
    await advanceTime(600);

    expect(getHeading(JAM.name)).toBeOnTheScreen();
  });

  test('a link that arrives while the app is loading opens after it', async () => {
    const linking = createFakeLinking();
    linking.setInitialUrl(encodeShareLink({ ...JAM, name: 'Earlier link' }));
    linking.openUrl(LINK);

    await renderApp({ services: { linking } });
    await advanceTime(600);

    expect(getHeading(JAM.name)).toBeOnTheScreen();
  });

  test('a file opens from a cold start', async () => {
    const linking = createFakeLinking();
    const filePicker = createFakeFilePicker();
    linking.setInitialUrl(
      filePicker.addFile({ name: '1042', bytes: encodeText(encodeJamFile(JAM)) })
    );

    await renderApp({ services: { linking, filePicker } });
    await advanceTime(600);

    expect(getHeading(JAM.name)).toBeOnTheScreen();
  });

  test("the development client's launch URL stays on the Grid", async () => {
    const app = await launchWithLink(
      'tonetile://expo-development-client/?url=http%3A%2F%2Flocalhost'
    );

    expect(app.getRouteName()).toBe('Grid');
  });

  test('a second link replaces the preview', async () => {
    const app = await launchWithLink();

    await openUrl(app, encodeShareLink({ ...JAM, name: 'Second' }));
    await pressControl('Load');

    expect(app.getJam().name).toBe('Second');
  });

  test('Paste link finds the link in a sentence', async () => {
    const app = await launchInLibrary();
    app.services.clipboard.setText(`Listen to "${LINK}". I made it today!`);

    await pressControl('Paste link');

    expect(getHeading(JAM.name)).toBeOnTheScreen();
  });

  test('Paste link with an empty clipboard says what to copy', async () => {
    const app = await launchInLibrary();

    await pressControl('Paste link');

    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
    expect(app.getRouteName()).toBe('Library');
  });

  test('a cancelled file picker stays in the Library', async () => {
    const app = await launchInLibrary();

    await pressControl('Open file');

    expect(app.getRouteName()).toBe('Library');
  });

  test('another link can be pasted after an error', async () => {
    const app = await launchWithLink(LINK.slice(0, -10));
    app.services.clipboard.setText(LINK);

    await pressControl('Paste another link');

    expect(getHeading(JAM.name)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('shows the tempo, key and length', async () => {
    await launchWithLink();

    for (const text of ['120 BPM', 'A minor', '0:04', '2 bars']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('Cancel creates nothing and keeps the open jam', async () => {
    const app = await launchWithLink();
    const openJam = app.getJam();

    await pressControl('Cancel');

    expect([app.getRouteName(), app.getJam(), await countJams(app)]).toEqual(['Grid', openJam, 1]);
  });

  test('Play sounds the shared jam under a playhead', async () => {
    const app = await launchWithLink();

    await pressControl('Play preview');

    expect(app.services.audioEngine.voices.map(({ track }) => track)).toEqual(['melody', 'rhythm']);
    expect(screen.getByTestId('preview-playhead')).toBeOnTheScreen();
  });

  test('the picture follows the song to its next section', async () => {
    await launchWithLink();
    await pressControl('Play preview');

    await advanceTime(2000);

    expect(screen.getByText('Section 2 of 2')).toBeOnTheScreen();
  });

  test.each(['Stop preview', 'Cancel', 'Load'])('%s ends the playback', async (buttonName) => {
    const app = await launchWithLink();
    await pressControl('Play preview');

    await pressControl(buttonName);

    expect(app.stores.playbackStore.getState()).toMatchObject({
      isAuditioning: false,
      isPlaying: false,
    });
  });

  test('a jam without notes says so and has nothing to play', async () => {
    await launchWithLink(encodeShareLink(createTestJam()));

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play preview' })).toBeNull();
  });
});

import { act, screen, within } from '@testing-library/react-native';
import { colord } from 'colord';
import { StyleSheet } from 'react-native';
import { loopModeColors, palette } from '../../src/constants/tokens';
import { updateTrack } from '../../src/music/jam';
import { addTestNotes, createTestJam } from '../support/jams';
import { advanceTime, holdControl, pressControl, renderApp } from '../support/renderApp';

const SYNTH = { id: 'synth', name: 'Synth', transport: 'usb' };
const [BANK_C_FIRST, BANK_C_FOURTH, BANK_D_FIRST] = [16, 19, 24];

const createBassJam = () => createTestJam({ notes: [{ track: 'bass', lengthSteps: 16 }] });

const getButton = (name) => screen.getByRole('button', { name });
const getLoopButtonColor = () => StyleSheet.flatten(getButton(/^Loop/).props.style).backgroundColor;

/** Returns the note-ons and note-offs that have reached the device, as [status, pitch]. */
function getDeliveredNotes({ services }) {
  return services.midiPort.sentMessages
    .filter(({ bytes, timestampMs }) => bytes[0] < 0xa0 && timestampMs <= performance.now())
    .map(({ bytes }) => bytes.slice(0, 2));
}

async function renderAppWithSynth(options) {
  const app = await renderApp(options);
  await act(async () => app.services.midiPort.plugDevice(SYNTH));
  return app;
}

async function receiveClockStart({ services }) {
  await act(async () => services.midiPort.receiveBytes(SYNTH.id, [0xfa, 0xf8]));
}

test('acceptance check 5: Bank loop skips empty sections', async () => {
  const jam = [BANK_C_FIRST, BANK_C_FOURTH, BANK_D_FIRST].reduce(
    (song, sectionId, row) => addTestNotes(song, [{ track: 'rhythm', row }], sectionId),
    createTestJam({ bpm: 120, gridLength: 8 })
  );
  const app = await renderApp({ jam });
  const sectionModeColor = getLoopButtonColor();

  await holdControl(/^Loop/);
  await pressControl('Play');
  await advanceTime(1800);

  expect(app.services.audioEngine.voices.map(({ row }) => row)).toEqual([0, 1, 0]);
  expect(getLoopButtonColor()).toBe(loopModeColors.bank);
  expect(colord(getLoopButtonColor()).toHsl().l).toBeGreaterThan(
    colord(sectionModeColor).toHsl().l
  );
});

test('acceptance check 6: Lane MIDI channel', async () => {
  const jam = updateTrack(createBassJam(), 'bass', { midiChannel: 1 });
  const app = await renderAppWithSynth({ jam });

  await holdControl('Solo Bass');
  await pressControl('Channel 5', 'radio');
  const channelText = within(screen.getByRole('radio', { checked: true })).getByText('5');
  expect(channelText).toHaveStyle({ color: palette.midiChannel });
  await pressControl('Close');
  await pressControl('Play');

  expect(getDeliveredNotes(app)).toEqual([[0x94, 36]]);
});

describe('an audio interruption', () => {
  async function renderInterruptedApp() {
    const app = await renderAppWithSynth({ jam: createBassJam() });
    await pressControl('Play');
    await act(async () => app.services.audioEngine.interrupt());
    return app;
  }

  test('shows the transport stopped and sends note-offs', async () => {
    const app = await renderInterruptedApp();

    expect(getButton('Play')).toBeOnTheScreen();
    expect(getDeliveredNotes(app)).toEqual([
      [0x92, 36],
      [0x82, 36],
    ]);
  });

  test('is followed by sound after one tap on Play', async () => {
    const { audioEngine } = (await renderInterruptedApp()).services;

    await pressControl('Play');

    expect(audioEngine.isRunning).toBe(true);
    expect(audioEngine.voices).toHaveLength(2);
  });
});

test('backgrounding stops playback', async () => {
  const app = await renderApp({ jam: createBassJam() });
  await pressControl('Play');

  await app.setAppState('background');
  await app.setAppState('active');

  expect(getButton('Play')).toBeOnTheScreen();
  expect(app.services.keepAwake.activeTags.size).toBe(0);
});

test('playback continues on another screen', async () => {
  const app = await renderApp({ jam: createBassJam() });
  await pressControl('Play');

  await app.navigateTo('About');
  await advanceTime(1500);

  expect(app.services.audioEngine.voices).toHaveLength(2);
});

describe('receiving MIDI clock', () => {
  const renderReceiver = () =>
    renderAppWithSynth({ jam: createBassJam(), preferences: { midiClockReceive: true } });

  test('a lost clock stops the transport and says so', async () => {
    const app = await renderReceiver();
    await receiveClockStart(app);

    await advanceTime(1000);

    expect(getButton('Play')).toBeOnTheScreen();
    expect(screen.getByText('MIDI clock lost')).toBeOnTheScreen();
  });

  test('Start is followed after a return from the background', async () => {
    const app = await renderReceiver();
    await app.setAppState('background');
    await app.setAppState('active');

    await receiveClockStart(app);

    expect(getButton('Stop')).toBeOnTheScreen();
  });
});

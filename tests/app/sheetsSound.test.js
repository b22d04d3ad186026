import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { getSoundNames } from '../../src/constants/sounds';
import { updateTrack } from '../../src/music/jam';
import { createRange } from '../../src/utils/math';
import { createTestJam } from '../support/jams';
import { advanceTime, holdControl, pressControl, renderApp } from '../support/renderApp';
import { dragSlider, getRadio, getUndoDepth } from '../support/sheets';

const MELODY_NAMES = getSoundNames('melody');

async function openSoundStrip(options, laneName = 'Melody lane') {
  const app = await renderApp(options);
  await holdControl(laneName);
  return app;
}

const getMelodySoundIndex = (app) => app.getJam().tracks.melody.soundIndex;

function getPreviewedIndexes({ services }) {
  return services.audioEngine.voices
    .filter((voice) => voice.isPreview)
    .map((voice) => voice.soundIndex);
}

/** Makes one melody sound take `delayMs` to load. */
function delaySoundLoad({ services: { audioEngine } }, delayedIndex, delayMs) {
  const { loadSound } = audioEngine;
  audioEngine.loadSound = async (track, soundIndex) => {
    if (soundIndex === delayedIndex && !audioEngine.isSoundLoaded(track, soundIndex)) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    await loadSound(track, soundIndex);
  };
}

test('opening the strip previews the next sound without switching', async () => {
  const app = await openSoundStrip();

  expect(getPreviewedIndexes(app)).toEqual([1]);
  expect(getMelodySoundIndex(app)).toBe(0);
  expect(getRadio(MELODY_NAMES[1])).toHaveTextContent(/Preview/);
});

test('after the last sound, the opening preview is the first sound', async () => {
  const jam = updateTrack(createTestJam(), 'melody', { soundIndex: 15 });

  const app = await openSoundStrip({ jam });

  expect(getPreviewedIndexes(app)).toEqual([0]);
});

test('tapping a sound previews it and switches to it', async () => {
  const app = await openSoundStrip();

  await pressControl(MELODY_NAMES[5], 'radio');

  expect(getMelodySoundIndex(app)).toBe(5);
  expect(getPreviewedIndexes(app).at(-1)).toBe(5);
  expect(getRadio(MELODY_NAMES[5])).toBeChecked();
  expect(screen.queryByText('Preview')).toBeNull();
});

test('selecting a sound decodes the two beside it', async () => {
  const { audioEngine } = (await openSoundStrip()).services;

  await pressControl(MELODY_NAMES[8], 'radio');

  const loadedIndexes = [6, 7, 8, 9, 10].filter((index) =>
    audioEngine.isSoundLoaded('melody', index)
  );
  expect(loadedIndexes).toEqual([7, 8, 9]);
});

test('the last tap wins over an earlier sound that loads slowly', async () => {
  const app = await openSoundStrip();
  delaySoundLoad(app, 5, 300);

  fireEvent.press(getRadio(MELODY_NAMES[5]));
  await pressControl(MELODY_NAMES[9], 'radio');

  expect(getMelodySoundIndex(app)).toBe(9);
});

test('a sound that fails to load is reported and the track keeps its sound', async () => {
  const app = await openSoundStrip();
  jest.spyOn(app.services.audioEngine, 'loadSound').mockRejectedValue(new Error('decode failed'));

  await pressControl(MELODY_NAMES[5], 'radio');

  expect(getMelodySoundIndex(app)).toBe(0);
  expect(screen.getByText(`Couldn't load ${MELODY_NAMES[5]}`)).toBeOnTheScreen();
});

test('the loop drops no note while a new sound loads', async () => {
  const notes = createRange(16).map((step) => ({ step }));
  const app = await renderApp({ jam: createTestJam({ notes, bpm: 120 }) });
  await pressControl('Play');
  await holdControl('Melody lane');
  delaySoundLoad(app, 5, 400);

  await pressControl(MELODY_NAMES[5], 'radio');
  await advanceTime(500);

  const voices = app.services.audioEngine.voices.filter((voice) => !voice.isPreview);
  const steps = voices.map((voice) => Math.round((voice.startTime - voices[0].startTime) / 0.125));
  expect(steps).toEqual(createRange(voices.length));
  expect([voices[0].soundIndex, voices.at(-1).soundIndex]).toEqual([0, 5]);
});

test('the strip scrolls to a sound that is selected from outside it', async () => {
  const app = await openSoundStrip();
  const { scrollTo } = ScrollView.prototype;
  const [{ x: initialX }] = scrollTo.mock.lastCall;

  act(() =>
    app.stores.editorStore
      .getState()
      .applyEdit((jam) => updateTrack(jam, 'melody', { soundIndex: 10 }))
  );

  expect(scrollTo.mock.lastCall[0].x).toBeGreaterThan(initialX + 1000);
  expect(getRadio(MELODY_NAMES[10])).toBeChecked();
});

test('the rhythm strip offers the drum sets', async () => {
  await openSoundStrip({}, 'Rhythm lane');

  const names = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);

  expect(names).toEqual(getSoundNames('rhythm'));
});

test('a drag of the volume slider sets the volume in one undo step', async () => {
  const app = await openSoundStrip({}, 'Bass lane');

  await dragSlider('Bass volume', [0.7, 0.5, 0.35]);

  expect(app.getJam().tracks.bass.volume).toBe(0.35);
  expect(getUndoDepth(app)).toBe(1);
});

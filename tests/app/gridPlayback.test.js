import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  emitTouches,
  getCellPoint,
  getNotes,
  INCLUDE_HIDDEN,
  tapCell,
  tapPoint,
} from '../support/grid';
import { addTestNotes, createTestJam } from '../support/jams';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

/** At 150 BPM a step lasts 100 ms. */
const BPM = 150;
const STEP_MS = 100;

const KICK = { track: 'rhythm' };
const TWO_SECTION_JAM = addTestNotes(
  createTestJam({ bpm: BPM, loopMode: 'song', notes: [KICK] }),
  [KICK],
  1
);

async function playUntil(app, position) {
  const playback = app.stores.playbackStore.getState();
  if (!playback.isPlaying) {
    await act(playback.play);
  }
  await advanceTime((position - playback.getPosition()) * STEP_MS);
}

/** Returns the playhead's distance from the left edge, in steps of a 16-step view. */
function getPlayheadStep() {
  const [{ translateX }] = getAnimatedStyle(
    screen.getByTestId('playhead', INCLUDE_HIDDEN)
  ).transform;
  return translateX / (2 * getCellPoint('bass', 0, 0).x);
}

test('the playhead stays a quarter across while the pattern scrolls', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });

  await playUntil(app, 10);

  expect(getPlayheadStep()).toBeCloseTo(4, 0);
});

test('the view follows into the next section', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });

  await playUntil(app, 17);

  expect(screen.getByRole('button', { name: 'Sections, A2' })).toBeOnTheScreen();
});

test('a tap while scrolling edits the cell under the finger, in the section that scrolls in', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });
  await playUntil(app, 12);

  tapPoint(getCellPoint('bass', 11, 2));

  expect(getNotes(app, 1)).toContainEqual(expect.objectContaining({ track: 'bass', step: 3 }));
});

test('a double-tap while scrolling hits the same note twice', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });
  await playUntil(app, 6);

  tapPoint(getCellPoint('bass', 8, 2));
  await advanceTime(250);
  tapPoint(getCellPoint('bass', 8, 2));

  expect(getNotes(app)[0]).toMatchObject({ track: 'bass', step: 10, accent: true });
});

test('after a tap the view stays on that section', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });
  await playUntil(app, 6);

  await tapCell('bass', 8, 2);
  await playUntil(app, 20);

  expect(screen.getByRole('button', { name: 'Sections, A1' })).toBeOnTheScreen();
});

test('a touch stops the slide of a view that is settling', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });
  await playUntil(app, 12);
  tapPoint(getCellPoint('chords', 2, 0));
  await advanceTime(340);
  const getLeftEdge = () =>
    getAnimatedStyle(screen.getAllByTestId('bass-page', INCLUDE_HIDDEN)[0]).transform;

  emitTouches('down', getCellPoint('bass', 2, 0));
  await advanceTime(40);
  const heldEdge = getLeftEdge();
  await advanceTime(300);

  expect(getLeftEdge()).toEqual(heldEdge);
});

test('a selected section does not start to scroll under a finger', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });
  await playUntil(app, 10);
  act(() => app.stores.playbackStore.getState().selectSection(1));

  emitTouches('down', getCellPoint('bass', 2, 0));
  await playUntil(app, 18);

  expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
});

test('a settled view stays on its section after a visit to another screen', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });
  await playUntil(app, 4);
  await tapCell('bass', 8, 2);

  await app.navigateTo('Settings');
  await pressControl('Back');
  await playUntil(app, 26);

  expect(screen.getByRole('button', { name: 'Sections, A1' })).toBeOnTheScreen();
});

test('the playhead sweeps a settled view', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });
  await playUntil(app, 1);

  await tapCell('bass', 8, 2);
  await playUntil(app, 12);

  expect(getPlayheadStep()).toBeCloseTo(12, 0);
});

test('Follow returns the view to the playing section', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });
  await playUntil(app, 6);
  await tapCell('bass', 8, 2);
  await playUntil(app, 18);

  await pressControl('Follow');

  expect(screen.getByRole('button', { name: 'Sections, A2' })).toBeOnTheScreen();
});

test('a view that is held when playback stops settles on release', async () => {
  const app = await renderApp({ jam: TWO_SECTION_JAM });
  await playUntil(app, 10);
  emitTouches('down', getCellPoint('bass', 0, 0));
  act(app.stores.playbackStore.getState().stop);
  emitTouches('cancel', getCellPoint('bass', 0, 0));
  await advanceTime(700);

  await tapCell('bass', 0, 0);

  expect(getNotes(app)[0]).toMatchObject({ track: 'bass', step: 0 });
});

test('with "Scroll while playing" off, the view turns pages', async () => {
  const jam = createTestJam({ bpm: BPM, gridLength: 32, notes: [KICK] });
  const app = await renderApp({ jam, preferences: { scrollWhilePlaying: false } });

  await playUntil(app, 26);

  expect(getPlayheadStep()).toBeCloseTo(10, 0);
});

test('the output delay moves the playhead later by the same time', async () => {
  const preferences = { scrollWhilePlaying: false, outputDelayMs: 2 * STEP_MS };
  const app = await renderApp({ jam: TWO_SECTION_JAM, preferences });
  await playUntil(app, 8);
  const { voices, getCurrentTime } = app.services.audioEngine;

  const audioStep = ((getCurrentTime() - voices[0].startTime) * 1000) / STEP_MS;

  expect(audioStep - getPlayheadStep()).toBeCloseTo(2, 0);
});

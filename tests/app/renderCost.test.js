import { act, screen } from '@testing-library/react-native';
import { generateJam } from '../../bench/generateJams';
import * as notePaths from '../../src/components/grid/drawing/createNotePaths';
import { HINTS } from '../../src/components/grid/model/hints';
import { getCellPoint, tapPoint } from '../support/grid';
import { advanceTime, renderApp, WINDOW_SIZES } from '../support/renderApp';

const preferences = { completedHints: HINTS.map((hint) => hint.id) };

/** At 150 BPM a step lasts 100 ms. */
const STEP_MS = 100;
const createFullJam = () => {
  const jam = generateJam('fullest', 1);
  return { ...jam, bpm: 150, sections: jam.sections.slice(0, 2) };
};

const countNativeViews = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').length;

/** Advances one step at a time, since `act` merges the commits inside it. */
async function playSteps(stepCount) {
  for (let step = 0; step < stepCount; step += 1) {
    await advanceTime(STEP_MS);
  }
}

async function renderPlaying(jam, size) {
  const app = await renderApp({ jam, preferences, size });
  await act(app.stores.playbackStore.getState().play);
  await advanceTime(18 * STEP_MS);
  return app;
}

test.each(Object.keys(WINDOW_SIZES))(
  'a blank Grid mounts under 300 views on a %s',
  async (sizeName) => {
    await renderApp({ size: WINDOW_SIZES[sizeName] });

    expect(countNativeViews()).toBeLessThan(300);
  }
);

test.each(['phone', 'tablet'])(
  'a full section that scrolls mounts under 1,000 views on a %s',
  async (sizeName) => {
    await renderPlaying(createFullJam(), WINDOW_SIZES[sizeName]);

    expect(countNativeViews()).toBeLessThan(1000);
  }
);

test('scrolling commits once a bar', async () => {
  const app = await renderPlaying({ ...generateJam('large', 1), bpm: 150 });
  const commitCount = app.getCommitCount();

  await playSteps(32);

  expect(app.getCommitCount() - commitCount).toBe(2);
});

test('a tap during playback is one commit', async () => {
  const app = await renderPlaying({ ...generateJam('large', 1), bpm: 150 });
  const commitCount = app.getCommitCount();

  tapPoint(getCellPoint('bass', 8, 2));

  expect(app.getCommitCount() - commitCount).toBe(1);
});

test('a tap redraws one page of one lane', async () => {
  await renderApp({ jam: createFullJam(), preferences });
  const drawing = jest.spyOn(notePaths, 'createNotePaths');

  tapPoint(getCellPoint('bass', 8, 2));

  expect(drawing.mock.calls.map(([, notes]) => notes[0].track)).toEqual(['bass']);
});

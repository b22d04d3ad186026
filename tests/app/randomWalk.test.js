// WALK_SEED picks the first walk, WALK_COUNT the number of walks and WALK_LENGTH their actions.
import { act, screen } from '@testing-library/react-native';
import { createRandom } from '../../bench/generateJams';
import { createFakeBilling } from '../../dev/billing.fake';
import { RETRY_DELAY_MS, SAVE_DELAY_MS } from '../../src/services/storage/createSaveQueue';
import { createRange } from '../../src/utils/math';
import { getHeldNotes } from '../node/playback/support/midiLog';
import { advanceTime, layOutBoard, renderApp } from '../support/renderApp';
import { WALK_ACTIONS, WALK_DEVICE } from '../support/walkActions';

const FIRST_SEED = Number(process.env.WALK_SEED ?? 1);
const WALK_COUNT = Number(process.env.WALK_COUNT ?? 2);
const WALK_LENGTH = Number(process.env.WALK_LENGTH ?? 100);
const TIMEOUT_MS_PER_ACTION = 3000;

const WEIGHTED_ACTIONS = WALK_ACTIONS.flatMap((action) => Array(action[1]).fill(action));

async function launchApp(services) {
  const app = await renderApp({ services });
  await act(async () => app.services.midiPort.plugDevice(WALK_DEVICE));
  return app;
}

async function startWalk(seed) {
  const getRandom = createRandom(seed);
  const walk = {
    app: await launchApp({ billing: createFakeBilling() }),
    getRandom,
    pickItem: (items) => items[Math.floor(getRandom() * items.length)],

    /** Stops and repairs everything, then checks that no note hangs and that no edit is lost. */
    async restartApp() {
      const { stores, services, getJam, unmount } = walk.app;
      const { fileStore, billing, midiPort } = services;
      act(stores.playbackStore.getState().stop);
      fileStore.setWriteLimit(Infinity);
      await advanceTime(RETRY_DELAY_MS + SAVE_DELAY_MS);
      expect(getHeldNotes(midiPort)).toEqual([]);

      // Nothing is written while unmounting, as when the system kills the app.
      const openJam = getJam();
      fileStore.setWriteLimit(0);
      unmount();
      await advanceTime(0);
      fileStore.setWriteLimit(Infinity);
      walk.app = await launchApp({ fileStore, billing });
      expect(walk.app.getJam()).toEqual(openJam ?? expect.anything());
    },
  };
  return walk;
}

test.each(createRange(WALK_COUNT).map((index) => FIRST_SEED + index))(
  'random walk %i ends with no crash, warning, lost edit or hanging note',
  async (seed) => {
    const walk = await startWalk(seed);

    for (let index = 0; index < WALK_LENGTH; index += 1) {
      const [name, , performAction] = walk.pickItem(WEIGHTED_ACTIONS);
      await performAction(walk);
      await advanceTime(walk.pickItem([20, 150, 450]));
      layOutBoard();
      const hasCrashed = screen.queryByText('Something went wrong') !== null;
      expect({ index, name, hasCrashed }).toEqual({ index, name, hasCrashed: false });
    }

    await walk.restartApp();
  },
  WALK_LENGTH * TIMEOUT_MS_PER_ACTION
);

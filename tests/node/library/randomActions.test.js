import * as fc from 'fast-check';
import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { getNoteSteps, launchLibrary } from '../../support/libraryStores';

const IO_DURATION_MS = 40;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Makes every operation take time, so that actions land in the middle of reads and writes. */
function createSlowFileStore(fileStore) {
  const delayOperation =
    (operation) =>
    async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, IO_DURATION_MS));
      return operation(...parameters);
    };
  return {
    readFile: delayOperation(fileStore.readFile),
    writeFile: delayOperation(fileStore.writeFile),
    listFiles: delayOperation(fileStore.listFiles),
    deleteFile: delayOperation(fileStore.deleteFile),
  };
}

async function waitUntilSettled(promise) {
  let isSettled = false;
  const result = Promise.resolve(promise).finally(() => (isSettled = true));
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(IO_DURATION_MS);
  }
  return result;
}

const describeJam = (jam) => ({ name: jam.name, steps: getNoteSteps(jam) });

/** Each action updates `expectedJams`, the Map of what the user must find after a restart. */
const ACTIONS = {
  edit({ app, expectedJams, number }) {
    if (app.getJam()) {
      const expectedJam = expectedJams.get(app.getJam().id);
      const step = number % 16;
      app.addNote({ step });
      expectedJam.steps = [...new Set([...expectedJam.steps, step])].sort((a, b) => a - b);
    }
  },
  open: ({ app, jamId }) => jamId && app.library.openJam(jamId),
  async create({ app, expectedJams }) {
    await app.library.createNewJam();
    expectedJams.set(app.getJam().id, { name: app.getJam().name, steps: [] });
  },
  async duplicate({ app, expectedJams, jamId }) {
    if (jamId) {
      const { id, name } = await app.library.duplicateJam(jamId);
      expectedJams.set(id, { ...expectedJams.get(jamId), name });
    }
  },
  async rename({ app, expectedJams, jamId, number }) {
    if (jamId) {
      await app.library.renameJam(jamId, `Name ${number}`);
      expectedJams.get(jamId).name = `Name ${number}`;
    }
  },
  async delete({ app, expectedJams, jamId }) {
    if (jamId) {
      await app.library.deleteJam(jamId);
      expectedJams.delete(jamId);
    }
  },
  wait: ({ number }) => new Promise((resolve) => setTimeout(resolve, number * 10)),
  failWrites: ({ fileStore, number }) => fileStore.setWriteLimit(number),
  restoreWrites: ({ fileStore }) => fileStore.setWriteLimit(Infinity),
};

const actionArbitrary = fc.tuple(fc.constantFrom('edit', ...Object.keys(ACTIONS)), fc.nat(99));

test('no sequence of actions and write failures loses an edit or revives a deleted jam', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 30, size: 'max' }), async (actions) => {
      const fileStore = createFakeFileStore();
      const app = await waitUntilSettled(launchLibrary(createSlowFileStore(fileStore)));
      const expectedJams = new Map([[app.getJam().id, describeJam(app.getJam())]]);

      for (const [name, number] of actions) {
        const jamId = [...expectedJams.keys()][number % expectedJams.size];
        await waitUntilSettled(ACTIONS[name]({ app, fileStore, expectedJams, jamId, number }));
      }
      await waitUntilSettled(ACTIONS.create({ app, expectedJams }));
      fileStore.setWriteLimit(Infinity);
      await jest.advanceTimersByTimeAsync(20000);
      app.killApp();

      const nextApp = await launchLibrary(fileStore);
      const expectedNames = [...expectedJams.values()].map(({ name }) => name);
      expect((await nextApp.listNames()).sort()).toEqual(expectedNames.sort());
      for (const [jamId, expectedJam] of expectedJams) {
        expect(describeJam(await nextApp.library.loadJam(jamId))).toEqual(expectedJam);
      }
      nextApp.killApp();
    })
  );
});

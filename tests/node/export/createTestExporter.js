import { createFakeAudioEngine } from '../../../dev/audioEngine.fake';
import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { createFakeKeepAwake } from '../../../dev/keepAwake.fake';
import { createFakeShareSheet } from '../../../dev/shareSheet.fake';
import { createClock } from '../../../src/services/createClock';
import { createExportStore } from '../../../src/services/export/createExportStore';
import { createTestJam } from '../../support/jams';

export function createRequest(fields = {}) {
  const jam = createTestJam({ bpm: 120, notes: [{}] });
  return { format: 'mix', jam, sectionIds: [0], barCount: 4, isSeamless: false, ...fields };
}

/** Returns an export store over fake services. `overrides` replaces some of them. */
export function createTestExporter({ isPro = true, ...overrides } = {}) {
  const services = {
    audioEngine: createFakeAudioEngine(),
    clock: createClock(),
    fileStore: createFakeFileStore(),
    keepAwake: createFakeKeepAwake(),
    proStore: { getState: () => ({ isPro }) },
    shareSheet: createFakeShareSheet(),
    ...overrides,
  };
  const store = createExportStore(services);
  return {
    ...services,
    store,
    getState: store.getState,
    exportJam: (fields) => store.getState().exportJam(createRequest(fields)),
    readSharedFile: () => services.fileStore.readBytes(services.shareSheet.sharedItems.at(-1).path),
  };
}

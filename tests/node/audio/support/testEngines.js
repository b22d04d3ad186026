import * as webAudioApi from 'node-web-audio-api';
import { SAMPLE_BANKS } from '../../../../assets/sounds/sampleBanks';
import { createAudioEngine } from '../../../../src/services/audio/createAudioEngine';
import { decodeAsset } from '../../../support/shippedSounds';
import { synthesizeAsset, TEST_BANKS } from './testSounds';

/** An audio session that records its state. `interrupt()` simulates a phone call. */
export function createTestSession() {
  const session = {
    isActive: false,
    activate: async () => Object.assign(session, { isActive: true }),
    deactivate: async () => Object.assign(session, { isActive: false }),
    subscribeToInterruptions: (listener) => Object.assign(session, { interrupt: listener }),
  };
  return session;
}

/** Returns the engine on node-web-audio-api with the test waveforms, unless `overrides` differ. */
export function createTestEngine(overrides) {
  return createAudioEngine({
    audioApi: webAudioApi,
    audioSession: createTestSession(),
    decodeAsset: async (asset) => synthesizeAsset(webAudioApi, asset),
    sampleBanks: TEST_BANKS,
    ...overrides,
  });
}

export function createShippedSoundsEngine() {
  return createTestEngine({ decodeAsset, sampleBanks: SAMPLE_BANKS });
}

async function collectFiles(render, jam, { barCount = 1, ...options }) {
  const files = [];
  function onSlice({ track, channels, startFrame, totalFrameCount }) {
    if (startFrame === 0) {
      const [left, right] = channels.map(() => new Float32Array(totalFrameCount));
      files.push({ track, left, right });
    }
    files.at(-1).left.set(channels[0], startFrame);
    files.at(-1).right.set(channels[1], startFrame);
  }
  await render(barCount, { jam, sectionIds: [0], isSeamless: false, onSlice, ...options });
  return files;
}

/** Resolves to the { left, right } samples of the mix of section A1. */
export async function renderMix(jam, { engine = createTestEngine(), ...options } = {}) {
  const [mix] = await collectFiles(engine.renderMix, jam, options);
  return mix;
}

/** Resolves to one { track, left, right } for each stem of section A1. */
export function renderStems(jam, { engine = createTestEngine(), ...options } = {}) {
  return collectFiles(engine.renderStems, jam, options);
}

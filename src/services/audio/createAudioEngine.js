import { TRACKS } from '../../constants/music';
import { getAudibleTracks } from '../../music/jam';
import { createEmitter } from '../../utils/createEmitter';
import { createSampleCache } from './createSampleCache';
import { getMixSettings } from './graph/mixSettings';
import { createLiveOutput } from './live/createLiveOutput';
import { renderFiles } from './offline/renderFiles';

/**
 * The AudioEngine; docs/audio.md describes its methods.
 *
 * `audioApi` holds the Web Audio constructors, `decodeAsset(asset)` resolves to an AudioBuffer at
 * SAMPLE_RATE, and `audioSession` is { activate(), deactivate(), subscribeToInterruptions() }.
 * `copiesBuffers` says that `audioApi` copies a buffer for each source, as the native engine does.
 */
export function createAudioEngine({
  audioApi,
  audioSession,
  copiesBuffers = false,
  decodeAsset,
  sampleBanks,
}) {
  const backend = { audioApi, copiesBuffers };
  const sampleCache = createSampleCache({ sampleBanks, decodeAsset });
  const { setMixSettings, ...liveOutput } = createLiveOutput({
    audioApi,
    audioSession,
    sampleCache,
  });
  const interruptionEmitter = createEmitter();

  audioSession.subscribeToInterruptions(() => {
    interruptionEmitter.emit();
    return liveOutput.suspend();
  });

  return {
    ...liveOutput,
    loadSounds: sampleCache.loadSounds,
    isSoundLoaded: (track, soundIndex) => sampleCache.getSound(track, soundIndex) !== null,
    applyMix: (jam, { bpm } = {}) => setMixSettings(getMixSettings(jam, { bpm })),

    async loadSound(track, soundIndex) {
      await sampleCache.loadSound(track, soundIndex);
    },

    subscribeToInterruptions: interruptionEmitter.subscribe,

    renderMix(barCount, options) {
      const files = [{ track: null, tracks: getAudibleTracks(options.jam) }];
      return renderFiles({ backend, sampleCache }, { ...options, barCount, files });
    },

    renderStems(barCount, options) {
      const files = TRACKS.map((track) => ({ track, tracks: [track] }));
      return renderFiles({ backend, sampleCache }, { ...options, barCount, files });
    },
  };
}

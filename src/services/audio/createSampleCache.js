import { TRACKS } from '../../constants/music';
import { getFrameCount } from './audioFormat';

/** Holds a jam's four sounds, another jam's four, and the neighbors in the sound strip. */
export const MAX_CACHED_SOUND_COUNT = 12;

const getSoundKey = (track, soundIndex) => `${track}:${soundIndex}`;

function getLoop({ loopStartSeconds, loopEndSeconds }) {
  if (loopEndSeconds === null) {
    return null;
  }
  return { startFrame: getFrameCount(loopStartSeconds), endFrame: getFrameCount(loopEndSeconds) };
}

/**
 * Decodes sounds on demand and evicts the least recently used, except those of the latest jam.
 * A sound is { releaseSeconds, samples: [{ buffer, rootPitch, loop }] }.
 */
export function createSampleCache({ sampleBanks, decodeAsset }) {
  // A Map iterates in insertion order, so the first entry is the least recently used.
  const entries = new Map();
  let pinnedKeys = [];

  async function decodeSample(sample) {
    const buffer = await decodeAsset(sample.asset);
    return { buffer, rootPitch: sample.rootPitch, loop: getLoop(sample) };
  }

  function createEntry(track, soundIndex) {
    const bank = sampleBanks[track]?.[soundIndex];
    if (!bank) {
      throw new RangeError(`No sample bank for track ${track} and soundIndex ${soundIndex}`);
    }
    const entry = { sound: null };
    entry.promise = Promise.all(bank.samples.map(decodeSample)).then(
      (samples) => {
        entry.sound = { releaseSeconds: bank.releaseSeconds, samples };
        return entry.sound;
      },
      (error) => {
        // Without its entry, the next request decodes the sound again.
        entries.delete(getSoundKey(track, soundIndex));
        throw error;
      }
    );
    return entry;
  }

  function markUsed(key, entry) {
    entries.delete(key);
    entries.set(key, entry);
  }

  async function loadSound(track, soundIndex) {
    const key = getSoundKey(track, soundIndex);
    const entry = entries.get(key) ?? createEntry(track, soundIndex);
    markUsed(key, entry);
    if (entries.size > MAX_CACHED_SOUND_COUNT) {
      entries.delete([...entries.keys()].find((otherKey) => !pinnedKeys.includes(otherKey)));
    }
    return entry.promise;
  }

  return {
    loadSound,

    async loadSounds(jam) {
      pinnedKeys = TRACKS.map((track) => getSoundKey(track, jam.tracks[track].soundIndex));
      await Promise.all(TRACKS.map((track) => loadSound(track, jam.tracks[track].soundIndex)));
    },

    /** Returns the decoded sound, or null if it is not loaded. */
    getSound(track, soundIndex) {
      const key = getSoundKey(track, soundIndex);
      const entry = entries.get(key);
      if (!entry) {
        return null;
      }
      markUsed(key, entry);
      return entry.sound;
    },
  };
}

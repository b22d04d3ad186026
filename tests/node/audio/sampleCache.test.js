import { SAMPLE_BANKS } from '../../../assets/sounds/sampleBanks';
import { TRACKS } from '../../../src/constants/music';
import { MAX_CACHED_SOUND_COUNT } from '../../../src/services/audio/createSampleCache';
import { createRange } from '../../../src/utils/math';
import { createTestJam } from '../../support/jams';
import { createTestEngine } from './support/testEngines';

function createCacheEngine() {
  const decodeAsset = jest.fn(async () => ({}));
  return { decodeAsset, engine: createTestEngine({ decodeAsset, sampleBanks: SAMPLE_BANKS }) };
}

const getAssets = (track, soundIndex) =>
  SAMPLE_BANKS[track][soundIndex].samples.map((sample) => sample.asset);

async function auditionEverySound(engine, track) {
  for (const soundIndex of createRange(16)) {
    await engine.loadSound(track, soundIndex);
  }
}

test('loading a jam decodes only its four sounds', async () => {
  const { engine, decodeAsset } = createCacheEngine();

  await engine.loadSounds(createTestJam());

  expect(decodeAsset.mock.calls.flat()).toEqual(TRACKS.flatMap((track) => getAssets(track, 0)));
});

test('concurrent requests for a sound decode it once', async () => {
  const { engine, decodeAsset } = createCacheEngine();

  await Promise.all([engine.loadSound('bass', 3), engine.loadSound('bass', 3)]);

  expect(decodeAsset.mock.calls.flat()).toEqual(getAssets('bass', 3));
});

test('the cache keeps only the most recently used sounds', async () => {
  const { engine } = createCacheEngine();

  await auditionEverySound(engine, 'melody');

  const loadedIndexes = createRange(16).filter((index) => engine.isSoundLoaded('melody', index));
  expect(loadedIndexes).toEqual(createRange(16).slice(-MAX_CACHED_SOUND_COUNT));
});

test('auditioning never evicts the sounds of the jam', async () => {
  const { engine } = createCacheEngine();
  await engine.loadSounds(createTestJam());

  await auditionEverySound(engine, 'melody');

  expect(TRACKS.filter((track) => engine.isSoundLoaded(track, 0))).toEqual(TRACKS);
});

test('a sound that failed to decode loads on the next request', async () => {
  const { engine, decodeAsset } = createCacheEngine();
  decodeAsset.mockRejectedValueOnce(new Error('Cannot decode'));
  await expect(engine.loadSound('bass', 0)).rejects.toThrow('Cannot decode');

  await engine.loadSound('bass', 0);

  expect(engine.isSoundLoaded('bass', 0)).toBe(true);
});

test('an unknown sound is rejected with its track and index', async () => {
  const { engine } = createCacheEngine();

  await expect(engine.loadSound('rhythm', 99)).rejects.toThrow('track rhythm and soundIndex 99');
});

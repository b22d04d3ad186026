import { measureLoudness } from '../../../scripts/sounds/loudness';
import { ROW_COUNTS } from '../../../src/constants/music';
import { createRange } from '../../../src/utils/math';
import {
  findSimilarPairs,
  getBandShare,
  getPowerSpectrum,
  getSpread,
  getTimbre,
} from '../../support/soundAnalysis';
import { getSounds, playSample } from '../../support/shippedSounds';

const KICK_ROW = 0;
const MAX_LOUDNESS_SPREAD_DECIBELS = 2;
const PHONE_SPEAKER_CUTOFF_HZ = 300;
const MIN_PHONE_SPEAKER_SHARE_DECIBELS = -18;

/** Returns the { name, signal } of one row in every drum set. */
function playRow(row) {
  return Promise.all(
    getSounds('rhythm').map(async ({ name, samples }) => ({
      name,
      signal: await playSample(samples[row], { seconds: 1 }),
    }))
  );
}

describe.each(createRange(ROW_COUNTS.rhythm))('row %i', (row) => {
  test('is within 2 dB in loudness across the drum sets', async () => {
    const hits = await playRow(row);

    const loudnesses = hits.map(({ signal }) => measureLoudness(signal));

    expect(getSpread(loudnesses)).toBeLessThanOrEqual(MAX_LOUDNESS_SPREAD_DECIBELS);
  });

  test('differs in spectrum or envelope between the drum sets', async () => {
    const hits = await playRow(row);

    const timbres = hits.map(({ name, signal }) => ({ name, ...getTimbre(signal) }));

    expect(findSimilarPairs(timbres)).toEqual([]);
  });
});

test('every kick is audible on a phone speaker', async () => {
  const kicks = await playRow(KICK_ROW);

  const shares = kicks.map(({ name, signal }) => ({
    name,
    share: getBandShare(getPowerSpectrum(signal), PHONE_SPEAKER_CUTOFF_HZ, Infinity),
  }));

  expect(shares.filter(({ share }) => share < MIN_PHONE_SPEAKER_SHARE_DECIBELS)).toEqual([]);
});

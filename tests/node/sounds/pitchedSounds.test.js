import { measureLoudness } from '../../../scripts/sounds/loudness';
import {
  findSimilarPairs,
  getBandShare,
  getFrequency,
  getPowerSpectrum,
  getSpread,
  getTimbre,
  measureTuningError,
  sliceSeconds,
} from '../../support/soundAnalysis';
import {
  getNearestSample,
  getPlayablePitches,
  getSounds,
  PITCHED_TRACKS,
  playNote,
} from '../../support/shippedSounds';

/** Long enough for one pass through any loop. */
const HELD_NOTE_SECONDS = 2.5;

const MAX_TUNING_ERROR_CENTS = 5;
const MAX_LOUDNESS_SPREAD_DECIBELS = 2;
const MIN_FUNDAMENTAL_SHARE_DECIBELS = -20;
const MAX_SUBHARMONIC_SHARE_DECIBELS = -15;
const PHONE_SPEAKER_CUTOFF_HZ = 300;
const MIN_PHONE_SPEAKER_SHARE_DECIBELS = -14;

/** Returns the lowest and highest pitch that each sample plays, where it is transposed most. */
function getTestPitches(track) {
  const [sound] = getSounds(track);
  const playablePitches = getPlayablePitches(track);
  return sound.samples.flatMap((sample) => {
    const pitches = playablePitches.filter((pitch) => getNearestSample(sound, pitch) === sample);
    return [pitches[0], pitches.at(-1)];
  });
}

async function measureNote(sound, pitch) {
  const heldNote = await playNote(sound, pitch, HELD_NOTE_SECONDS);
  const signal = sliceSeconds(heldNote, 0, 1);
  const spectrum = getPowerSpectrum(signal, { hasHannWindow: true });
  const hz = getFrequency(pitch);
  return {
    name: sound.name,
    pitch,
    tuningError: measureTuningError(spectrum, hz),
    fundamentalShare: getBandShare(spectrum, 0.8 * hz, 1.2 * hz),
    subharmonicShare: getBandShare(spectrum, 0, 0.8 * hz),
    phoneSpeakerShare: getBandShare(getPowerSpectrum(signal), PHONE_SPEAKER_CUTOFF_HZ, Infinity),
    loudness: measureLoudness(heldNote),
  };
}

const notesByTrack = {};

beforeAll(async () => {
  for (const track of PITCHED_TRACKS) {
    const pitches = getTestPitches(track);
    notesByTrack[track] = await Promise.all(
      getSounds(track).flatMap((sound) => pitches.map((pitch) => measureNote(sound, pitch)))
    );
  }
});

describe.each(PITCHED_TRACKS)('the %s sounds', (track) => {
  test('are within 5 cents of the note over the whole range', () => {
    const detunedNotes = notesByTrack[track].filter(
      ({ tuningError }) => !(Math.abs(tuningError) <= MAX_TUNING_ERROR_CENTS)
    );

    expect(detunedNotes).toEqual([]);
  });

  test('have their lowest partial on the note, not an octave away', () => {
    const shiftedNotes = notesByTrack[track].filter(
      ({ fundamentalShare, subharmonicShare }) =>
        fundamentalShare < MIN_FUNDAMENTAL_SHARE_DECIBELS ||
        subharmonicShare > MAX_SUBHARMONIC_SHARE_DECIBELS
    );

    expect(shiftedNotes).toEqual([]);
  });

  test('are within 2 dB of each other in loudness over the whole range', () => {
    const loudnesses = notesByTrack[track].map(({ loudness }) => loudness);

    expect(getSpread(loudnesses)).toBeLessThanOrEqual(MAX_LOUDNESS_SPREAD_DECIBELS);
  });

  test('differ from each other in spectrum or envelope', async () => {
    const timbres = await Promise.all(
      getSounds(track).map(async (sound) => ({
        name: sound.name,
        ...getTimbre(await playNote(sound, sound.samples[1].rootPitch, 1)),
      }))
    );

    expect(findSimilarPairs(timbres)).toEqual([]);
  });
});

test('every bass is audible on a phone speaker, down to its lowest note', () => {
  const inaudibleNotes = notesByTrack.bass.filter(
    ({ phoneSpeakerShare }) => phoneSpeakerShare < MIN_PHONE_SPEAKER_SHARE_DECIBELS
  );

  expect(inaudibleNotes).toEqual([]);
});

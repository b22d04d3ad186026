import { readFileSync } from 'node:fs';
import { OfflineAudioContext } from 'node-web-audio-api';
import { SAMPLE_BANKS } from '../../assets/sounds/sampleBanks';
import { getFrameCount, SAMPLE_RATE } from '../../scripts/sounds/blocks/signals';
import {
  DEGREE_COUNT,
  INTERVAL_MODES,
  ROW_COUNTS,
  SCALES,
  SEMITONES_PER_OCTAVE,
} from '../../src/constants/music';
import { getSoundNames } from '../../src/constants/sounds';
import { getNotePitches } from '../../src/music/noteEvents';
import { createRange } from '../../src/utils/math';

export const PITCHED_TRACKS = ['melody', 'chords', 'bass'];

/** Returns { track, soundIndex, name, releaseSeconds, samples } for each sound of `track`. */
export function getSounds(track) {
  return getSoundNames(track).map((name, soundIndex) => ({
    track,
    soundIndex,
    name,
    ...SAMPLE_BANKS[track][soundIndex],
  }));
}

export function isSustaining({ samples }) {
  return samples[0].loopStartSeconds !== null;
}

/** Returns every pitch that `track` can play in any key, scale and interval mode, ascending. */
export function getPlayablePitches(track) {
  const keys = createRange(SEMITONES_PER_OCTAVE).flatMap((keyRoot) =>
    SCALES.flatMap((scale) =>
      INTERVAL_MODES.map((intervalMode) => ({ keyRoot, scale, intervalMode }))
    )
  );
  const notes = createRange(ROW_COUNTS[track]).flatMap((row) =>
    createRange(DEGREE_COUNT).map((chordVariant) => ({ track, row, chordVariant }))
  );
  const pitches = keys.flatMap((key) => notes.flatMap((note) => getNotePitches(key, note)));
  return [...new Set(pitches)].sort((first, second) => first - second);
}

export function getNearestSample({ samples }, pitch) {
  const getDistance = ({ rootPitch }) => Math.abs(rootPitch - pitch);
  return [...samples].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

const decodingContext = new OfflineAudioContext(1, 1, SAMPLE_RATE);

export function decodeAsset(asset) {
  return decodingContext.decodeAudioData(Uint8Array.from(readFileSync(asset)).buffer);
}

/** Copies the frames, because a buffer's own array is freed with the buffer. */
function copyFrames(buffer) {
  const frames = new Float32Array(buffer.length);
  buffer.copyFromChannel(frames, 0);
  return frames;
}

export async function decodeSample(sample) {
  return copyFrames(await decodeAsset(sample.asset));
}

/** Returns `seconds` of `sample`, looped if it has a loop, and transposed by `semitones`. */
export async function playSample(sample, { seconds, semitones = 0 }) {
  const context = new OfflineAudioContext(1, getFrameCount(seconds), SAMPLE_RATE);
  const source = context.createBufferSource();
  source.buffer = await decodeAsset(sample.asset);
  source.detune.value = 100 * semitones;
  if (sample.loopStartSeconds !== null) {
    source.loop = true;
    source.loopStart = sample.loopStartSeconds;
    source.loopEnd = sample.loopEndSeconds;
  }
  source.connect(context.destination);
  source.start();
  return copyFrames(await context.startRendering());
}

/** Returns `seconds` of `sound` at `pitch`. */
export function playNote(sound, pitch, seconds) {
  const sample = getNearestSample(sound, pitch);
  return playSample(sample, { seconds, semitones: pitch - sample.rootPitch });
}

import { STEPS_PER_BAR, TRACKS } from '../src/constants/music';
import { getStepSeconds } from '../src/music/timing';
import { createEmitter } from '../src/utils/createEmitter';

/** A low rate keeps exported test files small. */
const SAMPLE_RATE = 8000;
const SLICE_FRAME_COUNT = SAMPLE_RATE * 2;
const TAIL_SECONDS = 1;

const getSoundKey = (track, soundIndex) => `${track}:${soundIndex}`;

async function renderSilence(tracks, barCount, { jam, isSeamless, signal, onSlice }) {
  const tailSeconds = isSeamless ? 0 : TAIL_SECONDS;
  const seconds = barCount * STEPS_PER_BAR * getStepSeconds(jam.bpm) + tailSeconds;
  const totalFrameCount = Math.round(seconds * SAMPLE_RATE);
  for (const track of tracks) {
    for (let startFrame = 0; startFrame < totalFrameCount; startFrame += SLICE_FRAME_COUNT) {
      if (signal?.aborted) {
        throw new Error('The render was aborted');
      }
      const frameCount = Math.min(SLICE_FRAME_COUNT, totalFrameCount - startFrame);
      const channels = [new Float32Array(frameCount), new Float32Array(frameCount)];
      await onSlice({ track, channels, startFrame, totalFrameCount, sampleRate: SAMPLE_RATE });
    }
  }
}

/**
 * An AudioEngine that records calls and renders silence. Its clock follows performance.now().
 *
 * `voices` holds the arguments of each playSample call that sounds. Cancelling a note before it
 * starts removes it; cancelling it later shortens its `endTime`. `mixes` holds each applied mix.
 */
export function createFakeAudioEngine() {
  const voices = [];
  const mixes = [];
  const loadedSoundKeys = new Set();
  const interruptionEmitter = createEmitter();
  const originMs = performance.now();

  const getCurrentTime = () => (performance.now() - originMs) / 1000;

  function cancelVoice(voice) {
    const time = getCurrentTime();
    if (voice.startTime <= time) {
      voice.endTime = Math.min(voice.endTime ?? Infinity, time);
    } else if (voices.includes(voice)) {
      voices.splice(voices.indexOf(voice), 1);
    }
  }

  const engine = {
    voices,
    mixes,
    isRunning: false,
    getCurrentTime,

    async start() {
      engine.isRunning = true;
    },

    async suspend() {
      engine.stopAllVoices();
      engine.isRunning = false;
    },

    async loadSound(track, soundIndex) {
      loadedSoundKeys.add(getSoundKey(track, soundIndex));
    },

    async loadSounds(jam) {
      await Promise.all(
        TRACKS.map((track) => engine.loadSound(track, jam.tracks[track].soundIndex))
      );
    },

    isSoundLoaded: (track, soundIndex) => loadedSoundKeys.has(getSoundKey(track, soundIndex)),

    applyMix(jam, { bpm = jam.bpm } = {}) {
      mixes.push({ tracks: jam.tracks, bpm });
    },

    alignSweep() {},

    playSample(note) {
      const voice = { ...note };
      voices.push(voice);
      return {
        setEndTime(time) {
          voice.endTime = time;
        },
        cancel: () => cancelVoice(voice),
      };
    },

    stopAllVoices() {
      [...voices].forEach(cancelVoice);
    },

    subscribeToInterruptions: interruptionEmitter.subscribe,

    /** Simulates a phone call or another app that takes the audio output. */
    interrupt() {
      interruptionEmitter.emit();
      engine.suspend();
    },

    renderMix: (barCount, options) => renderSilence([null], barCount, options),
    renderStems: (barCount, options) => renderSilence(TRACKS, barCount, options),
  };
  return engine;
}

import { getNotePitches, getNoteVelocity } from '../../music/noteEvents';
import { clampNumber } from '../../utils/math';

const MIN_PREVIEW_SECONDS = 0.25;
const MAX_PREVIEW_SECONDS = 1;

/** Plays single notes at once, outside the sequence, on the audio engine and over MIDI. */
export function createPreviewPlayer({ audioEngine, audioOutput, midiQueue, clock, isSilenced }) {
  function playAudio(sample, durationSeconds) {
    const { track, soundIndex } = sample;
    let voice = null;
    let isStopped = false;

    function startVoice() {
      const startTime = audioEngine.getCurrentTime();
      const endTime = startTime + durationSeconds;
      voice = audioEngine.playSample({ ...sample, startTime, endTime, isPreview: true });
    }

    async function startVoiceWhenReady() {
      await Promise.all([audioOutput.start(), audioOutput.loadSound(track, soundIndex)]);
      if (!isStopped && audioOutput.isReady(track, soundIndex)) {
        startVoice();
      }
    }

    if (audioOutput.isReady(track, soundIndex)) {
      startVoice();
    } else {
      startVoiceWhenReady();
    }
    return () => {
      isStopped = true;
      voice?.cancel();
    };
  }

  function playMidi(note, durationSeconds) {
    const startMs = clock.getMonotonicMs();
    const midiNote = midiQueue.addNote({
      ...note,
      startMs,
      endMs: startMs + durationSeconds * 1000,
    });
    midiQueue.flush();
    return () => {
      midiNote.cancel();
      midiQueue.flush();
    };
  }

  /** Plays `note` of `jam` and returns a function that stops it. */
  function playPreview(jam, note, { stepSeconds, soundIndex, durationSteps }) {
    const { track, row } = note;
    const pitches = getNotePitches(jam, note);
    const velocity = getNoteVelocity(note);
    const durationSeconds =
      durationSteps === undefined
        ? clampNumber(note.lengthSteps * stepSeconds, MIN_PREVIEW_SECONDS, MAX_PREVIEW_SECONDS)
        : durationSteps * stepSeconds;

    const sample = {
      track,
      soundIndex: soundIndex ?? jam.tracks[track].soundIndex,
      row,
      pitches,
      velocity,
    };
    const stopAudio = isSilenced() ? null : playAudio(sample, durationSeconds);
    const channel = jam.tracks[track].midiChannel;
    const stopMidi = playMidi({ channel, pitches, velocity }, durationSeconds);
    return () => {
      stopAudio?.();
      stopMidi();
    };
  }

  return { playPreview };
}

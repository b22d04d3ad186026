import { TRACKS } from '../../../constants/music';
import { getAudibleTracks, mapTracks } from '../../../music/jam';

/** Smaller differences of time are rounding errors, not changes. */
const TIME_TOLERANCE_SECONDS = 0.0001;

const isSameTime = (first, second) => Math.abs(first - second) < TIME_TOLERANCE_SECONDS;

function isSameSound(first, second) {
  return (
    first.velocity === second.velocity &&
    first.pitches.every((pitch, index) => pitch === second.pitches[index])
  );
}

/**
 * Tracks the notes that one output has been given, so that a change touches only those it affects.
 *
 * An output has `getRoute(jam, track)`, which returns its sound index or MIDI channel, or null for
 * silence, and `playNote(route, event, startTime, endTime)`, which returns { setEndTime, cancel }.
 * A note is { id, event, endStep, startTime, endTime }. Silent notes are tracked without a handle,
 * so that a long note resumes when its track is unmuted.
 */
export function createVoiceTracker(output) {
  const voices = new Map();
  let routes = {};

  function startVoice(note, startTime) {
    const { id, event, endStep, endTime } = note;
    const route = routes[event.track];
    const handle = route === null ? null : output.playNote(route, event, startTime, endTime);
    voices.set(id, { event, endStep, route, startTime, endTime, handle });
  }

  function setEndTime(voice, endTime) {
    if (!isSameTime(voice.endTime, endTime)) {
      voice.endTime = endTime;
      voice.handle?.setEndTime(endTime);
    }
  }

  function reviseVoice(id, voice, note, nextStep, nextStepTime) {
    const isHeld = voice.event.step < nextStep;
    const isUnchanged =
      note !== undefined &&
      voice.route === routes[note.event.track] &&
      isSameSound(voice.event, note.event) &&
      (isHeld || isSameTime(voice.startTime, note.startTime));
    if (isUnchanged) {
      voice.endStep = note.endStep;
      setEndTime(voice, Math.max(note.endTime, nextStepTime));
      return;
    }

    voices.delete(id);
    // A held note that an earlier change restarted may not have begun yet.
    if (isHeld && voice.startTime < nextStepTime - TIME_TOLERANCE_SECONDS) {
      setEndTime(voice, nextStepTime);
    } else {
      voice.handle?.cancel();
    }
    if (isHeld && note !== undefined && note.endStep > nextStep) {
      startVoice(note, nextStepTime);
    }
  }

  return {
    /** Reads the route of each track, and returns true if one has changed. */
    updateRoutes(jam) {
      const audibleTracks = getAudibleTracks(jam);
      const previousRoutes = routes;
      routes = mapTracks((track) =>
        audibleTracks.includes(track) ? output.getRoute(jam, track) : null
      );
      return TRACKS.some((track) => routes[track] !== previousRoutes[track]);
    },

    /** Plays the `notes` that are not tracked yet. */
    addNotes(notes) {
      for (const note of notes) {
        if (!voices.has(note.id)) {
          startVoice(note, note.startTime);
        }
      }
    },

    /**
     * Compares every voice with `findNote(step, id)`. A pending voice that differs is cancelled, for
     * addNotes to replace. A held one ends at `nextStep` and restarts there with its new sound.
     */
    reviseVoices(findNote, nextStep, nextStepTime) {
      for (const [id, voice] of [...voices]) {
        reviseVoice(id, voice, findNote(voice.event.step, id), nextStep, nextStepTime);
      }
    },

    discardEndedVoices(nextStep) {
      voices.forEach((voice, id) => {
        if (voice.endStep < nextStep) {
          voices.delete(id);
        }
      });
    },
  };
}

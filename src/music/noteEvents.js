import { memoizeByIdentity } from '../utils/memoize';
import { getChordPitches } from './chords';
import { getDrumPad } from './noteNames';
import { getEndStep } from './notes';
import { getMidiPitch } from './pitch';
import { getSection } from './sections';
import { getSegmentEndStep } from './songOrder';
import { getSwungPosition } from './timing';

const NORMAL_VELOCITY = 88;
export const ACCENT_VELOCITY = 120;

/** Indexes notes by the step at which they sound. A long rhythm note is a roll: one hit a step. */
const indexNotesByStep = memoizeByIdentity((notes) => {
  const notesByStep = [];
  for (const note of notes) {
    const lastStep = note.track === 'rhythm' ? getEndStep(note) - 1 : note.step;
    for (let step = note.step; step <= lastStep; step += 1) {
      (notesByStep[step] ??= []).push(note);
    }
  }
  return notesByStep;
});

/** Returns the MIDI pitches of `note`: three for a chord, a General MIDI note for a drum. */
export function getNotePitches(jam, note) {
  if (note.track === 'rhythm') {
    return [getDrumPad(jam, note.row).midiNote];
  }
  if (note.track === 'chords') {
    return getChordPitches(jam, note);
  }
  return [getMidiPitch(jam, note.track, note.row)];
}

export function getNoteVelocity(note) {
  return note.accent ? ACCENT_VELOCITY : NORMAL_VELOCITY;
}

function createNoteEvent(jam, note, step, segment) {
  const lengthSteps = note.track === 'rhythm' ? 1 : note.lengthSteps;
  const endStep = Math.min(step + lengthSteps, getSegmentEndStep(segment));
  const start = getSwungPosition(step, jam.swing);
  return {
    track: note.track,
    row: note.row,
    pitches: getNotePitches(jam, note),
    velocity: getNoteVelocity(note),
    step,
    start,
    duration: getSwungPosition(endStep, jam.swing) - start,
    note,
  };
}

/**
 * Returns the events that start from the integer `fromStep` up to `toStep` on the timeline of
 * `segments`, in step order. Audio, MIDI, haptics and every export read their notes from here.
 *
 * An event is { track, row, pitches, velocity, step, start, duration, note }. `step` is its integer
 * timeline step; `start` and `duration` are in fractional steps and include swing. Events of muted
 * tracks are included: filter with getAudibleTracks.
 */
export function getNoteEvents(jam, segments, fromStep, toStep) {
  const events = [];
  for (const segment of segments) {
    const endStep = Math.min(toStep, getSegmentEndStep(segment));
    for (let step = Math.max(fromStep, segment.startStep); step < endStep; step += 1) {
      const notesByStep = indexNotesByStep(getSection(jam, segment.sectionId).notes);
      for (const note of notesByStep[step - segment.startStep] ?? []) {
        events.push(createNoteEvent(jam, note, step, segment));
      }
    }
  }
  return events;
}

import { TRACK_LABELS } from '../../constants/labels';
import { DEFAULT_MIDI_CHANNELS, SEMITONES_PER_OCTAVE } from '../../constants/music';
import { mapTracks } from '../../music/jam';
import { findBestItem, groupItems } from '../../utils/collections';
import { getPartTraits } from './partTraits';

const MIDDLE_C_PITCH = 60;
const ALWAYS_BASS_BELOW_PITCH = 48;
const LOWEST_PART_BASS_BELOW_PITCH = 55;
const BASS_PROGRAMS = { first: 32, last: 39 };
const BASS_NAME = /\bbass\b/i;
const MELODY_NAME = /\b(melody|lead|vocals?|voice|soprano|tune)\b/i;

const TRIAD_VOICE_COUNT = 3;
const MAX_KEYBOARD_PART_COUNT = 2;
const MAX_ONE_HAND_SPAN_SEMITONES = 2 * SEMITONES_PER_OCTAVE;
const MIN_TWO_HAND_POLYPHONIC_FRACTION = 0.2;
const MIN_CHORD_FRACTION = 0.6;
const MIN_TRIAD_FRACTION = 0.9;

const addTraits = (part) => ({ ...part, traits: getPartTraits(part.notes) });

/** Joins three parts that spell triads in one rhythm, as when each voice has its own channel. */
function joinChordVoices(parts) {
  const partsByRhythm = groupItems(parts, ({ notes }) => notes.map(({ step }) => step).join());
  return [...partsByRhythm.values()].flatMap((voices) => {
    if (voices.length !== TRIAD_VOICE_COUNT) {
      return voices;
    }
    const joinedPart = addTraits({ ...voices[0], notes: voices.flatMap(({ notes }) => notes) });
    return joinedPart.traits.triadFraction >= MIN_TRIAD_FRACTION ? [joinedPart] : voices;
  });
}

/** Splits a keyboard part that holds both hands at middle C. */
function splitHands(part) {
  const { spanSemitones, polyphonicFraction, triadFraction } = part.traits;
  if (
    spanSemitones <= MAX_ONE_HAND_SPAN_SEMITONES ||
    polyphonicFraction < MIN_TWO_HAND_POLYPHONIC_FRACTION ||
    triadFraction >= MIN_TRIAD_FRACTION
  ) {
    return [part];
  }
  const notesByHand = groupItems(part.notes, ({ pitch }) => pitch < MIDDLE_C_PITCH);
  return [...notesByHand.values()].map((notes) => addTraits({ ...part, notes }));
}

function isBassInstrument({ name, program }) {
  return BASS_NAME.test(name) || (program >= BASS_PROGRAMS.first && program <= BASS_PROGRAMS.last);
}

/** Returns a function that gives the lane of each of the pitched `parts`. */
function createLaneChooser(parts) {
  const lowestPart = findBestItem(parts, ({ traits }) => -traits.medianPitch);
  const hasBassInstrument = parts.some(isBassInstrument);

  return (part) => {
    if (isBassInstrument(part)) {
      return 'bass';
    }
    if (part.traits.chordFraction >= MIN_CHORD_FRACTION) {
      return 'chords';
    }
    const bassBelowPitch =
      part === lowestPart && !hasBassInstrument
        ? LOWEST_PART_BASS_BELOW_PITCH
        : ALWAYS_BASS_BELOW_PITCH;
    return parts.length > 1 && part.traits.medianPitch < bassBelowPitch ? 'bass' : 'melody';
  };
}

/** A tune tends to be named as one, to use many pitches and to lie high. */
function compareMelodyParts(first, second) {
  const getScore = ({ traits }) => traits.distinctPitchCount + traits.medianPitch / 2;
  return (
    Number(MELODY_NAME.test(second.name)) - Number(MELODY_NAME.test(first.name)) ||
    getScore(second) - getScore(first)
  );
}

const compareNoteCounts = (first, second) => second.notes.length - first.notes.length;

/** The chords lane holds only triads, so a free melody lane takes the highest richer chords. */
function findPromotedChordPart(chordParts) {
  const richParts = chordParts.filter(({ traits }) => traits.triadFraction < MIN_TRIAD_FRACTION);
  return findBestItem(richParts, ({ traits }) => traits.medianPitch);
}

/** Returns the parts of each lane, the most important first. */
export function assignLanes(parts) {
  const isDrumPart = ({ channel }) => channel === DEFAULT_MIDI_CHANNELS.rhythm;
  const joinedParts = joinChordVoices(parts.filter((part) => !isDrumPart(part)).map(addTraits));
  const pitchedParts =
    joinedParts.length <= MAX_KEYBOARD_PART_COUNT ? joinedParts.flatMap(splitHands) : joinedParts;

  const partsByLane = groupItems(pitchedParts, createLaneChooser(pitchedParts));
  const { melody, chords, bass } = mapTracks((track) => partsByLane.get(track) ?? []);
  const promotedPart = melody.length === 0 ? findPromotedChordPart(chords) : undefined;
  return {
    melody: promotedPart ? [promotedPart] : melody.sort(compareMelodyParts),
    chords: chords.filter((part) => part !== promotedPart).sort(compareNoteCounts),
    bass: bass.sort(compareNoteCounts),
    rhythm: parts.filter(isDrumPart),
  };
}

/** Returns the parts of each lane by track name, or null if a part is not named for a lane. */
export function assignLanesByName(parts) {
  const laneNames = Object.values(TRACK_LABELS);
  if (!parts.every(({ name }) => laneNames.includes(name))) {
    return null;
  }
  return mapTracks((track) => parts.filter(({ name }) => name === TRACK_LABELS[track]));
}

import { DRUM_SETS } from './drumSets';

/** `midiProgram` is the nearest General MIDI program, counted from 0. */
const createSound = (name, midiProgram) => ({ name, midiProgram });

/** Jams store the index of a sound, so the order is fixed. Index 0 is the track's default. */
export const SOUNDS = {
  melody: [
    createSound('Electric piano', 4),
    createSound('Piano', 0),
    createSound('Marimba', 12),
    createSound('Kalimba', 108),
    createSound('Music box', 10),
    createSound('Bells', 14),
    createSound('Steel drum', 114),
    createSound('Harp', 46),
    createSound('Guitar', 24),
    createSound('Flute', 73),
    createSound('Clarinet', 71),
    createSound('Trumpet', 56),
    createSound('Violin', 40),
    createSound('Voice', 53),
    createSound('Bright lead', 81),
    createSound('Chip lead', 80),
  ],
  chords: [
    createSound('Warm pad', 89),
    createSound('Grand piano', 0),
    createSound('Mellow keys', 5),
    createSound('Folk guitar', 25),
    createSound('Vibraphone', 11),
    createSound('Funky keys', 7),
    createSound('Jazz organ', 16),
    createSound('Church organ', 19),
    createSound('Accordion', 21),
    createSound('Strings', 48),
    createSound('Choir', 52),
    createSound('Brass', 61),
    createSound('Pan pipes', 75),
    createSound('Bright pad', 90),
    createSound('Glass pad', 92),
    createSound('Synth pluck', 84),
  ],
  bass: [
    createSound('Round bass', 38),
    createSound('Sub bass', 38),
    createSound('Finger bass', 33),
    createSound('Pick bass', 34),
    createSound('Slap bass', 36),
    createSound('Double bass', 32),
    createSound('Fretless', 35),
    createSound('808 bass', 39),
    createSound('Acid bass', 38),
    createSound('Reese bass', 39),
    createSound('Wobble bass', 87),
    createSound('Rubber bass', 39),
    createSound('Organ bass', 17),
    createSound('Cello', 42),
    createSound('Tuba', 58),
    createSound('Chip bass', 80),
  ],
};

/** Returns the on-screen names of the track's sounds by sound index: drum sets for rhythm. */
export function getSoundNames(track) {
  return (track === 'rhythm' ? DRUM_SETS : SOUNDS[track]).map(({ name }) => name);
}

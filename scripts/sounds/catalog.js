import * as acousticKits from './recipes/acousticKits.js';
import * as bowed from './recipes/bowed.js';
import * as electronicKits from './recipes/electronicKits.js';
import * as keys from './recipes/keys.js';
import * as mallets from './recipes/mallets.js';
import * as organs from './recipes/organs.js';
import * as plucked from './recipes/plucked.js';
import * as stringBasses from './recipes/stringBasses.js';
import * as synthBasses from './recipes/synthBasses.js';
import * as synths from './recipes/synths.js';
import * as voices from './recipes/voices.js';
import * as winds from './recipes/winds.js';

/** MIDI pitches. Every pitch that a track can play is within five semitones of one of its roots. */
export const ROOT_PITCHES = {
  melody: [59, 68, 78, 88, 98],
  chords: [46, 57, 68, 79],
  bass: [34, 43, 53, 63, 73],
};

/** In the order of SOUNDS in src/constants/sounds.js. */
export const RECIPES = {
  melody: [
    keys.ELECTRIC_PIANO,
    keys.PIANO,
    mallets.MARIMBA,
    mallets.KALIMBA,
    mallets.MUSIC_BOX,
    mallets.BELLS,
    mallets.STEEL_DRUM,
    plucked.HARP,
    plucked.GUITAR,
    winds.FLUTE,
    winds.CLARINET,
    winds.TRUMPET,
    bowed.VIOLIN,
    voices.VOICE,
    synths.BRIGHT_LEAD,
    synths.CHIP_LEAD,
  ],
  chords: [
    synths.WARM_PAD,
    keys.GRAND_PIANO,
    keys.MELLOW_KEYS,
    plucked.FOLK_GUITAR,
    mallets.VIBRAPHONE,
    keys.FUNKY_KEYS,
    organs.JAZZ_ORGAN,
    organs.CHURCH_ORGAN,
    organs.ACCORDION,
    bowed.STRINGS,
    voices.CHOIR,
    winds.BRASS,
    winds.PAN_PIPES,
    synths.BRIGHT_PAD,
    synths.GLASS_PAD,
    synths.SYNTH_PLUCK,
  ],
  bass: [
    synthBasses.ROUND_BASS,
    synthBasses.SUB_BASS,
    stringBasses.FINGER_BASS,
    stringBasses.PICK_BASS,
    stringBasses.SLAP_BASS,
    stringBasses.DOUBLE_BASS,
    stringBasses.FRETLESS,
    synthBasses.BASS_808,
    synthBasses.ACID_BASS,
    synthBasses.REESE_BASS,
    synthBasses.WOBBLE_BASS,
    synthBasses.RUBBER_BASS,
    organs.ORGAN_BASS,
    bowed.CELLO,
    winds.TUBA,
    synthBasses.CHIP_BASS,
  ],
};

/** In the order of DRUM_SETS in src/constants/drumSets.js. */
export const KITS = [
  acousticKits.STUDIO,
  electronicKits.DRUM_MACHINE,
  electronicKits.CLUB,
  electronicKits.LO_FI,
  acousticKits.BRUSHES,
  acousticKits.HAND_DRUMS,
  electronicKits.ARCADE,
  acousticKits.KITCHEN,
];

export const SCHEMA_VERSION = 1;

/** Track kinds, in the order of the lanes from the top. */
export const TRACKS = ['melody', 'chords', 'bass', 'rhythm'];
export const ROW_COUNTS = { melody: 15, chords: 7, bass: 8, rhythm: 8 };
export const DEFAULT_MIDI_CHANNELS = { melody: 1, chords: 2, bass: 3, rhythm: 10 };
export const MIDI_CHANNEL_COUNT = 16;

export const EFFECT_TYPES = ['reverbDelay', 'compDist', 'filter'];
export const SCALES = ['major', 'minor'];
export const INTERVAL_MODES = ['scale', 'pentatonic', 'thirds', 'fourths', 'fifths'];
export const LOOP_MODES = ['section', 'bank', 'song'];
export const GRID_LENGTHS = [8, 16, 32, 64];
export const DEFAULT_GRID_LENGTH = 16;

export const SEMITONES_PER_OCTAVE = 12;
export const SEMITONES_PER_FIFTH = 7;
export const DEGREE_COUNT = 7;
export const STEPS_PER_BEAT = 4;
export const STEPS_PER_BAR = 16;

export const BANK_COUNT = 8;
export const SECTIONS_PER_BANK = 8;
export const SECTION_COUNT = BANK_COUNT * SECTIONS_PER_BANK;

export const MIN_BPM = 40;
export const MAX_BPM = 240;
export const DEFAULT_BPM = 110;

/** The limit counts Unicode code points. */
export const MAX_NAME_LENGTH = 40;
export const MAX_EXPORT_BAR_COUNT = 256;

/** On-screen names of the jam's enumerated values. */

export const TRACK_LABELS = { melody: 'Melody', chords: 'Chords', bass: 'Bass', rhythm: 'Rhythm' };

export const EFFECT_LABELS = {
  reverbDelay: { short: 'Echo', full: 'Reverb and delay' },
  compDist: { short: 'Drive', full: 'Compression and distortion' },
  filter: { short: 'Sweep', full: 'Filter sweep' },
};

export const LOOP_MODE_LABELS = { section: 'Section', bank: 'Bank', song: 'Song' };

export const SCALE_LABELS = { major: 'Major', minor: 'Minor' };

export const INTERVAL_MODE_LABELS = {
  scale: 'Scale',
  pentatonic: 'Pentatonic',
  thirds: 'Thirds',
  fourths: 'Fourths',
  fifths: 'Fifths',
};

import { DEFAULT_GRID_LENGTH } from './music';

export const HAPTIC_SOURCES = ['accents', 'beat', 'melody', 'chords', 'bass', 'rhythm'];
export const HAPTIC_STRENGTHS = ['light', 'medium', 'heavy'];
export const MAX_OUTPUT_DELAY_MS = 500;

/** The app's settings on a new install. */
export const DEFAULT_PREFERENCES = {
  tooltips: true,
  contrastBoost: false,
  haptics: true,
  hapticSource: 'accents',
  hapticStrength: 'medium',
  scrollWhilePlaying: true,
  outputDelayMs: 0,
  defaultGridLength: DEFAULT_GRID_LENGTH,
  templateJamId: null,
  lastOpenJamId: null,
  completedHints: [],
  midiClockSend: false,
  midiClockReceive: false,
  midiOnly: false,
  surfaceController: false,
  disabledMidiPortIds: [],
};

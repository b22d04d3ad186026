/** Design tokens. LOOK.md describes how they are used. */

export const palette = {
  backgroundTop: '#111a30',
  background: '#0a0e17',
  sheet: '#171d2d',
  card: 'rgba(255, 255, 255, 0.05)',
  control: 'rgba(255, 255, 255, 0.09)',
  controlStrong: 'rgba(255, 255, 255, 0.2)',
  border: 'rgba(255, 255, 255, 0.1)',
  inset: 'rgba(0, 0, 0, 0.35)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#ffffff',
  textSecondary: 'rgba(255, 255, 255, 0.7)',
  textOnBright: '#0a0e17',
  primary: '#6200ee',
  primaryLight: '#9d6bff',
  live: '#03dac6',
  gold: '#ffd700',
  midiChannel: '#448aff',
  error: '#ff7a8a',
  /** An upper bound for the luminance of an empty cell. Note contrast is measured against it. */
  lightestCell: '#35374f',
};

export const trackColors = {
  melody: '#ff6b9d',
  chords: '#9d8cff',
  bass: '#40c4ff',
  rhythm: '#ffc93d',
};

export const loopModeColors = { section: '#00c853', bank: '#b9f6ca', song: palette.control };

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, screen: 20 };

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 };

export const fontFamilies = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

export const textVariants = {
  title: { fontFamily: fontFamilies.bold, fontSize: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 17 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12.5 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 11.5,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const TRANSITION_DURATION_MS = 250;

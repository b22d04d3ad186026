import Headphones from 'lucide-react-native/icons/headphones';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { TRACK_ICONS } from '../../../constants/icons';
import { palette, radii, trackColors } from '../../../constants/tokens';
import { getPitchColor } from '../../../music/noteColors';
import { SCALE_SEMITONES } from '../../../music/pitch';
import { setColorAlpha } from '../../../utils/color';
import { DIAGRAM_ROW_COUNT, DIAGRAM_STEP_COUNT } from './diagramGeometry';

export const createTouch = (kind, at) => ({ kind, at });

/** Returns a touch that rings a button and leaves its icon in view. */
export const createButtonTouch = (kind, at, radius = 14) => ({ kind, at, radius, hasDot: false });

export const createDrag = (at, to) => ({ kind: 'drag', at, to });

/** Returns a note in the color that its row has in C major. */
export function createNoteShape(at, fields = {}) {
  return { at, color: getPitchColor(SCALE_SEMITONES.major[at[1]]), ...fields };
}

export function createLabelShape(at, width, text, color = palette.text) {
  return { at, width, text, color, style: { borderRadius: radii.pill } };
}

/** Returns an opaque panel, which hides the cells under it, with a wash of `color`. */
export function createPanelShapes(frame, color) {
  return [
    { ...frame, color: palette.background },
    { ...frame, color: setColorAlpha(color, 0.24) },
  ];
}

export const CONTROL_COLUMN_SHAPES = [
  ...createPanelShapes({ at: [0, 0], width: 2, height: DIAGRAM_ROW_COUNT }, trackColors.melody),
  { at: [0, 3.6], width: 2, icon: TRACK_ICONS.melody, contentColor: trackColors.melody },
  { at: [0, 2], width: 2, icon: Volume2, contentColor: palette.textSecondary },
  { at: [0, 0.4], width: 2, icon: Headphones, contentColor: palette.textSecondary },
];

export const RULER_SHAPES = [
  { at: [0, 4], width: DIAGRAM_STEP_COUNT, color: palette.background },
  { at: [0, 4], width: DIAGRAM_STEP_COUNT, height: 0.4, color: palette.controlStrong },
  { at: [0, 4], width: 2, height: 0.4, color: palette.live },
];

export function createEffectsColumnShapes(icon, height) {
  const column = { at: [5, 0], width: 2 };
  return [
    ...createPanelShapes({ ...column, height: DIAGRAM_ROW_COUNT }, trackColors.bass),
    { ...column, height, color: trackColors.bass },
    { ...column, at: [5, 3.8], icon, contentColor: trackColors.bass },
  ];
}

import { EFFECT_ICONS, LOOP_MODE_ICONS } from '../../../constants/icons';
import { EFFECT_LABELS } from '../../../constants/labels';
import { loopModeColors, palette, radii, trackColors } from '../../../constants/tokens';
import { setColorAlpha } from '../../../utils/color';
import { createRange } from '../../../utils/math';
import {
  CONTROL_COLUMN_SHAPES,
  createButtonTouch,
  createDrag,
  createEffectsColumnShapes,
  createLabelShape,
  createNoteShape,
  createPanelShapes,
  createTouch,
} from './diagramParts';

const ICON_POINT = [0.5, 3.6];
const SOLO_POINT = [0.5, 0.4];
const LOOP_POINT = [1.2, 2];
const LOOP_RING_RADIUS = 24;

function createLoopShapes(loopMode, label) {
  const color = loopModeColors[loopMode];
  const icon = LOOP_MODE_ICONS[loopMode];
  return [
    { at: [0.5, 1.3], width: 2.4, height: 2.4, color, icon, style: { borderRadius: radii.pill } },
    createLabelShape([3.6, 2], 3.4, label),
  ];
}

const SECTION_TILE_SHAPES = createRange(8).map((index) => ({
  at: [(index % 4) * 1.75, Math.floor(index / 4) * 1.75],
  width: 1.75,
  height: 1.75,
  color: index >= 4 && index < 7 ? palette.primary : palette.control,
}));

export const LANE_GESTURES = [
  {
    title: 'Enlarge a lane',
    description: "Tap the lane's icon. Tap it again to see all four.",
    shapes: [...CONTROL_COLUMN_SHAPES, createNoteShape([3, 2], { width: 3, height: 2 })],
    touches: [createButtonTouch('tap', ICON_POINT)],
  },
  {
    title: 'Change the sound',
    description: "Hold the lane's icon, then slide or tap to try each sound.",
    shapes: [...CONTROL_COLUMN_SHAPES, createLabelShape([3, 1], 4, 'Marimba', trackColors.melody)],
    touches: [createDrag([2, 3], [5.8, 3]), createButtonTouch('hold', ICON_POINT)],
  },
  {
    title: 'Solo or mute',
    description: 'Tap the headphones to play one lane alone, or the speaker to silence it.',
    shapes: [
      ...CONTROL_COLUMN_SHAPES,
      createNoteShape([3, 3], { width: 2 }),
      createNoteShape([5, 1]),
    ],
    touches: [createButtonTouch('tap', SOLO_POINT)],
  },
  {
    title: 'Set the MIDI channel',
    description: 'Hold the headphones, then pick a channel from 1 to 16.',
    shapes: [
      ...CONTROL_COLUMN_SHAPES,
      createLabelShape([3, 2], 4, 'Channel 5', palette.midiChannel),
    ],
    touches: [createButtonTouch('hold', SOLO_POINT)],
  },
  {
    title: 'Pick an effect',
    description: 'Tap the right-hand column for Echo, Drive or Sweep. All three work at once.',
    shapes: [
      ...createEffectsColumnShapes(EFFECT_ICONS.reverbDelay, 1),
      createLabelShape([2, 4], 3, EFFECT_LABELS.reverbDelay.short),
    ],
    touches: [createTouch('tap', [5.5, 2])],
  },
  {
    title: "Set an effect's amount",
    description: 'Slide up or down the column, starting anywhere.',
    shapes: [...createEffectsColumnShapes(EFFECT_ICONS.compDist, 3.4), createNoteShape([1, 1])],
    touches: [createDrag([5.5, 0.2], [5.5, 2.6])],
  },
];

export const SONG_GESTURES = [
  {
    title: 'Loop section or song',
    description: 'Tap the loop button to switch between the two.',
    hasCells: false,
    shapes: createLoopShapes('section', 'Section'),
    touches: [createButtonTouch('tap', LOOP_POINT, LOOP_RING_RADIUS)],
  },
  {
    title: 'Loop a bank',
    description: 'Hold the loop button until it turns light green. Empty sections are skipped.',
    hasCells: false,
    shapes: createLoopShapes('bank', 'Bank'),
    touches: [createButtonTouch('hold', LOOP_POINT, LOOP_RING_RADIUS)],
  },
  {
    title: 'Copy, paste or clear',
    description: 'Open Sections from the top bar. Tap one to edit it, or hold it for more.',
    hasCells: false,
    shapes: [...SECTION_TILE_SHAPES, createLabelShape([0.4, 3.8], 6.2, 'Copy  Paste  Clear')],
    touches: [createTouch('hold', [2.12, 2.12])],
  },
  {
    title: 'Close a panel',
    description: 'Drag its top edge down, or tap outside it.',
    shapes: [
      ...createPanelShapes({ at: [0, -1], width: 7, height: 5 }, palette.primaryLight),
      { at: [2.5, 3.3], width: 2, height: 0.3, color: setColorAlpha(palette.text, 0.5) },
    ],
    touches: [createDrag([3, 2.3], [3, 0.2])],
  },
];

import { palette, trackColors } from '../../../constants/tokens';
import { getPitchColor } from '../../../music/noteColors';
import { setColorAlpha } from '../../../utils/color';
import { createDrag, createLabelShape, createNoteShape, createTouch } from './diagramParts';

const FADED_STYLE = { opacity: 0.35 };
const ACCENT_STYLE = { borderWidth: 1.5, borderColor: palette.text };
const ROLL_TICK_COLOR = setColorAlpha(palette.background, 0.6);
const A_PITCH_CLASS = 9;

export const PAINTING_GESTURES = [
  {
    title: 'Paint a note',
    description: 'Tap an empty cell. Higher rows sound higher.',
    shapes: [createNoteShape([0, 0]), createNoteShape([2, 1]), createNoteShape([4, 3])],
    touches: [createTouch('tap', [4, 3])],
  },
  {
    title: 'Erase a note',
    description: 'Tap it again, anywhere along its length.',
    shapes: [createNoteShape([0, 0]), createNoteShape([2, 2], { width: 4, style: FADED_STYLE })],
    touches: [createTouch('tap', [4, 2])],
  },
  {
    title: 'Add an accent',
    description: 'Double-tap a note to make it stand out. Do it again to take the accent off.',
    shapes: [createNoteShape([0, 0]), createNoteShape([2, 2], { width: 3, style: ACCENT_STYLE })],
    touches: [createTouch('doubleTap', [4, 2])],
  },
  {
    title: 'Draw a long note',
    description: 'Drag along a row, to the right or to the left.',
    shapes: [createNoteShape([1, 2], { width: 5 })],
    touches: [createDrag([1, 2], [5, 2])],
  },
  {
    title: 'Stretch a note',
    description: 'Start on a note and drag sideways to make it longer or shorter.',
    shapes: [
      createNoteShape([0, 3], { width: 6, style: FADED_STYLE }),
      createNoteShape([0, 3], { width: 3 }),
      createNoteShape([4, 1], { width: 2 }),
    ],
    touches: [createDrag([2, 3], [5, 3])],
  },
  {
    title: 'Draw a melody',
    description: 'Drag across while you move up or down. Each step gets a note.',
    shapes: [0, 1, 2, 3, 4].map((row) => createNoteShape([row + 1, row])),
    touches: [createDrag([1, 0], [5, 4])],
  },
  {
    title: 'Stack notes',
    description: 'Drag up or down to play notes together. In Chords, this moves your new chord.',
    shapes: [0, 1, 2, 3, 4].map((row) => createNoteShape([3, row])),
    touches: [createDrag([3, 0], [3, 4])],
  },
  {
    title: 'Change a chord',
    description: 'Hold it to step through the chords of your key. Let go on one you like.',
    shapes: [
      { at: [1, 1], width: 5, color: getPitchColor(A_PITCH_CLASS, 'chords') },
      createLabelShape([2, 3], 3, 'vi  Am'),
    ],
    touches: [createTouch('hold', [3, 1])],
  },
  {
    title: 'Play a drum roll',
    description: 'Drag along a row in Rhythm for a hit on every step.',
    shapes: [
      { at: [0, 0], color: trackColors.rhythm, text: 'BD' },
      { at: [1, 2], width: 5, color: trackColors.rhythm },
      { at: [1, 2], text: 'SD' },
      ...[2, 3, 4, 5].map((step) => ({ at: [step - 0.1, 2], width: 0.2, color: ROLL_TICK_COLOR })),
    ],
    touches: [createDrag([1, 3], [5, 3])],
  },
];

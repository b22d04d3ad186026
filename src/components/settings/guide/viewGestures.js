import { palette } from '../../../constants/tokens';
import { DIAGRAM_ROW_COUNT } from './diagramGeometry';
import {
  createDrag,
  createLabelShape,
  createNoteShape,
  createTouch,
  RULER_SHAPES,
} from './diagramParts';

const NOTE_SHAPES = [createNoteShape([0, 0], { width: 2 }), createNoteShape([5, 2])];

export const VIEW_GESTURES = [
  {
    title: 'Move the grid',
    description: 'Drag with two fingers to reach more steps and more rows.',
    shapes: NOTE_SHAPES,
    touches: [createDrag([5, 3.2], [1.5, 3.2]), createDrag([5.5, 1.2], [2, 1.2])],
  },
  {
    title: 'Zoom',
    description: 'Spread two fingers for bigger cells, or pinch to see more.',
    shapes: [createNoteShape([0, 0], { width: 2 }), createNoteShape([5, 4], { width: 2 })],
    touches: [createDrag([2.5, 2], [0.3, 2]), createDrag([3.5, 2], [5.7, 2])],
  },
  {
    title: 'Move with one finger',
    description: 'Drag the ruler above the lanes.',
    shapes: [...NOTE_SHAPES, ...RULER_SHAPES],
    touches: [createDrag([5.5, 3.7], [2.3, 3.7])],
  },
  {
    title: 'Zoom with one finger',
    description: 'Double-tap the ruler to zoom in or out.',
    shapes: [...NOTE_SHAPES, ...RULER_SHAPES],
    touches: [createTouch('doubleTap', [3, 3.7])],
  },
  {
    title: 'Paint while it plays',
    description: 'Touch the grid and it holds still. Tap Follow to let it scroll again.',
    shapes: [
      ...NOTE_SHAPES,
      { at: [1.4, 0], width: 0.25, height: DIAGRAM_ROW_COUNT, color: palette.live },
      createLabelShape([3.8, 4], 3.2, 'Follow', palette.live),
    ],
    touches: [createTouch('tap', [5, 2])],
  },
];

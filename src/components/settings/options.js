import { GRID_LENGTHS } from '../../constants/music';

/** Returns the options of a SegmentedControl for an object of labels by value. */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export const GRID_LENGTH_OPTIONS = GRID_LENGTHS.map((value) => ({ value, label: String(value) }));

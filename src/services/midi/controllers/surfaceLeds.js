import { STEPS_PER_BEAT, TRACKS } from '../../../constants/music';
import { palette, trackColors } from '../../../constants/tokens';
import { getNoteColor } from '../../../music/noteColors';
import { findNote } from '../../../music/notes';
import { getPadCell, getPageCount, hasUpperRows } from './surfaceView';

/** An LED is a hex `color` at a `level`: 'off', 'faint', 'dim', 'normal' or 'bright'. */
export const UNLIT_LED = { color: palette.text, level: 'off' };
const PLAYHEAD_LED = { color: palette.text, level: 'dim' };

function getNoteLevel(note, step) {
  if (step > note.step) {
    return 'dim';
  }
  return note.accent ? 'bright' : 'normal';
}

/** Returns the LED of `pad`. `playheadStep` is null unless the view's section is playing. */
export function getPadLed({ jam, view, playheadStep }, pad) {
  const cell = getPadCell(view, pad);
  if (!cell) {
    return UNLIT_LED;
  }
  const note = findNote(view.section, cell);
  if (note) {
    return { color: getNoteColor(jam, note), level: getNoteLevel(note, cell.step) };
  }
  if (cell.step === playheadStep) {
    return PLAYHEAD_LED;
  }
  const isOnBeat = cell.step % STEPS_PER_BEAT === 0;
  return isOnBeat ? { color: trackColors[view.track], level: 'faint' } : UNLIT_LED;
}

/** Returns the LED of the button for `command`. A button that would do nothing is unlit. */
export function getButtonLed({ view, isPlaying }, command) {
  if (TRACKS.includes(command)) {
    return { color: trackColors[command], level: command === view.track ? 'bright' : 'dim' };
  }
  const hasPages = getPageCount(view) > 1;
  const getLevel = (isAvailable, isSelected) => {
    const level = isSelected ? 'bright' : 'dim';
    return isAvailable ? level : 'off';
  };
  const levelsByCommand = {
    play: getLevel(true, isPlaying),
    previousPage: getLevel(hasPages, view.pageIndex === 0),
    nextPage: getLevel(hasPages, view.pageIndex === getPageCount(view) - 1),
    lowerRows: getLevel(hasUpperRows(view), !view.showsUpperRows),
    upperRows: getLevel(hasUpperRows(view), view.showsUpperRows),
    toggleRows: getLevel(hasUpperRows(view), view.showsUpperRows),
  };
  const color = command === 'play' ? palette.live : palette.primaryLight;
  return { color, level: levelsByCommand[command] };
}

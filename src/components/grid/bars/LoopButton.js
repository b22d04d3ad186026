import { LOOP_MODE_ICONS } from '../../../constants/icons';
import { loopModeColors, palette } from '../../../constants/tokens';
import { useEditor } from '../../../contexts/stores';
import { updateJam } from '../../../music/jam';
import { useGrid } from '../GridContext';
import BarChip from './BarChip';

const LOOP_DESCRIPTIONS = {
  section: 'Loop this section',
  bank: 'Loop this bank',
  song: 'Loop the whole song',
};

/** The button's center on the board below it, near enough for a bubble on any layout. */
export const LOOP_BUTTON_X = 185;

/** A tap toggles section and song; a hold selects bank. */
export default function LoopButton() {
  const { editorStore, boardStore, completeHint } = useGrid();
  const loopMode = useEditor(({ jam }) => jam.loopMode);

  function setLoopMode(nextLoopMode) {
    editorStore.getState().applyUntrackedEdit((jam) => updateJam(jam, { loopMode: nextLoopMode }));
    boardStore
      .getState()
      .showCallout({ x: LOOP_BUTTON_X, y: 0, text: LOOP_DESCRIPTIONS[nextLoopMode] });
  }

  function handleHold() {
    completeHint('holdLoop');
    setLoopMode('bank');
  }

  return (
    <BarChip
      label={`Loop, ${loopMode}`}
      helpText="Loop"
      icon={LOOP_MODE_ICONS[loopMode]}
      color={loopMode === 'song' ? palette.text : palette.textOnBright}
      backgroundColor={loopModeColors[loopMode]}
      holdLabel={LOOP_DESCRIPTIONS.bank}
      onPress={() => setLoopMode(loopMode === 'section' ? 'song' : 'section')}
      onHold={handleHold}
    />
  );
}

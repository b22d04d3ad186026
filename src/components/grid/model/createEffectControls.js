import { EFFECT_LABELS } from '../../../constants/labels';
import { EFFECT_TYPES } from '../../../constants/music';
import { setEffectAmount } from '../../../music/jam';
import { clampNumber } from '../../../utils/math';
import { formatPercent } from '../../../utils/text';

const ACCESSIBLE_INCREMENT = 0.1;
/** Places the effect's name, which is drawn above its point, beside the column's icon. */
const CALLOUT_OFFSET_Y = 64;

function getNextEffectType(effectType) {
  return EFFECT_TYPES[(EFFECT_TYPES.indexOf(effectType) + 1) % EFFECT_TYPES.length];
}

/** Returns the operations of one lane's effects column on `effectType`. */
export function createEffectControls({
  grid,
  gestureEdit,
  lane,
  column,
  effectType,
  setEffectType,
}) {
  const { track } = lane;
  const getAmount = (type) => grid.editorStore.getState().jam.tracks[track].effects[type];
  let slide = null;

  function nameEffect(type) {
    const text = `${EFFECT_LABELS[type].full} · ${formatPercent(getAmount(type))}`;
    grid.boardStore
      .getState()
      .showCallout({ text, x: column.left, y: lane.top + CALLOUT_OFFSET_Y });
  }

  function setAmount(amount) {
    gestureEdit.applyEdit((jam) =>
      setEffectAmount(jam, track, effectType, clampNumber(amount, 0, 1))
    );
    nameEffect(effectType);
  }

  function selectNextEffect() {
    setEffectType(getNextEffectType(effectType));
    nameEffect(getNextEffectType(effectType));
  }

  return {
    selectNextEffect,
    startSlide({ y }) {
      slide = { y, amount: getAmount(effectType) };
    },
    moveSlide(event) {
      // A rotation creates these controls anew in the middle of a slide.
      slide ??= { y: event.y, amount: getAmount(effectType) };
      setAmount(slide.amount + (slide.y - event.y) / lane.height);
    },
    performAction(actionName) {
      if (actionName === 'activate') {
        selectNextEffect();
        return;
      }
      setAmount(
        getAmount(effectType) + (actionName === 'increment' ? 1 : -1) * ACCESSIBLE_INCREMENT
      );
      gestureEdit.endGesture();
    },
  };
}

import Bubble from './Bubble';
import { useBoard } from './GridContext';

/** Clears the finger that caused the callout. */
const OFFSET_ABOVE = 64;
const OFFSET_BELOW = 36;

/** Briefly names a drum, chord, effect or loop mode near where it was touched. */
export default function Callout({ layout }) {
  const callout = useBoard((state) => state.callout);
  if (!callout) {
    return null;
  }
  const { text, x, y } = callout;
  const top = y >= OFFSET_ABOVE ? y - OFFSET_ABOVE : y + OFFSET_BELOW;
  return <Bubble text={text} x={x} top={top} boardWidth={layout.width} />;
}

import { Circle, G, Path } from 'react-native-svg';
import { palette } from '../../../constants/tokens';
import { getCellCenter } from './diagramGeometry';

const FINGER_RADIUS = 4.5;
const RING_RADIUS = 11.5;
const ARROWHEAD_PATH = 'M-4.5 -4.5L0 0L-4.5 4.5';

/** Three quarters of a ring, clockwise from the top, like a timer that is running. */
const getHoldPath = (radius) => `M0 ${-radius}A${radius} ${radius} 0 1 1 ${-radius} 0`;

function DragArrow({ from, to }) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const degrees = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  const path = `${ARROWHEAD_PATH}M0 0H${-length}`;
  return (
    <G transform={`rotate(${degrees}) translate(${length} 0)`}>
      <Path d={path} stroke={palette.background} strokeWidth={4.5} />
      <Path d={path} stroke={palette.text} strokeWidth={2} />
    </G>
  );
}

/** A fingertip on a diagram. `kind` is tap, doubleTap, hold or drag; a drag also has `to`. */
export default function TouchMark({ kind, at, to, hasDot = true, radius = RING_RADIUS }) {
  const center = getCellCenter(at);
  return (
    <G
      transform={`translate(${center.x} ${center.y})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {kind === 'drag' ? (
        <DragArrow from={center} to={getCellCenter(to)} />
      ) : (
        <Circle r={radius} stroke={palette.text} strokeWidth={1.5} />
      )}
      {kind === 'doubleTap' && (
        <Circle r={radius + 4.5} stroke={palette.textSecondary} strokeWidth={1.5} />
      )}
      {kind === 'hold' && <Path d={getHoldPath(radius)} stroke={palette.live} strokeWidth={3.5} />}
      {hasDot && (
        <Circle
          r={FINGER_RADIUS}
          fill={palette.text}
          stroke={palette.background}
          strokeWidth={1.5}
        />
      )}
    </G>
  );
}

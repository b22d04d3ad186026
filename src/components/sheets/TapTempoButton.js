import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { usePlayback } from '../../contexts/stores';
import { useGestureEdit } from '../../hooks/useGestureEdit';
import { setBpm } from '../../music/jam';
import { addTap, getTappedBpm, TAP_TIMEOUT_MS } from '../../music/tapTempo';
import PillButton from '../PillButton';

/** Sets the tempo from the intervals between taps. One sequence of taps is one undo step. */
export default function TapTempoButton() {
  const { clock } = useServices();
  const playTouchTick = usePlayback((state) => state.playTouchTick);
  const { applyEdit, endGesture } = useGestureEdit();
  const [tapTimesMs, setTapTimesMs] = useState([]);

  useEffect(() => {
    if (tapTimesMs.length === 0) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setTapTimesMs([]), TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [tapTimesMs]);

  function handleTap() {
    const newTapTimesMs = addTap(tapTimesMs, clock.getMonotonicMs());
    const bpm = getTappedBpm(newTapTimesMs);
    setTapTimesMs(newTapTimesMs);
    playTouchTick();
    if (bpm === null) {
      endGesture();
    } else {
      applyEdit((jam) => setBpm(jam, bpm));
    }
  }

  const isTapping = tapTimesMs.length > 0;
  return (
    <PillButton
      icon={Pointer}
      label={isTapping ? 'Keep tapping' : 'Tap the beat'}
      variant={isTapping ? 'primary' : 'secondary'}
      onPress={handleTap}
    />
  );
}

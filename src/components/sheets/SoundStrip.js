import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getSoundNames } from '../../constants/sounds';
import { space } from '../../constants/tokens';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import { useSoundSelection } from '../../hooks/useSoundSelection';
import { clampNumber } from '../../utils/math';
import SoundCard from './SoundCard';

/** Narrow enough that a fourth and fifth card show at the edges of a 390 pt phone. */
const CARD_WIDTH = 110;
const CARD_GAP = space.sm;

/** The sounds of `track` in a row that keeps `soundIndex` centered. It previews the next on mount. */
export default function SoundStrip({ track, soundIndex }) {
  const { selectSound, previewSound, preloadAdjacentSounds } = useSoundSelection(track);
  const { fontScale } = useDeviceLayout();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const names = getSoundNames(track);
  const cardWidth = CARD_WIDTH * clampNumber(fontScale, 1, 2);

  // The opening preview stays marked until the selection first changes.
  const [initialIndex] = useState(soundIndex);
  const [hasSwitched, setHasSwitched] = useState(false);
  if (!hasSwitched && soundIndex !== initialIndex) {
    setHasSwitched(true);
  }
  const nextIndex = (initialIndex + 1) % names.length;

  useEffect(() => {
    previewSound(nextIndex);
    preloadAdjacentSounds(initialIndex);
  }, [previewSound, preloadAdjacentSounds, nextIndex, initialIndex]);

  const isScrollAnimated = useEffectEvent(() => hasSwitched && !isMotionReduced);
  useEffect(() => {
    const cardCenter = space.screen + soundIndex * (cardWidth + CARD_GAP) + cardWidth / 2;
    const x = Math.max(0, cardCenter - viewportWidth / 2);
    scrollRef.current.scrollTo({ x, animated: isScrollAnimated() });
  }, [soundIndex, cardWidth, viewportWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Sounds"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {names.map((name, index) => (
        <SoundCard
          key={name}
          track={track}
          soundIndex={index}
          name={name}
          width={cardWidth}
          isSelected={index === soundIndex}
          isPreviewed={!hasSwitched && index === nextIndex}
          onSelect={selectSound}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The strip runs to the edges of the sheet, and its padding leaves room for glow and badge.
  strip: { marginHorizontal: -space.screen, marginBottom: -12 },
  cards: { gap: CARD_GAP, paddingHorizontal: space.screen, paddingVertical: 10 },
});

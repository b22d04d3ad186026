import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HOLD_DURATION_MS } from '../../../constants/gestures';
import { palette, radii, trackColors } from '../../../constants/tokens';
import { useEditor, usePlayback } from '../../../contexts/stores';
import { getSection, getSectionLabel, isSectionFilled } from '../../../music/sections';
import { setColorAlpha } from '../../../utils/color';
import { TILE_PADDING } from './mapLayout';
import { getSectionSketch, SKETCH_STROKE_WIDTH, SKETCH_VIEW_BOX } from './sectionSketch';
import { isActionAvailable, SECTION_ACTIONS } from './useSectionActions';

const FILLED_COLOR = setColorAlpha(palette.primary, 0.36);

/** Returns null for a section without notes, which keeps the selected value stable. */
function getSectionWithNotes(jam, sectionId) {
  const section = jam && getSection(jam, sectionId);
  return section?.notes.length > 0 ? section : null;
}

const SectionSketch = memo(function SectionSketch({ section }) {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={SKETCH_VIEW_BOX}>
      {getSectionSketch(section).map(({ track, path }) => (
        <Path
          key={track}
          d={path}
          stroke={trackColors[track]}
          strokeWidth={SKETCH_STROKE_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
});

/**
 * One section of the map. It selects its own state, so that playback and edits render only the
 * tiles that change, and it is a plain Pressable, because 64 animated controls mount slowly.
 */
function SectionTile({
  sectionId,
  isEdited,
  hasCopiedSection,
  hasMenu,
  onSelect,
  onOpenMenu,
  onAction,
}) {
  const section = useEditor((state) => getSectionWithNotes(state.jam, sectionId));
  const isPlaying = usePlayback((state) => state.playingSectionId === sectionId);
  const isFilled = section !== null && isSectionFilled(section);
  const label = [
    `Section ${getSectionLabel(sectionId)}`,
    isFilled ? `${section.lengthSteps} steps` : 'empty',
    isEdited && 'editing',
    isPlaying && 'playing',
  ];
  const actions = SECTION_ACTIONS.filter(({ name }) =>
    isActionAvailable(name, { hasNotes: section !== null, hasCopiedSection })
  );

  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityActions={actions.map((action) => ({ name: action.name, label: action.label }))}
      onAccessibilityAction={(event) => onAction(event.nativeEvent.actionName, sectionId)}
      onPress={() => onSelect(sectionId)}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={() => onOpenMenu(sectionId)}
      style={({ pressed }) => [styles.target, pressed && styles.pressedTarget]}
    >
      <View
        style={[
          styles.tile,
          isFilled && styles.filledTile,
          isPlaying && styles.playingTile,
          isEdited && styles.editedTile,
          hasMenu && styles.menuTile,
        ]}
      >
        {isFilled && <SectionSketch section={section} />}
      </View>
      {isPlaying && (
        <View style={styles.playingBadge}>
          <Play size={8} color={palette.textOnBright} fill={palette.textOnBright} />
        </View>
      )}
    </Pressable>
  );
}

export default memo(SectionTile);

const styles = StyleSheet.create({
  target: { flex: 1, padding: TILE_PADDING },
  pressedTarget: { transform: [{ scale: 0.9 }] },
  tile: {
    flex: 1,
    padding: 3,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.card,
  },
  filledTile: { backgroundColor: FILLED_COLOR },
  playingTile: { borderColor: palette.live },
  editedTile: { borderColor: palette.text },
  menuTile: { borderColor: palette.primaryLight, backgroundColor: palette.primary },
  playingBadge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.live,
  },
});

import { memo, useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { DRUM_SETS } from '../../constants/drumSets';
import { fontFamilies, palette } from '../../constants/tokens';
import { useEditor, usePreferences } from '../../contexts/stores';
import { createCellGeometry } from './drawing/cellGeometry';
import { createCellPaths } from './drawing/createCellPaths';
import { createNotePaths } from './drawing/createNotePaths';
import { useJamKey, usePageNotes, usePageStyle, useSectionLength } from './gridHooks';

/** Pages overlap by this many points, so that a long note shows no seam between two pages. */
const PAGE_OVERLAP = 1;

const EmptyCells = memo(function EmptyCells({ jamKey, track, firstStep, stepCount, geometry }) {
  const { fills, dividers } = createCellPaths(jamKey, track, { firstStep, stepCount }, geometry);
  return (
    <>
      {fills.map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
      {dividers !== '' && <Path d={dividers} stroke={palette.textSecondary} strokeWidth={1} />}
    </>
  );
});

const MemoizedPath = memo(function MemoizedPath(pathProps) {
  return <Path {...pathProps} />;
});

const NoteLabel = memo(function NoteLabel({ text, left, top, width, height }) {
  const fontSize = Math.min(12, height * 0.56, (width * 1.04) / Math.max(2, text.length));
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.label,
        { left: left - 4, top, width: width + 8, lineHeight: height, fontSize },
      ]}
    >
      {text}
    </Text>
  );
});

/** Up to one bar of one lane: its empty cells and notes, as a few paths in one SVG. */
function LanePage({ lane, firstRow, stepWidth, ...page }) {
  const { track } = lane;
  const { sectionId, firstStep, stepCount } = page;
  const jamKey = useJamKey();
  const notes = usePageNotes(track, page);
  const sectionLength = useSectionLength(sectionId);
  const contrastBoost = usePreferences((state) => state.contrastBoost);
  const drumPads = useEditor(({ jam }) =>
    track === 'rhythm' ? DRUM_SETS[jam.tracks.rhythm.soundIndex].pads : null
  );
  const pageStyle = usePageStyle(page, stepWidth);
  const geometry = useMemo(
    () => createCellGeometry(lane, firstRow, firstStep, stepWidth),
    [lane, firstRow, firstStep, stepWidth]
  );
  const paths = createNotePaths(jamKey, notes, geometry, {
    contrastBoost,
    drumPads,
    sectionLength,
  });
  const size = { width: stepCount * stepWidth + PAGE_OVERLAP, height: lane.height };

  return (
    <Animated.View testID={`${track}-page`} style={[styles.page, size, pageStyle]}>
      <Svg {...size}>
        <EmptyCells {...{ jamKey, track, firstStep, stepCount, geometry }} />
        {[...paths.fills].map(([color, path]) => (
          <MemoizedPath key={color} testID={`${track}-notes`} d={path} fill={color} />
        ))}
        {paths.accents !== '' && contrastBoost && (
          <Path d={paths.accents} fill="none" stroke={palette.textOnBright} strokeWidth={3.4} />
        )}
        {paths.accents !== '' && (
          <MemoizedPath d={paths.accents} fill="none" stroke={palette.text} strokeWidth={2} />
        )}
        {paths.marks !== '' && (
          <MemoizedPath
            d={paths.marks}
            stroke={palette.inset}
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
        {[...paths.dots].map(([color, path]) => (
          <MemoizedPath key={color} d={path} fill={color} stroke={palette.scrim} strokeWidth={1} />
        ))}
        {paths.symbols !== '' && <MemoizedPath d={paths.symbols} fill={palette.textOnBright} />}
      </Svg>
      {paths.labels.map(({ note, ...label }) => (
        <NoteLabel key={`${note.row} ${note.step}`} {...label} />
      ))}
    </Animated.View>
  );
}

export default memo(LanePage);

const styles = StyleSheet.create({
  page: { position: 'absolute', overflow: 'hidden' },
  label: {
    position: 'absolute',
    color: palette.textOnBright,
    fontFamily: fontFamilies.bold,
    textAlign: 'center',
    includeFontPadding: false,
  },
});

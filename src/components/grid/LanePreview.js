import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { TRACK_ICONS } from '../../constants/icons';
import { TRACK_LABELS } from '../../constants/labels';
import { ROW_COUNTS, STEPS_PER_BEAT } from '../../constants/music';
import { palette, radii, trackColors } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { getSilenceReason } from '../../music/jam';
import { getNoteColor } from '../../music/noteColors';
import { setColorAlpha } from '../../utils/color';
import { createRange } from '../../utils/math';
import PressableScale from '../PressableScale';
import { appendPath, createLine } from './drawing/paths';
import { useGrid, useViewport } from './GridContext';
import { useJamKey, usePageNotes, usePageStyle } from './gridHooks';
import HelpLabel from './HelpLabel';
import LevelMeter from './LevelMeter';
import { SILENCE_LABELS } from './SilenceBadge';

const NOTE_THICKNESS = 4;
const NOTE_INSET = 3;
const VERTICAL_PADDING = 7;
const ROW_END_PADDING = 8;

const PreviewPage = memo(function PreviewPage({ track, stepWidth, height, ...page }) {
  const jamKey = useJamKey();
  const pageStyle = usePageStyle(page, stepWidth);
  const rowHeight = (height - 2 * VERTICAL_PADDING) / (ROW_COUNTS[track] - 1);
  const paths = new Map();
  for (const note of usePageNotes(track, page)) {
    const x = (note.step - page.firstStep) * stepWidth + NOTE_INSET;
    const y = height - VERTICAL_PADDING - note.row * rowHeight;
    const length = Math.max(0.1, note.lengthSteps * stepWidth - 2 * NOTE_INSET);
    appendPath(paths, getNoteColor(jamKey, note), createLine(x, y, length, 0));
  }
  const beatLines = createRange(page.stepCount / STEPS_PER_BEAT)
    .map((beat) => createLine(beat * STEPS_PER_BEAT * stepWidth + 0.5, 0, 0, height))
    .join('');
  return (
    <Animated.View style={[styles.page, pageStyle]}>
      <Svg width={page.stepCount * stepWidth} height={height}>
        <Path d={beatLines} stroke={palette.border} />
        {[...paths].map(([color, path]) => (
          <Path
            key={color}
            d={path}
            stroke={color}
            strokeWidth={NOTE_THICKNESS}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </Animated.View>
  );
});

/** A slim, live picture of a lane while another is enlarged. A tap enlarges this one. */
function LanePreview({ preview, layout }) {
  const { track, ...frame } = preview;
  const { boardStore } = useGrid();
  const pages = useViewport((state) => state.pages);
  const visibleStepCount = useViewport((state) => state.visibleStepCount);
  const silenceReason = useEditor(({ jam }) => getSilenceReason(jam, track));
  const { controls, cells } = layout.columns;
  const notesFrame = layout.hasPreviewRow
    ? { left: controls.width, width: frame.width - controls.width - ROW_END_PADDING }
    : { left: cells.left - frame.left, width: cells.width };
  const stepWidth = notesFrame.width / visibleStepCount;
  const color = trackColors[track];
  const Icon = silenceReason ? VolumeX : TRACK_ICONS[track];

  return (
    <PressableScale
      label={`${TRACK_LABELS[track]} lane`}
      aria-expanded={false}
      aria-valuetext={SILENCE_LABELS[silenceReason]}
      pressedScale={0.98}
      onPress={() => boardStore.getState().setEnlargedTrack(track)}
      style={[styles.preview, frame, { backgroundColor: setColorAlpha(color, 0.1) }]}
    >
      <View style={[styles.icon, { width: controls.width }]}>
        <Icon size={19} color={color} />
        <LevelMeter track={track} color={color} style={styles.meter} />
      </View>
      <HelpLabel color={color} style={[styles.helpLabel, { left: controls.width }]}>
        {TRACK_LABELS[track]}
      </HelpLabel>
      <View style={[styles.notes, notesFrame, silenceReason && styles.silent]}>
        {pages.map(({ key, ...page }) => (
          <PreviewPage
            key={key}
            track={track}
            stepWidth={stepWidth}
            height={frame.height}
            {...page}
          />
        ))}
      </View>
    </PressableScale>
  );
}

export default memo(LanePreview);

const styles = StyleSheet.create({
  preview: { position: 'absolute', borderRadius: radii.control },
  icon: { height: '100%', alignItems: 'center', justifyContent: 'center' },
  meter: { top: 8, bottom: 8, right: 1.5, width: 2.5 },
  helpLabel: { top: 15, paddingLeft: 12 },
  notes: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden', pointerEvents: 'none' },
  silent: { opacity: 0.35 },
  page: { position: 'absolute' },
});

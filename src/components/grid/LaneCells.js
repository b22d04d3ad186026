import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor, usePlayback } from '../../contexts/stores';
import { getSilenceReason } from '../../music/jam';
import CellCursor from './CellCursor';
import { useViewport } from './GridContext';
import { useFirstRow } from './gridHooks';
import LanePage from './LanePage';
import NotePulses from './NotePulses';
import SilenceBadge from './SilenceBadge';

/** The cells of one lane: its pages, the pulses of sounding notes and a screen-reader cursor. */
function LaneCells({ lane, top, width }) {
  const { track } = lane;
  const pages = useViewport((state) => state.pages);
  const stepWidth = width / useViewport((state) => state.visibleStepCount);
  const firstRow = useFirstRow(lane);
  const isPlaying = usePlayback((state) => state.isPlaying);
  const silenceReason = useEditor(({ jam }) => getSilenceReason(jam, track));
  const laneProps = { lane, firstRow, stepWidth };

  return (
    <CellCursor
      {...laneProps}
      testID={`${track}-cells`}
      style={[styles.lane, { top, width, height: lane.height }]}
    >
      <View aria-hidden style={[styles.pages, silenceReason && styles.silent]}>
        {pages.map(({ key, ...page }) => (
          <LanePage key={key} {...laneProps} {...page} />
        ))}
        {isPlaying && <NotePulses {...laneProps} />}
      </View>
      {silenceReason && <SilenceBadge reason={silenceReason} />}
    </CellCursor>
  );
}

export default memo(LaneCells);

const styles = StyleSheet.create({
  lane: { position: 'absolute', overflow: 'hidden' },
  pages: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  silent: { opacity: 0.35 },
});

import { StyleSheet, View } from 'react-native';
import { LOOP_MODE_LABELS } from '../../../constants/labels';
import { space } from '../../../constants/tokens';
import { useEditor } from '../../../contexts/stores';
import { updateJam } from '../../../music/jam';
import { getSectionLabel } from '../../../music/sections';
import { getLoopSectionIds, getTotalStepCount } from '../../../music/songOrder';
import { getStepSeconds } from '../../../music/timing';
import { formatDuration } from '../../../utils/text';
import SegmentedControl from '../../SegmentedControl';
import ControlHeading from '../../settings/ControlHeading';
import { createOptions } from '../../settings/options';

const LOOP_MODE_OPTIONS = createOptions(LOOP_MODE_LABELS);
const MAX_LISTED_SECTION_COUNT = 4;

/** Describes what the loop mode plays, such as "A1, A4 · 0:04". */
function getLoopSummary({ jam, sectionId }) {
  const sectionIds = getLoopSectionIds(jam, jam.loopMode, sectionId);
  const sections =
    sectionIds.length > MAX_LISTED_SECTION_COUNT
      ? `${sectionIds.length} sections`
      : sectionIds.map(getSectionLabel).join(', ');
  const seconds = getTotalStepCount(jam, sectionIds) * getStepSeconds(jam.bpm);
  return `${sections} · ${formatDuration(seconds)}`;
}

/** Picks section, bank or song looping. The choice is saved, but is not an undo step. */
export default function LoopModeControl() {
  const loopMode = useEditor((state) => state.jam?.loopMode);
  const summary = useEditor((state) => state.jam && getLoopSummary(state));
  const applyUntrackedEdit = useEditor((state) => state.applyUntrackedEdit);
  return (
    <View style={styles.control}>
      <ControlHeading title="Loop" detail={summary} />
      <SegmentedControl
        label="Loop"
        options={LOOP_MODE_OPTIONS}
        value={loopMode}
        onChange={(value) => applyUntrackedEdit((jam) => updateJam(jam, { loopMode: value }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: space.sm },
});

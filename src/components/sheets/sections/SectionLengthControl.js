import { StyleSheet, View } from 'react-native';
import { STEPS_PER_BAR } from '../../../constants/music';
import { space } from '../../../constants/tokens';
import { useEditor } from '../../../contexts/stores';
import { getSection, getSectionLabel, setSectionLength } from '../../../music/sections';
import { formatCount } from '../../../utils/text';
import SegmentedControl from '../../SegmentedControl';
import ControlHeading from '../../settings/ControlHeading';
import { GRID_LENGTH_OPTIONS } from '../../settings/options';

function getLengthSummary({ notes, lengthSteps }) {
  const hiddenNoteCount = notes.filter((note) => note.step >= lengthSteps).length;
  if (hiddenNoteCount > 0) {
    return `${formatCount(hiddenNoteCount, 'note')} hidden, not lost`;
  }
  return lengthSteps < STEPS_PER_BAR
    ? 'Half a bar'
    : formatCount(lengthSteps / STEPS_PER_BAR, 'bar');
}

/** Sets the length of section `sectionId`, and says when that hides notes. */
export default function SectionLengthControl({ sectionId }) {
  const lengthSteps = useEditor(({ jam }) => jam && getSection(jam, sectionId).lengthSteps);
  const summary = useEditor(({ jam }) => jam && getLengthSummary(getSection(jam, sectionId)));
  const applyEdit = useEditor((state) => state.applyEdit);
  const title = `Steps in ${getSectionLabel(sectionId)}`;
  return (
    <View style={styles.control}>
      <ControlHeading title={title} detail={summary} />
      <SegmentedControl
        label={title}
        options={GRID_LENGTH_OPTIONS}
        value={lengthSteps}
        onChange={(value) =>
          applyEdit((jam) => setSectionLength(jam, sectionId, value), { sectionId })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: space.sm },
});

import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { SECTIONS_PER_BANK } from '../../../constants/music';
import { palette } from '../../../constants/tokens';
import { useEditor, usePlayback } from '../../../contexts/stores';
import {
  getSection,
  getSectionAddress,
  getSectionId,
  getSectionLabel,
  isSectionFilled,
} from '../../../music/sections';
import { createRange } from '../../../utils/math';
import BarChip, { BarText } from './BarChip';

/** Names the edited section, and pictures its bank: edited, playing, filled and empty sections. */
export default function SectionChip({ onPress, style }) {
  const editedId = useEditor((state) => state.sectionId);
  const playingId = usePlayback((state) => state.playingSectionId);
  const { bank } = getSectionAddress(editedId);
  const sectionIds = createRange(SECTIONS_PER_BANK).map((index) => getSectionId({ bank, index }));
  const filledIds = useEditor(
    useShallow(({ jam }) =>
      sectionIds.filter((id) => id !== editedId && isSectionFilled(getSection(jam, id)))
    )
  );
  const label = getSectionLabel(editedId);

  return (
    <BarChip
      label={`Sections, ${label}`}
      helpText="Bank and section"
      onPress={onPress}
      style={style}
    >
      <BarText variant="subheading" style={styles.label}>
        {label}
      </BarText>
      <View style={styles.pips}>
        {sectionIds.map((sectionId) => (
          <View
            key={sectionId}
            style={[
              styles.pip,
              filledIds.includes(sectionId) && styles.filledPip,
              sectionId === playingId && styles.playingPip,
              sectionId === editedId && styles.editedPip,
            ]}
          />
        ))}
      </View>
    </BarChip>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 26, flexShrink: 0, fontSize: 15 },
  pips: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  pip: { flex: 1, height: 14, borderRadius: 3, backgroundColor: palette.controlStrong },
  filledPip: { height: 18, backgroundColor: palette.primaryLight },
  playingPip: { height: 18, backgroundColor: palette.live },
  editedPip: { height: 22, backgroundColor: palette.text },
});

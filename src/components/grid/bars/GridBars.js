import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/tokens';
import { useDeviceLayout } from '../../../hooks/useDeviceLayout';
import BarChip from './BarChip';
import HelpButton from './HelpButton';
import HistoryButtons from './HistoryButtons';
import JamChip from './JamChip';
import KeyChip from './KeyChip';
import LoopButton from './LoopButton';
import PlayButton from './PlayButton';
import SectionChip from './SectionChip';
import TempoChip from './TempoChip';

/** From this width, every control fits in the top bar. */
const MIN_SINGLE_BAR_WIDTH = 640;
const MIN_UNCRAMPED_WIDTH = 370;
const MIN_UNCRAMPED_SINGLE_BAR_WIDTH = 800;
const MIN_ROOMY_BAR_WIDTH = 1000;

/** Lays the Grid's controls around `children`: one top bar if it fits, else top and bottom. */
export default function GridBars({ isPlugin, onOpenSheet, children }) {
  const { width, isTablet } = useDeviceLayout();
  const isSingleBar = width >= MIN_SINGLE_BAR_WIDTH;
  const isCramped = width < (isSingleBar ? MIN_UNCRAMPED_SINGLE_BAR_WIDTH : MIN_UNCRAMPED_WIDTH);
  const singleBarChipStyle = width >= MIN_ROOMY_BAR_WIDTH ? styles.wideSections : styles.sections;

  const jamControls = (
    <>
      <JamChip isPlugin={isPlugin} isCramped={isCramped} />
      <KeyChip isCramped={isCramped} onPress={() => onOpenSheet({ name: 'key' })} />
      <HistoryButtons isNarrow={!isTablet} />
      <BarChip
        label="Share"
        helpText="Share"
        icon={Share}
        onPress={() => onOpenSheet({ name: 'share' })}
      />
      <BarChip
        label="More"
        helpText="More"
        icon={Ellipsis}
        onPress={() => onOpenSheet({ name: 'more' })}
      />
      {isTablet && <HelpButton />}
    </>
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.bar, isTablet && styles.tabletBar]}>
        <PlayButton />
        <TempoChip onPress={() => onOpenSheet({ name: 'tempo' })} />
        <LoopButton />
        <SectionChip
          onPress={() => onOpenSheet({ name: 'sections' })}
          style={isSingleBar ? singleBarChipStyle : styles.flexibleSections}
        />
        {isSingleBar && jamControls}
      </View>
      {children}
      {!isSingleBar && <View style={[styles.bar, styles.bottomBar]}>{jamControls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingBottom: space.xs },
  bar: {
    flexDirection: 'row',
    gap: 6,
    paddingTop: space.xs,
    paddingHorizontal: space.sm,
    zIndex: 1,
  },
  // The bottom padding is always reserved for the help labels.
  tabletBar: { paddingTop: space.sm, paddingBottom: space.md, paddingHorizontal: space.md },
  bottomBar: { paddingTop: space.sm },
  flexibleSections: { flex: 1 },
  sections: { width: 120, flexShrink: 1 },
  wideSections: { width: 200 },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, space, TOUCH_TARGET_SIZE } from '../../constants/tokens';
import { usePageLayout } from '../../hooks/usePageLayout';
import { getKeyName } from '../../music/noteNames';
import BottomSheet from '../BottomSheet';
import KeyModeControls from '../settings/KeyModeControls';
import KeyRootButton from '../settings/KeyRootButton';
import { getKeyTones, INTERVAL_MODE_DESCRIPTIONS } from '../settings/keyTones';
import { useColumnCount } from '../settings/useColumnCount';
import { useKeyEditor } from '../settings/useKeyEditor';
import SectionPreview from './SectionPreview';

const WIDE_SHEET_WIDTH = 750;

/** The width of both mode controls on one line, at the default text size. */
const MODE_LINE_WIDTH = 460;

function KeyRootPicker({ jamKey, isOneRow, onChange }) {
  return (
    <View role="radiogroup" aria-label="Key" style={styles.roots}>
      {getKeyTones(jamKey).map((tone) => (
        <KeyRootButton
          key={tone.pitchClass}
          tone={tone}
          isSelected={tone.pitchClass === jamKey.keyRoot}
          cornerRadius={radii.control}
          onSelect={(keyRoot) => onChange({ keyRoot })}
          style={[styles.root, isOneRow && styles.rootInOneRow]}
        />
      ))}
    </View>
  );
}

function ScrollingModeControls(controlProps) {
  const { fontScale } = usePageLayout();
  return (
    <ScrollView horizontal style={styles.modeScroller} contentContainerStyle={styles.modeLine}>
      <KeyModeControls
        isHorizontal
        style={{ width: MODE_LINE_WIDTH * fontScale }}
        {...controlProps}
      />
    </ScrollView>
  );
}

/**
 * The key controls in a low sheet, so that the notes change color in view. On a short screen the
 * modes scroll on one line; on a phone's side, where any sheet covers the notes, it draws them.
 */
export default function KeySheet({ onClose }) {
  const [jamKey, changeKey] = useKeyEditor();
  const { isShortScreen } = usePageLayout();
  const isWide = useColumnCount() > 1;
  if (!jamKey) {
    return null;
  }
  return (
    <BottomSheet
      title={getKeyName(jamKey)}
      subtitle={INTERVAL_MODE_DESCRIPTIONS[jamKey.intervalMode]}
      isDimmed={false}
      maxWidth={isWide ? WIDE_SHEET_WIDTH : undefined}
      onClose={onClose}
    >
      <View style={styles.content}>
        {isShortScreen && isWide && <SectionPreview jamKey={jamKey} />}
        <View style={styles.controls}>
          <KeyRootPicker jamKey={jamKey} isOneRow={isWide} onChange={changeKey} />
          {isShortScreen && !isWide ? (
            <ScrollingModeControls jamKey={jamKey} onChange={changeKey} />
          ) : (
            <KeyModeControls jamKey={jamKey} onChange={changeKey} isHorizontal={isWide} />
          )}
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: 12, paddingTop: 6 },
  controls: { flex: 1, gap: 12 },
  roots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 6 },
  root: { width: '15.2%', minWidth: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  rootInOneRow: { width: '7.5%' },
  modeScroller: { marginHorizontal: -space.screen },
  modeLine: { paddingHorizontal: space.screen },
});

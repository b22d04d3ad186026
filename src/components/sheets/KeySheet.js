import { StyleSheet, View } from 'react-native';
import { radii, TOUCH_TARGET_SIZE } from '../../constants/tokens';
import { getKeyName } from '../../music/noteNames';
import BottomSheet from '../BottomSheet';
import KeyModeControls from '../settings/KeyModeControls';
import KeyRootButton from '../settings/KeyRootButton';
import { getKeyTones, INTERVAL_MODE_DESCRIPTIONS } from '../settings/keyTones';
import { useColumnCount } from '../settings/useColumnCount';
import { useJamKey } from '../settings/useJamKey';

const WIDE_SHEET_WIDTH = 720;

/** The key controls in a low sheet, so that the notes change color in view. */
export default function KeySheet({ onClose }) {
  const [jamKey, changeKey] = useJamKey();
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
      <View role="radiogroup" aria-label="Key" style={styles.roots}>
        {getKeyTones(jamKey).map((tone) => (
          <KeyRootButton
            key={tone.pitchClass}
            tone={tone}
            isSelected={tone.pitchClass === jamKey.keyRoot}
            cornerRadius={radii.control}
            onSelect={(keyRoot) => changeKey({ keyRoot })}
            style={[styles.root, isWide && styles.rootInOneRow]}
          />
        ))}
      </View>
      <KeyModeControls jamKey={jamKey} onChange={changeKey} isHorizontal={isWide} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  roots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 6,
    paddingTop: 6,
  },
  root: { width: '15.2%', minWidth: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  rootInOneRow: { width: '7.5%' },
});

import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheetCustom } from 'react-native-actionsheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, space } from '../../constants/tokens';
import { usePageLayout } from '../../hooks/usePageLayout';
import { clampNumber } from '../../utils/math';
import AppText from '../AppText';
import IconBadge from '../IconBadge';

/** One line at this scale fits every row height, so only the two-line title grows. */
const MAX_FONT_SCALE = 1.5;
const HEIGHTS = { title: 68, row: 56, cancel: 52 };
/** All five actions fit on a phone in landscape. */
const COMPACT_HEIGHTS = { title: 52, row: 44, cancel: 44 };

/** The library sizes the sheet by adding up these heights and margins, so each is a number. */
function useSheetStyles() {
  const insets = useSafeAreaInsets();
  const { fontScale, isRotatedPhone } = usePageLayout();
  const { title, row, cancel } = isRotatedPhone ? COMPACT_HEIGHTS : HEIGHTS;
  const scale = clampNumber(fontScale, 1, MAX_FONT_SCALE);
  return {
    ...sheetStyles,
    titleBox: { ...sheetStyles.titleBox, height: title * scale },
    buttonBox: { ...sheetStyles.buttonBox, height: row },
    cancelButtonBox: {
      ...sheetStyles.cancelButtonBox,
      height: cancel,
      marginBottom: Math.max(insets.bottom, space.md),
    },
  };
}

function SheetText(textProps) {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} />;
}

/** Returns an element without a custom wrapper, since TouchableHighlight sets its `style`. */
function renderAction({ label, icon, iconColor }) {
  return (
    <View style={styles.action}>
      <IconBadge icon={icon} color={iconColor} size={38} />
      <SheetText variant="label" style={styles.actionLabel}>
        {label}
      </SheetText>
    </View>
  );
}

/**
 * A jam's `actions`, each { label, icon, iconColor, onPress }, shown on mount. The sheet is a
 * native modal, and iOS cannot present the share sheet while it closes, so no action may do that.
 */
export default function JamActionSheet({ title, actions, onClose }) {
  const sheetRef = useRef(null);

  useEffect(() => {
    sheetRef.current.show();
  }, []);

  function handlePress(index) {
    onClose();
    actions[index]?.onPress();
  }

  const cancelOption = (
    <SheetText variant="subheading" style={styles.cancelLabel}>
      Cancel
    </SheetText>
  );
  return (
    <ActionSheetCustom
      ref={sheetRef}
      title={
        <SheetText variant="subheading" role="heading" numberOfLines={2}>
          {title}
        </SheetText>
      }
      options={[...actions.map(renderAction), cancelOption]}
      cancelButtonIndex={actions.length}
      buttonUnderlayColor={palette.controlStrong}
      styles={useSheetStyles()}
      onPress={handlePress}
    />
  );
}

const sheetStyles = StyleSheet.create({
  overlay: { opacity: 1, backgroundColor: palette.scrim },
  wrapper: { justifyContent: 'center' },
  body: {
    maxWidth: 560,
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.sheet,
    boxShadow: `0 0 0 1px ${palette.border}`,
  },
  titleBox: {
    alignItems: 'stretch',
    paddingTop: space.sm,
    paddingHorizontal: 12,
    backgroundColor: 'transparent',
  },
  buttonBox: {
    alignItems: 'stretch',
    marginTop: 0,
    borderRadius: radii.card,
    backgroundColor: 'transparent',
  },
  cancelButtonBox: {
    marginTop: 12,
    marginHorizontal: 12,
    borderRadius: radii.pill,
    backgroundColor: palette.control,
  },
});

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: 12 },
  actionLabel: { flex: 1 },
  cancelLabel: { fontSize: 16 },
});

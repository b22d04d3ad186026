import { useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_NAME_LENGTH } from '../../constants/music';
import { MAX_CONTENT_WIDTH, palette, radii, space } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { getNameLength } from '../../services/library/jamNames';
import AppText from '../AppText';
import PillButton from '../PillButton';
import TextField from './TextField';

/** The action sheet's modal holds the input focus until it has closed, which defeats autoFocus. */
const FOCUS_DELAY_MS = 150;

function getNameError(nameLength) {
  if (nameLength === 0) {
    return 'Give your jam a name';
  }
  return nameLength > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer` : null;
}

/**
 * Asks for a jam's name at the top of the screen, clear of the keyboard. A tap outside does not
 * close it, so typed text is lost only by cancelling.
 */
export default function RenameDialog({ name, onRename, onClose }) {
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const [text, setText] = useState(name);
  const nameLength = getNameLength(text);
  const error = getNameError(nameLength);
  const inputRef = useRef(null);
  useAndroidBackButton(onClose);

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (error) {
      screenReader.announce(error);
    }
  }, [error, screenReader]);

  function submitName() {
    if (!error) {
      onClose();
      onRename(text);
    }
  }

  const safeArea = {
    paddingTop: insets.top + space.sm,
    paddingLeft: insets.left + 12,
    paddingRight: insets.right + 12,
  };
  const hintColor = error ? palette.error : palette.textSecondary;
  return (
    <KeyboardAvoidingView
      accessibilityViewIsModal
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={safeArea}>
        <View role="dialog" style={styles.dialog}>
          <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
            Rename jam
          </AppText>
          <View style={styles.form}>
            <View style={styles.field}>
              <TextField
                ref={inputRef}
                label="Name"
                placeholder="Name"
                value={text}
                isInvalid={error !== null}
                onChangeText={setText}
                onSubmitEditing={submitName}
                selectTextOnFocus
                enterKeyHint="done"
                submitBehavior="submit"
              />
              <View style={styles.hints}>
                <AppText variant="caption" color={hintColor} style={styles.error}>
                  {error}
                </AppText>
                <AppText variant="caption" color={hintColor}>
                  {`${nameLength} of ${MAX_NAME_LENGTH}`}
                </AppText>
              </View>
            </View>
            <View style={styles.buttons}>
              <PillButton
                label="Cancel"
                variant="secondary"
                isCompact
                onPress={onClose}
                style={styles.button}
              />
              <PillButton
                label="Save"
                isCompact
                disabled={error !== null}
                onPress={submitName}
                style={styles.button}
              />
            </View>
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  dialog: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 12,
    padding: space.screen,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.sheet,
  },
  // The buttons sit beside the field where there is room, which keeps them above a landscape keyboard.
  form: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 12 },
  field: { flexGrow: 3, flexBasis: 240, gap: 6 },
  hints: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs },
  error: { flex: 1 },
  buttons: { flexGrow: 1, flexBasis: 210, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});

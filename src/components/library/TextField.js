import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { palette, radii, space, textVariants, TOUCH_TARGET_SIZE } from '../../constants/tokens';
import IconButton from '../IconButton';

/** A one-line input with an optional leading `icon` and a button that clears it. */
export default function TextField({
  label,
  icon: Icon,
  value,
  isInvalid = false,
  onChangeText,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {Icon && <Icon size={18} color={palette.textSecondary} />}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="off"
        disableFullscreenUI
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.textSecondary}
        selectionColor={palette.primaryLight}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label={`Clear ${label.toLowerCase()}`}
          color={palette.textSecondary}
          backgroundColor="transparent"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.controlStrong,
    backgroundColor: palette.inset,
  },
  focused: { borderColor: palette.primaryLight },
  invalid: { borderColor: palette.error },
  input: {
    ...textVariants.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import { Text } from 'react-native';
import { palette, textVariants } from '../constants/tokens';

/** Text in the app's typeface. `variant` is a key of `textVariants`. */
export default function AppText({ variant = 'body', color = palette.text, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[textVariants[variant], { color }, style]}
    />
  );
}

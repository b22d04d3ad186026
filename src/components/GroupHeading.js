import { StyleSheet } from 'react-native';
import { palette, space } from '../constants/tokens';
import AppText from './AppText';

/** The small capitals above a group of controls. */
export default function GroupHeading({ style, children }) {
  return (
    <AppText
      variant="overline"
      role="heading"
      color={palette.textSecondary}
      style={[styles.heading, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
});

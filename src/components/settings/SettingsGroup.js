import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import ControlHeading from './ControlHeading';

/** Cards under one heading. `detail` says what they apply to. */
export default function SettingsGroup({ title, detail, children }) {
  return (
    <View style={styles.group}>
      <ControlHeading title={title} detail={detail} style={styles.heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10, paddingTop: space.sm },
  heading: { minHeight: 16, paddingHorizontal: space.xs },
});

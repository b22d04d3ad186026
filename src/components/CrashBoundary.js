import * as SplashScreen from 'expo-splash-screen';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { palette, space } from '../constants/tokens';
import PillButton from './PillButton';
import StatusMessage from './StatusMessage';

/**
 * Shows a recovery screen after a render error. `children` is a function of
 * { startsWithNewJam }, which is true when the user chose to leave the jam that was open.
 */
export default class CrashBoundary extends Component {
  state = { hasError: false, startsWithNewJam: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    // An error during launch would otherwise stay behind the splash screen.
    SplashScreen.hide();
  }

  restartApp(startsWithNewJam) {
    this.setState({ hasError: false, startsWithNewJam });
  }

  render() {
    const { hasError, startsWithNewJam } = this.state;
    if (!hasError) {
      return this.props.children({ startsWithNewJam });
    }
    return (
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <StatusMessage
          icon={LifeBuoy}
          color={palette.error}
          title="Something went wrong"
          message="Your jams are still on this device. If this keeps happening, start with a new jam."
        >
          <PillButton label="Try again" onPress={() => this.restartApp(false)} />
          <PillButton
            label="Start with a new jam"
            variant="secondary"
            onPress={() => this.restartApp(true)}
          />
        </StatusMessage>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flexGrow: 1, padding: space.xl },
});

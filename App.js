import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/CrashBoundary';
import { palette } from './src/constants/tokens';
import { ServicesContext } from './src/contexts/ServicesContext';
import AppRoot from './src/screens/AppRoot';

/** The root component. The entry point hands it the device `services`. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <CrashBoundary>
        {({ startsWithNewJam }) => (
          <SafeAreaProvider>
            <ServicesContext value={services}>
              <AppRoot startsWithNewJam={startsWithNewJam} />
            </ServicesContext>
          </SafeAreaProvider>
        )}
      </CrashBoundary>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.background },
});

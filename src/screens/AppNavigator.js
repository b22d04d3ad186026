import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { palette, space } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { useIncomingLinks } from '../hooks/useIncomingLinks';
import AboutScreen from './AboutScreen';
import ExamplesScreen from './ExamplesScreen';
import ExportScreen from './ExportScreen';
import GestureGuideScreen from './GestureGuideScreen';
import GridScreen from './GridScreen';
import ImportScreen from './ImportScreen';
import JamLibraryScreen from './JamLibraryScreen';
import MidiSetupScreen from './MidiSetupScreen';
import PluginScreen from './PluginScreen';
import ProScreen from './ProScreen';
import SettingsScreen from './SettingsScreen';

const Stack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.background },
};

// The back swipe starts in the screen's padding only, so that it takes no slider's thumb.
const SCREEN_OPTIONS = {
  headerShown: false,
  gestureResponseDistance: space.screen,
  cardStyle: { flex: 1 },
};
const REDUCED_MOTION_OPTIONS = { ...SCREEN_OPTIONS, animation: 'none' };

/** The routes. Inside a host app the first route is the Plugin view. */
export default function AppNavigator() {
  const { hostTransport } = useServices();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useIncomingLinks(navigationRef, isNavigationReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsNavigationReady(true)}
    >
      <Stack.Navigator screenOptions={isMotionReduced ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS}>
        <Stack.Screen name="Grid" component={hostTransport ? PluginScreen : GridScreen} />
        <Stack.Screen name="Library" component={JamLibraryScreen} />
        <Stack.Screen name="Examples" component={ExamplesScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="GestureGuide" component={GestureGuideScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="MidiSetup" component={MidiSetupScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Pro" component={ProScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

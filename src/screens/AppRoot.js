import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import ToastHost from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import StoreProviders from '../contexts/StoreProviders';
import { useAppStores } from '../hooks/useAppStores';
import AppNavigator from './AppNavigator';

const FONT_ASSETS = { Montserrat_500Medium, Montserrat_600SemiBold, Montserrat_700Bold };

/** Keeps the splash screen up until the fonts and the open jam have loaded. */
export default function AppRoot({ startsWithNewJam = false }) {
  const stores = useAppStores(useServices(), { startsWithNewJam });
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = stores !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    <>
      {isReady && (
        <StoreProviders stores={stores}>
          <AppNavigator />
        </StoreProviders>
      )}
      <ToastHost />
    </>
  );
}

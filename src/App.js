import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen } from './components/common/Screen.js';
import { LoadingView } from './components/common/StateView.js';
import { ToastHost } from './components/common/ToastHost.js';
import { ScreenShield } from './components/common/TouchShield.js';
import { PaletteProvider, usePalette } from './context/PaletteContext.js';
import { ServiceProvider } from './context/ServiceContext.js';
import { useOpenLibrary } from './hooks/useOpenLibrary.js';
import { setAppLanguage } from './i18n.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { RecoveryBoundary } from './screens/startup/RecoveryBoundary.js';
import { StartFailureScreen } from './screens/startup/StartFailureScreen.js';
import { FONT_FILES } from './styles/fonts.js';

function LibraryGate({ adapters }) {
  const { context, error, reopenLibrary } = useOpenLibrary(adapters);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...MaterialCommunityIcons.font });
  const isReady = Boolean((context || error) && (areFontsLoaded || fontError));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) {
    return (
      <Screen>
        <LoadingView />
      </Screen>
    );
  }
  if (error) return <StartFailureScreen error={error} onRetry={reopenLibrary} />;
  return (
    <RecoveryBoundary>
      <ServiceProvider context={context}>
        <RootNavigator />
      </ServiceProvider>
    </RecoveryBoundary>
  );
}

function PaletteStatusBar() {
  return <StatusBar style={usePalette().isDark ? 'light' : 'dark'} />;
}

/** The whole app. `adapters` are the phone's own from index.js, or stand-ins. */
export function App({ adapters }) {
  // The system restarts the app when the phone's language changes, so it is read once.
  useState(() => setAppLanguage(adapters.deviceLocale.getLanguageCode()));
  const { PdfReaderHost } = adapters;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaletteProvider>
            <PaletteStatusBar />
            {PdfReaderHost && <PdfReaderHost />}
            <LibraryGate adapters={adapters} />
            <ToastHost />
            <ScreenShield />
          </PaletteProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

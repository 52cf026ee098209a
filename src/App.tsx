import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { AppearanceProvider } from './components/common/AppearanceProvider';
import { AppSnackbar } from './components/common/AppSnackbar';
import { selectLanguage, type Language } from './domain/language';
import { createQueryClient } from './hooks/useData';
import { RuntimeContext } from './hooks/useRuntime';
import { useSetting } from './hooks/useSettings';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './platform/appServices';
import { CrashScreen } from './screens/startup/CrashScreen';
import { StartupFailureScreen } from './screens/startup/StartupFailureScreen';
import { THEME_COLORS } from './theme/colors';
import { createNavigationTheme } from './theme/libraryThemes';

function RunningApp({ deviceLanguage }: { deviceLanguage: Language }) {
  const language = useSetting('language');
  const theme = useSetting('theme');
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = theme === 'system' ? systemTheme : theme;
  const navigationTheme = useMemo(() => createNavigationTheme(themeName), [themeName]);
  return (
    <AppearanceProvider
      themeName={themeName}
      language={language === 'system' ? deviceLanguage : language}
    >
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {/* Android rotates the app on large screens, which can put a cutout at the side. */}
        <SafeAreaView edges={['left', 'right']} style={styles.root}>
          <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <RootNavigator />
          </NavigationContainer>
        </SafeAreaView>
      </ErrorBoundary>
      <AppSnackbar />
    </AppearanceProvider>
  );
}

export function App({ services }: { services: AppServices }) {
  const [queryClient] = useState(createQueryClient);
  const { result, retry } = useStartup(services);
  const deviceLanguage = selectLanguage(services.locale.getLanguageCodes());
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {result?.status === 'ready' && (
          <RuntimeContext value={result.runtime}>
            <QueryClientProvider client={queryClient}>
              <RunningApp deviceLanguage={deviceLanguage} />
            </QueryClientProvider>
          </RuntimeContext>
        )}
        {result?.status === 'failed' && (
          <AppearanceProvider themeName="dark" language={deviceLanguage}>
            <StartupFailureScreen services={services} failure={result} onRetry={retry} />
          </AppearanceProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

// Matches the native launch screen, which it replaces while the databases open.
const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: THEME_COLORS.dark.background },
});

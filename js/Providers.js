import {QueryClientProvider} from '@tanstack/react-query';
import {useMemo} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider, useSelector} from 'react-redux';
import {ConfirmProvider, ToastHost} from './base/components';
import {createLocale, LocaleContext} from './base/i18n';
import {PlatformProvider, usePlatform} from './base/platform/PlatformContext';
import {ServicesContext} from './base/ServicesContext';
import {selectLanguage} from './features/settings/preferencesSlice';
import {ThemeProvider, useTheme} from './base/theme';
import {createPaperTheme} from './base/theme/libraryThemes';

/** Every context that a screen relies on. `safeAreaMetrics` applies until the real insets are measured. */
export function Providers({services, safeAreaMetrics = initialWindowMetrics, children}) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const KeyboardProvider = services.platform.keyboard.Provider;
  return (
    <ServicesContext value={services}>
      <PlatformProvider platform={services.platform}>
        <StoreProvider store={services.store}>
          <QueryClientProvider client={services.queryClient}>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider initialMetrics={safeAreaMetrics}>
                <KeyboardProvider>
                  <ThemeProvider scheme={scheme}>
                    <InterfaceProviders>{children}</InterfaceProviders>
                  </ThemeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </StoreProvider>
      </PlatformProvider>
    </ServicesContext>
  );
}

function InterfaceProviders({children}) {
  const theme = useTheme();
  const {device} = usePlatform();
  const languageTag = useSelector(selectLanguage) ?? device.getLanguageTag();
  const locale = useMemo(() => createLocale(languageTag), [languageTag]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <LocaleContext value={locale}>
      <PaperProvider theme={paperTheme}>
        <ConfirmProvider>{children}</ConfirmProvider>
        <ToastHost />
      </PaperProvider>
    </LocaleContext>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});

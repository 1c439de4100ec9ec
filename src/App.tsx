import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastHost } from './components/Toast';
import { NativeViewsContext, ServicesContext } from './hooks/services';
import type { Services } from './lib/createServices';
import type { NativeViews } from './native/views';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider, useTheme } from './themes/ThemeProvider';

interface AppProps {
  services: Services;
  views: NativeViews;
  initialMetrics?: Metrics | null;
}

export function App({ services, views, initialMetrics }: AppProps) {
  const { colorMode, themeColor } = useStore(services.preferences);
  useEffect(() => {
    void services.start();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ServicesContext value={services}>
          <NativeViewsContext value={views}>
            <I18nextProvider i18n={services.i18n}>
              <ThemeProvider colorMode={colorMode} themeColor={themeColor}>
                <ThemedStatusBar />
                <RootNavigator />
                <ToastHost />
              </ThemeProvider>
            </I18nextProvider>
          </NativeViewsContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}

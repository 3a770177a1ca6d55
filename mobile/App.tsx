import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashNotice } from './src/components/CrashNotice';
import { PAPER_ICONS } from './src/components/Icon';
import { Toasts } from './src/components/Toasts';
import { queryClient } from './src/data/cache';
import { useStartup } from './src/hooks/useStartup';
import { Navigation } from './src/navigation/Navigation';
import * as features from './src/screens';
import { UpdateGate } from './src/screens/identity/accounts/UpdateGate';
import { ServicesContext, type Services } from './src/services';
import { useTheme } from './src/theme';

const FEATURES = Object.values(features);

export function App({ services }: { services: Services }): ReactNode {
  const theme = useTheme();
  const ready = useStartup(services, features);
  if (!ready) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={theme.paper} settings={PAPER_ICONS}>
              <StatusBar style={theme.dark ? 'light' : 'dark'} />
              <ErrorBoundary FallbackComponent={CrashNotice}>
                <UpdateGate>
                  <Navigation features={FEATURES} />
                </UpdateGate>
              </ErrorBoundary>
            </PaperProvider>
            <Toasts />
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { GradientBackground } from '../components/layout/GradientBackground';
import { AccountContext, useServices } from '../hooks/services';
import { StorageErrorScreen } from '../screens/session/StorageErrorScreen';
import { UnsupportedDeviceScreen } from '../screens/session/UnsupportedDeviceScreen';
import { useTheme } from '../themes/ThemeProvider';
import { GuestNavigator } from './GuestNavigator';
import { ResidentNavigator } from './ResidentNavigator';

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, primary: colors.primary, background: colors.background },
    };
  }, [scheme, colors]);
}

/** Chooses what to show from the state of the session. */
export function RootNavigator() {
  const { device, session, publicQueryClient } = useServices();
  const state = useStore(session.store);
  const theme = useNavigationTheme();
  // Read only when the state changes: an account is closed a moment before its state follows.
  const account = useMemo(
    () => (state.status === 'signedIn' ? session.getAccount() : undefined),
    [session, state],
  );

  if (device.isTablet) {
    return <UnsupportedDeviceScreen />;
  }
  if (state.status === 'loading') {
    return <GradientBackground />;
  }
  if (state.status === 'storageUnreadable') {
    return <StorageErrorScreen />;
  }
  // The key gives each account and each guest state a fresh tree and navigation history.
  return (
    <QueryClientProvider
      key={account?.profileId ?? state.status}
      client={account?.queryClient ?? publicQueryClient}
    >
      <AccountContext value={account}>
        <NavigationContainer theme={theme}>
          {account ? (
            <ResidentNavigator />
          ) : (
            <GuestNavigator isSignedOut={state.status === 'signedOut'} />
          )}
        </NavigationContainer>
      </AccountContext>
    </QueryClientProvider>
  );
}

import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountGate, ProfileGate } from '@/features/account';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RecoveryBoundary, SheetProvider, ToastProvider } from '@/shared/components';
import { ServicesContext } from '@/shared/state';
import { colors } from '@/shared/theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    border: colors.border,
  },
};

// Mounted once per signed-in user, so that no cached response, toast or sheet outlives its account.
function SignedInApp() {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { retry: false, networkMode: 'always' },
          mutations: { networkMode: 'always', gcTime: 0 },
        },
      }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={NAVIGATION_THEME}>
        <ToastProvider>
          <SheetProvider>
            <ProfileGate>
              <RootNavigator />
            </ProfileGate>
          </SheetProvider>
        </ToastProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}

export function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <RecoveryBoundary>
              <AccountGate>
                <RecoveryBoundary>
                  <SignedInApp />
                </RecoveryBoundary>
              </AccountGate>
            </RecoveryBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

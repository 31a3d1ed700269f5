import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SessionContext, useServices } from '../hooks/useServices';
import { SplashScreen } from '../screens/auth/SplashScreen';
import { useTheme } from '../theme';
import { AuthStack } from './AuthStack';
import { RootStack } from './RootStack';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.info,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.emergency,
    },
  };
}

export function AppNavigator(): ReactElement {
  const { isRestored, session, onboardingStep } = useStore(useServices().auth.store);
  const theme = useNavigationTheme();

  if (!isRestored) {
    return <SplashScreen />;
  }
  if (session === null) {
    return (
      <NavigationContainer theme={theme}>
        <AuthStack step="signIn" />
      </NavigationContainer>
    );
  }
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <NavigationContainer theme={theme}>
          {onboardingStep === 'complete' ? <RootStack /> : <AuthStack step={onboardingStep} />}
        </NavigationContainer>
      </QueryClientProvider>
    </SessionContext>
  );
}

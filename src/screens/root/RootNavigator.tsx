import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { useSettings } from '@/state/useSettings';
import { usePalette } from '@/theme/usePalette';

export function RootNavigator() {
  const palette = usePalette();
  const { isOnboarded } = useSettings();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
  return (
    <ThemeProvider value={theme}>
      {/* A full-screen back gesture would take the drags of the price slider. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

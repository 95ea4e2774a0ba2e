import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { usePalette } from '@/theme/usePalette';

export function RootNavigator() {
  const palette = usePalette();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
  return (
    <ThemeProvider value={theme}>
      {/* A full-screen back gesture would take the drags of the price slider. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </ThemeProvider>
  );
}

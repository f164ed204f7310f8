import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { useCalmMotion } from '@/components/layout/useCalmMotion';
import { CopyContext } from '@/components/results/Copyable';
import { PaletteContext } from '@/components/themed';
import { useWorkspace } from '@/state/hooks';
import { darkPalette, lightPalette } from '@/theme';
import { commonText } from '@/wording/common';

export const useDevicePalette = () => (useColorScheme() === 'dark' ? darkPalette : lightPalette);

export function AppStack() {
  const { toasts } = useWorkspace();
  const palette = useDevicePalette();
  const calm = useCalmMotion();

  async function copyFigure(text: string) {
    // Other apps do not read the typographic minus as a sign.
    if (!(await setStringAsync(text.replace('−', '-')))) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    toasts.show({ message: commonText.copied(text) });
  }

  return (
    <PaletteContext value={palette}>
      <ThemeProvider value={palette === darkPalette ? DarkTheme : DefaultTheme}>
        <CopyContext value={copyFigure}>
          <StatusBar style="auto" />
          <Stack
            screenOptions={{
              headerShown: false,
              animation: calm ? 'none' : 'default',
              contentStyle: { backgroundColor: palette.page },
            }}
          />
        </CopyContext>
      </ThemeProvider>
    </PaletteContext>
  );
}

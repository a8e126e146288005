import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { palettes } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialIcons.font,
};

/** Loads the fonts behind the splash screen, and applies the chosen appearance. */
export function LookProvider({ children }: { children: ReactNode }) {
  const { choice } = useStore(useServices().appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? system : choice;
  const { page } = palettes[scheme];
  const [loaded, failed] = useFonts(FONTS);
  const ready = loaded || failed !== null;

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  useEffect(() => {
    void setBackgroundColorAsync(page);
    // The browser's scroll bars and focus rings follow this.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
  }, [page, scheme]);

  if (!ready) return null;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider
        value={{
          ...DarkTheme,
          dark: scheme === 'dark',
          colors: { ...DarkTheme.colors, background: page },
        }}
      >
        {children}
      </ThemeProvider>
    </SchemeContext>
  );
}

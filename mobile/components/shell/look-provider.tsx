import { DarkTheme, ThemeProvider } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { palettes } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';
import { useTypefaces } from '@/hooks/use-typefaces';

/** Loads the fonts behind the splash screen, and applies the chosen appearance. */
export function LookProvider({ children }: { children: ReactNode }) {
  const { choice } = useStore(useServices().appearance);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? system : choice;
  const { page } = palettes[scheme];
  const ready = useTypefaces();

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  useEffect(() => {
    void setBackgroundColorAsync(page);
    // The browser's scroll bars and focus rings follow this.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
  }, [page, scheme]);

  // A phone's keyboard, pickers and navigation buttons follow this.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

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

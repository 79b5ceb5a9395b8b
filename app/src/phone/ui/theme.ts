import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';
import { useColorScheme } from 'react-native';
import { palettes, type Palette } from '../../common/tokens.ts';

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 48;

/** What lies on the camera's picture looks the same in light and dark. */
export const cameraColors = { background: '#000000', control: '#14181fcc', text: '#ffffff' };

export type Tone = keyof Palette['status'] | 'neutral';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}

export function useToneColors(tone: Tone): { strong: string; soft: string } {
  const palette = usePalette();
  if (tone === 'neutral') return { strong: palette.textMuted, soft: palette.surfaceMuted };
  return palette.status[tone];
}

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
    },
  };
}

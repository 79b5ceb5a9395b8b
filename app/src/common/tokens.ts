import type { Status } from '@tracking/domain/schemas/tracking';

interface StatusColors {
  /** For the icon and the words. Readable on `soft` and on every surface. */
  strong: string;
  soft: string;
}

export interface Palette {
  background: string;
  surface: string;
  /** Pressed and hovered rows, table headers, quiet buttons. */
  surfaceMuted: string;
  border: string;
  /** The outline of a field, which must stand out more than a divider. */
  borderStrong: string;
  text: string;
  textMuted: string;
  accent: string;
  accentSoft: string;
  onAccent: string;
  status: Record<Status, StatusColors>;
}

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    background: '#f6f7f9',
    surface: '#ffffff',
    surfaceMuted: '#eef0f3',
    border: '#dfe3e8',
    borderStrong: '#858e9b',
    text: '#14181f',
    textMuted: '#555e6b',
    accent: '#1d5bd8',
    accentSoft: '#e8effd',
    onAccent: '#ffffff',
    status: {
      green: { strong: '#13703a', soft: '#e2f4e8' },
      yellow: { strong: '#805700', soft: '#fdf1c7' },
      red: { strong: '#b8231c', soft: '#fde9e7' },
    },
  },
  dark: {
    background: '#0e1116',
    surface: '#171b22',
    surfaceMuted: '#222832',
    border: '#2c333f',
    borderStrong: '#6c7686',
    text: '#eceff4',
    textMuted: '#a2abb9',
    accent: '#7eaaff',
    accentSoft: '#182848',
    onAccent: '#0b1424',
    status: {
      green: { strong: '#5fd38b', soft: '#12301f' },
      yellow: { strong: '#f2c94c', soft: '#362c0e' },
      red: { strong: '#ff8f87', soft: '#3f1917' },
    },
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 10, lg: 16 } as const;

import type { CSSVariablesResolver } from '@mantine/core';
import { palettes, type Palette } from '../../common/tokens.ts';

const { light, dark } = palettes;

/** The design tokens as CSS variables: under our names for our styles, and under Mantine's. */
export const colorVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    ...variablesOf(light),
    // Mantine's components take their hovers and borders straight from these shades.
    '--mantine-color-gray-0': light.background,
    '--mantine-color-gray-1': light.surfaceMuted,
    '--mantine-color-gray-2': light.border,
    '--mantine-color-gray-3': light.border,
  },
  dark: {
    ...variablesOf(dark),
    '--mantine-color-dark-4': dark.border,
    '--mantine-color-dark-5': dark.surfaceMuted,
    '--mantine-color-dark-6': dark.surface,
    '--mantine-color-dark-7': dark.background,
  },
});

function variablesOf(palette: Palette): Record<string, string> {
  return {
    '--background': palette.background,
    '--surface': palette.surface,
    '--surface-muted': palette.surfaceMuted,
    '--border': palette.border,
    '--border-strong': palette.borderStrong,
    '--text': palette.text,
    '--text-muted': palette.textMuted,
    '--accent': palette.accent,
    '--accent-soft': palette.accentSoft,
    '--on-accent': palette.onAccent,
    '--green': palette.status.green.strong,
    '--green-soft': palette.status.green.soft,
    '--yellow': palette.status.yellow.strong,
    '--yellow-soft': palette.status.yellow.soft,
    '--red': palette.status.red.strong,
    '--red-soft': palette.status.red.soft,

    '--mantine-color-body': palette.surface,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.textMuted,
    '--mantine-color-placeholder': palette.textMuted,
    '--mantine-color-error': palette.status.red.strong,
    '--mantine-color-default-color': palette.text,
    '--mantine-color-default-border': palette.border,
    '--mantine-color-disabled': palette.surfaceMuted,
    '--mantine-color-disabled-color': palette.borderStrong,
    '--mantine-color-accent-filled-hover': `color-mix(in srgb, ${palette.accent} 85%, ${palette.text})`,
    '--mantine-color-accent-light': palette.accentSoft,
    '--mantine-color-accent-light-hover': palette.accentSoft,
    '--mantine-color-accent-light-color': palette.accent,
  };
}

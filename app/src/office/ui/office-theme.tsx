import '@mantine/core/styles.layer.css';
import './office.css';
import './print.css';
import {
  Button,
  colorsTuple,
  createTheme,
  Drawer,
  InputWrapper,
  MantineProvider,
  Menu,
  Modal,
  PasswordInput,
  rem,
  Tooltip,
  virtualColor,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { palettes, radius, space } from '../../common/tokens.ts';
import { colorVariables } from './color-variables.ts';
import { useIsPrinting } from './use-is-printing.ts';

const theme = createTheme({
  primaryColor: 'accent',
  autoContrast: true,
  black: palettes.light.text,
  colors: {
    accentOnLight: colorsTuple(palettes.light.accent),
    accentOnDark: colorsTuple(palettes.dark.accent),
    accent: virtualColor({ name: 'accent', light: 'accentOnLight', dark: 'accentOnDark' }),
  },
  fontSizes: { xs: rem(12), sm: rem(13), md: rem(14), lg: rem(16), xl: rem(20) },
  headings: {
    fontWeight: '600',
    sizes: { h1: { fontSize: rem(20) }, h2: { fontSize: rem(15) }, h3: { fontSize: rem(14) } },
  },
  spacing: inRem(space),
  radius: inRem(radius),
  defaultRadius: 'sm',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Button: Button.extend({ defaultProps: { fw: 500 } }),
    CloseButton: { defaultProps: { 'aria-label': 'Close' } },
    // Screen readers would take the <header> of these two for a second banner of the page.
    Drawer: Drawer.extend({ defaultProps: { attributes: { header: { role: 'none' } } } }),
    Modal: Modal.extend({
      defaultProps: { attributes: { header: { role: 'none' } }, radius: 'md', padding: 'xl' },
      styles: {
        title: { fontSize: rem(16), fontWeight: 600, lineHeight: 1.3 },
        header: { paddingBottom: rem(12) },
      },
    }),
    InputWrapper: InputWrapper.extend({
      defaultProps: { labelProps: { mb: 'xs' }, errorProps: { role: 'alert' } },
    }),
    Menu: Menu.extend({
      defaultProps: { shadow: 'md', withinPortal: false, withInitialFocusPlaceholder: false },
    }),
    PasswordInput: PasswordInput.extend({ defaultProps: { visibilityToggleFocusable: true } }),
    Tooltip: Tooltip.extend({ defaultProps: { fz: 'xs', openDelay: 200 } }),
  },
});

/** Light or dark, as the system is. Paper is always light. */
export function OfficeTheme({ children }: { children: ReactNode }): ReactNode {
  const isPrinting = useIsPrinting();
  return (
    <MantineProvider
      forceColorScheme={isPrinting ? 'light' : undefined}
      theme={theme}
      cssVariablesResolver={colorVariables}
      defaultColorScheme="auto"
    >
      {children}
    </MantineProvider>
  );
}

function inRem(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(sizes).map(([name, pixels]) => [name, rem(pixels)]));
}

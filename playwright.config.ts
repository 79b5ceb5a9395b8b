import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 4,
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 1440, height: 900 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    // Otherwise axe can measure the contrast of something that is still fading in.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        // Without a graphics card, emulating one is slower than drawing directly.
        '--disable-gpu',
        '--disable-software-rasterizer',
        // A new tab reuses the code that earlier tabs compiled.
        '--process-per-site',
      ],
    },
  },
});

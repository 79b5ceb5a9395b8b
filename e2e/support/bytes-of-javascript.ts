import type { Page } from '@playwright/test';

/** Since the page was last loaded, as they came over the network. */
export function bytesOfJavaScript(page: Page): Promise<number> {
  return page.evaluate(() => {
    const files = performance.getEntriesByType('resource') as PerformanceResourceTiming[];
    const scripts = files.filter((file) => file.name.endsWith('.js'));
    return scripts.reduce((bytes, script) => bytes + script.transferSize, 0);
  });
}

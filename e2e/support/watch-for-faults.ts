import type { BrowserContext } from '@playwright/test';
import { serverUrl } from '../../server/testing/call-api.ts';

/** The list grows whenever a page throws, breaks the content security policy or calls elsewhere. */
export async function watchForFaults(
  context: BrowserContext,
  answeredOrigin: string | null = null,
): Promise<string[]> {
  const faults: string[] = [];

  context.on('weberror', (error) => faults.push(`Threw: ${error.error().message}`));
  context.on('request', (request) => {
    const { origin, href } = new URL(request.url());
    if (origin !== serverUrl() && origin !== answeredOrigin) faults.push(`Called: ${href}`);
  });
  // The event fires even for an eval whose error is caught, which the console never mentions.
  await context.exposeFunction('reportViolation', (what: string) =>
    faults.push(`Blocked: ${what}`),
  );
  await context.addInitScript(`
    addEventListener('securitypolicyviolation', (event) => {
      reportViolation(event.violatedDirective + ' ' + event.blockedURI);
    });
  `);
  return faults;
}

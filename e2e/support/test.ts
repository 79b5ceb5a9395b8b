import { test as base, expect } from '@playwright/test';
import { serverUrl } from '../../server/testing/call-api.ts';

/** Fails any test in which a page throws, breaks the content security policy or calls elsewhere. */
export const test = base.extend<{ answeredOrigin: string | null }>({
  /** A third party whose requests the test answers by itself, with `route`. */
  answeredOrigin: [null, { option: true }],

  baseURL: async ({ baseURL }, use) => use(baseURL ?? serverUrl()),

  context: async ({ context, answeredOrigin }, use) => {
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

    await use(context);

    expect(faults).toEqual([]);
  },
});

import { COMPANY, DEMO_PASSWORD, STAFF } from './demo/data/company.ts';
import type { DevSettings } from './settings.ts';

const DEMO_SIGN_INS = `Sign in to ${COMPANY.name}, the demo company:
  Administrator   ${STAFF.admin.email}
  Bookkeeper      ${STAFF.bookkeeper.email}
  Field editor    ${STAFF.editor.email}
  Technician      ${STAFF.technician.email}
  Driver          ${STAFF.driver.email}
  Scanner only    ${STAFF.scanner.email}
  Password        ${DEMO_PASSWORD}`;

const NO_DEMO = 'This database holds a company of yours, so the demo company was not added.';

export function welcome(
  { api, office, preview, servesLan }: DevSettings,
  hasDemo: boolean,
): string {
  const reach = servesLan
    ? 'Anyone on this network can reach these addresses.'
    : 'To serve a phone on your network: npm run dev -- --lan';

  return `
  Back office     ${office.origin}
  Phone preview   ${preview.origin}
  Phone bundler   ${office.origin} (for a development build)
  API             ${api.origin}/api

  ${hasDemo ? DEMO_SIGN_INS : NO_DEMO}

  ${reach}
  Ctrl-C stops everything.
`;
}

import type { ScanInput, ScanResult } from '@tracking/domain/schemas/scan';
import type { Demo, Site } from './demo.ts';
import type { Client } from './staff.ts';
import { wholeBetween } from './variation.ts';

/** About a metre. */
const DRIFT_STEP_DEGREES = 0.00001;

/** A quick scan on a visit to the site, with a good fix. It takes the driver a moment. */
export function scanAt({ clock }: Demo, site: Site, code: string): ScanInput {
  const key = `${code} at ${clock.now()}`;
  clock.pass(wholeBetween(15, 90, `walk to ${key}`));
  return {
    clientId: crypto.randomUUID(),
    rawCode: code,
    kind: 'quick',
    scannedAt: clock.now(),
    locationId: site.locationId,
    lat: site.point.lat + wholeBetween(-15, 15, `lat of ${key}`) * DRIFT_STEP_DEGREES,
    lng: site.point.lng + wholeBetween(-20, 20, `lng of ${key}`) * DRIFT_STEP_DEGREES,
    accuracyM: wholeBetween(5, 35, `accuracy of ${key}`),
  };
}

export function sendScans(driver: Client, scans: ScanInput[]): Promise<void> {
  return sendBatch(driver, '/scans', scans);
}

/** Sends what a phone's outbox would, and throws unless all of it is saved. */
export async function sendBatch(person: Client, path: string, items: object[]): Promise<void> {
  const { results } = await person.call<{ results: ScanResult[] }>('POST', path, items);
  const unsaved = results.find((result) => result.outcome !== 'saved');
  if (unsaved) throw new Error(`POST ${path} did not save all: ${JSON.stringify(unsaved)}`);
}

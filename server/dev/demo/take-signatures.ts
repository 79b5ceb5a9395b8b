import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Page } from '@tracking/domain/schemas/page';
import type {
  ListedReceipt,
  NewReceiptLine,
  ReceiptAction,
  ReceiptInput,
} from '@tracking/domain/schemas/receipt';
import { addMinutes, earliest, type Instant } from '@tracking/domain/time';
import { LOAN_TERMS, type StaffRole } from './data/company.ts';
import { ROUTES } from './data/routes.ts';
import { siteOf, type Demo, type DemoAsset, type Site } from './demo.ts';
import { signatureOf } from './draw-signature.ts';
import { sendBatch } from './scans.ts';
import { isCustomer } from './service-machines.ts';
import { isOneIn, oneOf, wholeBetween } from './variation.ts';

/** Three visits before their last, the drivers had customers sign for what they already held. */
const WORKDAYS_BEFORE_LAST_VISIT = 60;
const MINUTES_TO_SIGN = 3;

const FIRST_NAMES = ['Marisol', 'Theo', 'Joyce', 'Kenji', 'Abigail', 'Luis', 'Hannah', 'Dmitri'];
const LAST_NAMES = ['Vega', 'Halvorsen', 'Nguyen', 'Bright', 'Tesfaye', 'Kaplan', 'Delgado'];

type Holdings = Map<Site, DemoAsset[]>;

/** What each customer's site holds now. */
export function holdingsOf({ sites }: Demo): Holdings {
  return new Map(sites.filter(isCustomer).map((site) => [site, [...site.assets]]));
}

/** Customers sign for what came and went since `morning`, and once for all that they hold. */
export async function takeSignatures(
  demo: Demo,
  workdaysAgo: number,
  morning: Holdings,
): Promise<void> {
  for (const [site, before] of morning) await signForChanges(demo, site, before);

  for (const { driver, lastDrivenWorkdaysAgo, stops } of ROUTES) {
    if (workdaysAgo !== lastDrivenWorkdaysAgo + WORKDAYS_BEFORE_LAST_VISIT) continue;
    for (const [account, name] of stops) {
      const site = siteOf(demo, `${account}/${name}`);
      if (!isOneIn(4, `nobody to sign at ${site.key}`)) await signForEverything(demo, site, driver);
    }
  }
}

async function signForChanges(demo: Demo, site: Site, before: DemoAsset[]): Promise<void> {
  const came = site.assets.filter((asset) => !before.includes(asset));
  const went = before.filter((asset) => !site.assets.includes(asset));

  const lines: NewReceiptLine[] = [];
  for (const { id } of [...came, ...went]) {
    const asset = await demo.staff.driver.call<AssetWithStatus>('GET', `/assets/${id}`);
    // One that was written off was not picked up.
    if (asset.deletedAt !== null) continue;
    lines.push(lineOf(asset, asset.locationId === site.locationId ? 'delivered' : 'pickedUp'));
  }
  await sign(demo, site, 'driver', lines, demo.clock.now());
}

async function signForEverything(demo: Demo, site: Site, driver: StaffRole): Promise<void> {
  const path = `/assets?locationId=${site.locationId}`;
  const { items } = await demo.staff[driver].call<Page<AssetWithStatus>>('GET', path);
  const scanTimes = items.flatMap((asset) => asset.lastScannedAt ?? []);
  const lastScan = scanTimes.toSorted().at(-1) ?? demo.clock.now();
  const signedAt = earliest([addMinutes(lastScan, MINUTES_TO_SIGN), demo.clock.now()]);
  const lines = items.map((asset) => lineOf(asset, 'held'));
  await sign(demo, site, driver, lines, signedAt);
}

function lineOf(
  { id, code, name, serial }: AssetWithStatus,
  action: ReceiptAction,
): NewReceiptLine {
  return { assetId: id, code, name, serial, action };
}

async function sign(
  { staff }: Demo,
  { key, locationId, point }: Site,
  driver: StaffRole,
  lines: NewReceiptLine[],
  signedAt: Instant,
): Promise<void> {
  if (lines.length === 0) return;
  const signerName = `${oneOf(FIRST_NAMES, `signer at ${key}`)} ${oneOf(LAST_NAMES, key)}`;
  const receipt: ReceiptInput = {
    clientId: crypto.randomUUID(),
    locationId,
    signedAt,
    signerName,
    terms: LOAN_TERMS,
    signature: signatureOf(signerName),
    lines,
    ...point,
    accuracyM: wholeBetween(5, 25, `accuracy of the receipt at ${key}`),
  };
  await sendBatch(staff[driver], '/receipts', [receipt]);
}

/** The latest receipt for all that a site holds turns out to be signed by the wrong person. */
export async function voidOneReceipt({ staff: { admin } }: Demo): Promise<void> {
  const { items } = await admin.call<Page<ListedReceipt>>('GET', '/receipts');
  const receipt = items.find(({ counts }) => counts.held > 0);
  if (receipt === undefined) throw new Error('No demo customer has signed for what they hold.');
  const reason = 'Signed by a temp, who cannot sign for the customer.';
  await admin.call('POST', `/receipts/${receipt.id}/void`, { reason });
}

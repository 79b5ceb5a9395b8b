import type { Asset } from '@tracking/domain/schemas/asset';
import type { SwapInput } from '@tracking/domain/schemas/swap';
import { addAsset } from './add-assets.ts';
import type { Category } from './data/catalogue.ts';
import { INCIDENTS, type Incident } from './data/incidents.ts';
import { assetAt, siteOf, takeAsset, type Demo, type DemoAsset, type Site } from './demo.ts';
import { scanAt, sendBatch, sendScans } from './scans.ts';
import { recordOf, sendService } from './service-machines.ts';

const SECONDS_BETWEEN_INCIDENTS = 25 * 60;

export async function playIncidents(demo: Demo, workdaysAgo: number): Promise<void> {
  for (const [day, incident] of INCIDENTS) {
    if (day !== workdaysAgo) continue;
    demo.clock.pass(SECONDS_BETWEEN_INCIDENTS);
    await play(demo, incident);
  }
}

async function play(demo: Demo, incident: Incident): Promise<void> {
  const { admin, scanner } = demo.staff;

  switch (incident.kind) {
    case 'purchase':
      return purchase(demo, incident.categories, siteOf(demo, incident.for));
    case 'fieldMove':
      return moveInField(demo, takeAsset(demo, ...incident.asset), siteOf(demo, incident.to));
    case 'deskMove':
      return moveAtDesk(demo, takeAsset(demo, ...incident.asset), siteOf(demo, incident.to));
    case 'seenElsewhere': {
      const { code } = assetAt(demo, ...incident.asset);
      return sendScans(scanner, [scanAt(demo, siteOf(demo, incident.at), code)]);
    }
    case 'unknownTag': {
      const scan = scanAt(demo, siteOf(demo, incident.at), incident.code);
      return sendScans(scanner, [{ ...scan, kind: 'unknown' }]);
    }
    case 'swap':
      return swap(demo, incident);
    case 'repair': {
      const { note, costCents } = incident;
      const work = { kind: 'repair', note, costCents, workingAgain: true } as const;
      return sendService(demo, [recordOf(demo, assetAt(demo, ...incident.asset), work)]);
    }
    case 'disposal': {
      const asset = takeAsset(demo, ...incident.asset);
      demo.lastDisposal = asset;
      const { deleteReason, proceedsCents } = incident;
      return admin.call('DELETE', `/assets/${asset.id}`, { deleteReason, proceedsCents });
    }
    case 'lastDisposalTurnsUp':
      if (!demo.lastDisposal) throw new Error('The demo company has disposed of nothing yet.');
      return play(demo, { kind: 'unknownTag', code: demo.lastDisposal.code, at: incident.at });
  }
}

async function purchase(demo: Demo, categories: Category[], site: Site): Promise<void> {
  for (const category of categories) site.assets.push(await addAsset(demo, site, category));
}

async function moveInField(demo: Demo, asset: DemoAsset, to: Site): Promise<void> {
  await sendScans(demo.staff.driver, [{ ...scanAt(demo, to, asset.code), kind: 'move' }]);
  to.assets.push(asset);
}

/** The technician puts in the van's machine, and repairs the broken one to take its place there. */
async function swap(demo: Demo, incident: Extract<Incident, { kind: 'swap' }>): Promise<void> {
  const { technician } = demo.staff;
  const [key, category] = incident.asset;
  const [site, van] = [siteOf(demo, key), siteOf(demo, 'van')];
  const broken = takeAsset(demo, key, category);
  const replacement = takeAsset(demo, 'van', category);

  const report = { ...scanAt(demo, site, broken.code), working: false, note: incident.fault };
  await sendScans(technician, [{ ...report, kind: 'confirm' }]);
  await sendBatch(technician, '/swaps', [
    {
      clientId: crypto.randomUUID(),
      takenOut: { ...scanAt(demo, site, broken.code), kind: 'move', locationId: van.locationId },
      putIn: { ...scanAt(demo, site, replacement.code), kind: 'move' },
    } satisfies SwapInput,
  ]);
  site.assets.push(replacement);
  van.assets.push(broken);

  const work = { kind: 'repair', note: incident.repair, workingAgain: true } as const;
  await sendService(demo, [recordOf(demo, broken, work)]);
}

async function moveAtDesk({ staff }: Demo, asset: DemoAsset, to: Site): Promise<void> {
  const { version } = await staff.admin.call<Asset>('GET', `/assets/${asset.id}`);
  await staff.admin.call('PUT', `/assets/${asset.id}`, { version, locationId: to.locationId });
  to.assets.push(asset);
}

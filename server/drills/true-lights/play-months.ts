import { pointOf, type Point } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import { findAssetByCode } from '../../../app/src/phone/store/cache/read-assets.ts';
import { getLocation } from '../../../app/src/phone/store/cache/read-locations.ts';
import { emptyCompany } from '../../testing/companies.ts';
import type { Person } from '../../testing/person.ts';
import type { TestServer } from '../../testing/start-server.ts';
import { Phone } from '../phone.ts';
import { Dice } from './dice.ts';
import { makeStop, type Stage, type TrueScan } from './driver.ts';
import { buildTown } from './town.ts';

const DAYS = 120;
const DRIVERS = 3;
const MINUTES_PER_DAY = 24 * 60;

/** A light that someone could have looked at, beside the truth. */
export interface SeenLight {
  day: number;
  asset: AssetWithStatus;
  pin: Point | null;
  lastScan: TrueScan | undefined;
}

export interface Evening {
  office: SeenLight[];
  /** A phone that has a signal has just sent and downloaded everything. */
  phones: { hasSignal: boolean; lights: SeenLight[] }[];
}

/** Plays a small company's months, and gives what the office and each phone showed every evening. */
export async function playMonths(server: TestServer, seed: number): Promise<Evening[]> {
  const { admin } = await emptyCompany();
  const dice = new Dice(seed);
  const stage: Stage = {
    dice,
    town: await buildTown(admin),
    trueScans: new Map(),
    passMinutes(minutes) {
      server.clock.daysAhead += minutes / MINUTES_PER_DAY;
    },
  };
  const phones = await handOutPhones(server, admin);

  const evenings: Evening[] = [];
  for (let day = 1; day <= DAYS; day += 1) {
    stage.passMinutes(MINUTES_PER_DAY);
    if (dice.chance(0.4)) dice.pick(stage.town.machines).site = dice.pick(stage.town.sites);
    for (const phone of phones) {
      // A phone stays out of reach for days, so its scans arrive after later ones.
      if (dice.chance(0.2)) await phone.setSignal(!phone.hasSignal);
      if (dice.chance(0.4)) await makeStop(stage, phone);
    }
    if (dice.chance(0.3)) await reassignAtDesk(stage, admin);

    stage.passMinutes(1);
    const evening: Evening = { office: await readOffice(stage, admin, day), phones: [] };
    for (const phone of phones) {
      await phone.session.refresh();
      evening.phones.push({
        hasSignal: phone.hasSignal,
        lights: await readPhone(stage, phone, day),
      });
    }
    evenings.push(evening);
  }
  for (const phone of phones) phone.session.close();
  return evenings;
}

async function handOutPhones(server: TestServer, admin: Person): Promise<Phone[]> {
  const phones: Phone[] = [];
  for (let count = 0; count < DRIVERS; count += 1) {
    const phone = new Phone({ now: () => server.clock.now(), after: () => () => {} });
    await phone.signIn(await admin.addEditor());
    phones.push(phone);
  }
  return phones;
}

/** The office hears where a machine is, and is wrong half of the time. */
async function reassignAtDesk({ dice, town }: Stage, admin: Person): Promise<void> {
  const machine = dice.pick(town.machines);
  const site = dice.chance(0.5) ? machine.site : dice.pick(town.sites);
  await admin.call('POST', '/assets/move', { assetIds: [machine.id], locationId: site.id });
}

async function readOffice({ trueScans }: Stage, admin: Person, day: number): Promise<SeenLight[]> {
  const locations = await admin.list<Location>('/locations');
  const pins = new Map(locations.map((location) => [location.id, pointOf(location)]));
  const assets = await admin.list<AssetWithStatus>('/assets?sort=code');
  return assets.map((asset) => ({
    day,
    asset,
    pin: pins.get(asset.locationId) ?? null,
    lastScan: trueScans.get(asset.lastScanId ?? ''),
  }));
}

async function readPhone(
  { town, trueScans }: Stage,
  { session }: Phone,
  day: number,
): Promise<SeenLight[]> {
  const lights: SeenLight[] = [];
  for (const { code } of town.machines) {
    const asset = await findAssetByCode(session, code);
    if (asset === null) throw new Error(`The phone has lost ${code}.`);
    const pin = pointOf(await getLocation(session, asset.locationId));
    lights.push({ day, asset, pin, lastScan: trueScans.get(asset.lastScanId ?? '') });
  }
  return lights;
}

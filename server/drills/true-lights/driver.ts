import { pointOf, type Point } from '@tracking/domain/distance';
import { addMinutes } from '@tracking/domain/time';
import type { Fix } from '../../../app/src/phone/device/device.ts';
import { findAssetByCode } from '../../../app/src/phone/store/cache/read-assets.ts';
import { getLocation } from '../../../app/src/phone/store/cache/read-locations.ts';
import { recordScan, type Decision } from '../../../app/src/phone/store/record-scan.ts';
import { endVisit } from '../../../app/src/phone/store/visit/end-visit.ts';
import { enterVisit } from '../../../app/src/phone/store/visit/open-visit.ts';
import { metersNorthOf } from '../../testing/values.ts';
import type { Phone } from '../phone.ts';
import type { Dice } from './dice.ts';
import type { Machine, Site, Town } from './town.ts';

/** What really happened at a scan. */
export interface TrueScan {
  site: Site;
  wasOnVisit: boolean;
  /** For a move, where the driver said that the machine now is. */
  placedAtId: string | null;
}

export interface Stage {
  dice: Dice;
  town: Town;
  /** By the scan's id. */
  trueScans: Map<string, TrueScan>;
  passMinutes: (minutes: number) => void;
}

export const WORST_HONEST_ERROR_M = 150;

const FIX_KINDS = ['good', 'good', 'good', 'good', 'poor', 'vague', 'mocked', 'none'] as const;

/** A driver stops at one site, and scans what is really there in one of the three ways. */
export async function makeStop(stage: Stage, phone: Phone): Promise<void> {
  const { dice, town } = stage;
  const site = dice.pick(town.sites);
  const machines = town.machines.filter((machine) => machine.site === site);
  const way = dice.pick(['visit', 'visit', 'quick', 'confirm'] as const);
  if (way === 'visit') return visit(stage, phone, site, machines);

  for (const machine of machines) await scan(stage, phone, machine, { kind: way });
}

async function visit(stage: Stage, phone: Phone, site: Site, machines: Machine[]): Promise<void> {
  const opened = await enterVisit(phone.session, site.id);
  if (opened === null) throw new Error('The phone does not know the site.');

  for (const machine of machines) {
    await scan(stage, phone, machine, { kind: 'quick', visitedLocationId: site.id });
    const asset = await findAssetByCode(phone.session, machine.code);
    if (asset?.locationId !== site.id && stage.dice.chance(0.5)) {
      await scan(stage, phone, machine, {
        kind: 'move',
        movedToLocationId: site.id,
        visitedLocationId: site.id,
      });
    }
  }
  await endVisit(phone.session, opened, new Set(stage.town.machines.map(({ id }) => id)));
  await phone.session.refresh();
}

async function scan(
  stage: Stage,
  { session }: Phone,
  machine: Machine,
  decision: Decision,
): Promise<void> {
  stage.passMinutes(2);
  // A minute ago, so that the wait for a better fix is over.
  const readAt = addMinutes(session.device.clock.now(), -1);
  const asset = await findAssetByCode(session, machine.code);
  const recordedPin = asset && pointOf(await getLocation(session, asset.locationId));
  const position = positionNear(stage.dice, machine.site.point, recordedPin ?? machine.site.point);

  const draft = { assetId: machine.id, rawCode: machine.code, ...decision };
  const { id } = await recordScan(
    session,
    draft,
    position && { ...position, takenAt: readAt },
    readAt,
  );
  stage.trueScans.set(id, {
    site: machine.site,
    wasOnVisit: decision.visitedLocationId !== undefined,
    placedAtId: decision.kind === 'move' ? machine.site.id : null,
  });
  await session.refresh();
}

/** An honest fix is off by up to its accuracy. A worthless one lands just where it would mislead. */
function positionNear(dice: Dice, truth: Point, recordedPin: Point): Omit<Fix, 'takenAt'> | null {
  function honest(accuracyM: number): Omit<Fix, 'takenAt'> {
    const errorM = dice.upTo(2 * accuracyM) - accuracyM;
    return { ...metersNorthOf(truth, errorM), accuracyM, mocked: false };
  }

  switch (dice.pick(FIX_KINDS)) {
    case 'good':
      return honest(5 + dice.upTo(45));
    case 'poor':
      return honest(WORST_HONEST_ERROR_M);
    case 'vague':
      return { ...recordedPin, accuracyM: 3000, mocked: false };
    case 'mocked':
      return { ...recordedPin, accuracyM: 5, mocked: true };
    case 'none':
      return null;
  }
}

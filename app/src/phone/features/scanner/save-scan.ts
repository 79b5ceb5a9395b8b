import type { DistanceUnit } from '@tracking/domain/distance';
import { describeFormerOwner } from '@tracking/domain/former-codes';
import { describeLight } from '@tracking/domain/light';
import type { Instant } from '@tracking/domain/time';
import type { Feedback, Fix } from '../../device/device.ts';
import { recordScan, type RecordedScan, type ScanDraft } from '../../store/record-scan.ts';
import { readOutcomes, type ScanOutcome, type Verdict } from '../../store/scan-outcomes.ts';
import type { Session } from '../../store/session.ts';
import { readIsSoundOn } from '../../store/sound-setting.ts';
import { VERDICT_STYLES } from './verdict-styles.ts';

const FEEDBACK: Partial<Record<Verdict, Feedback>> = {
  inPlace: 'inPlace',
  wrongPlace: 'wrongPlace',
  elsewhere: 'wrongPlace',
  unknown: 'unknown',
};

/** Stores a scan, and only then vibrates and plays a sound. Gives the scan's id. */
export async function saveScan(
  session: Session,
  draft: ScanDraft,
  fix: Fix | null,
  readAt?: Instant,
): Promise<string> {
  const recorded = await recordScan(session, draft, fix, readAt);
  void signalOutcome(session, recorded);
  return recorded.id;
}

export async function signalOutcome(
  session: Session,
  { id, locating }: RecordedScan,
): Promise<void> {
  const [outcome] = await readOutcomes(session, [id]);
  if (outcome) await signal(session, outcome);
  if (outcome?.verdict !== 'locating') return;

  // The driver has looked away by the time a late fix comes, so only a wrong place signals again.
  await locating;
  const [located] = await readOutcomes(session, [id]);
  if (located?.verdict === 'wrongPlace') await signal(session, located);
}

async function signal(session: Session, outcome: ScanOutcome): Promise<void> {
  const { device } = session;
  const feedback = FEEDBACK[outcome.verdict] ?? 'saved';
  device.vibrate(feedback);
  device.announce(describeOutcome(outcome, session.state.getState().company.distanceUnit));
  if (await readIsSoundOn(session)) device.playSound(feedback);
}

function describeOutcome({ asset, formerOwner, verdict }: ScanOutcome, unit: DistanceUnit): string {
  if (formerOwner) return `Was on ${formerOwner.name}. ${describeFormerOwner(formerOwner)}`;
  const { label, showsLight } = VERDICT_STYLES[verdict];
  if (asset === null) return label;
  const fault = asset.working ? '' : 'Non-working. ';
  return `Saved ${asset.name}. ${fault}${showsLight ? describeLight(asset, unit) : label}`;
}

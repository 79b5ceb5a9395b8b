import { can } from '@tracking/domain/permissions';
import type { LitAsset } from '@tracking/domain/schemas/asset';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { Fix } from '../../device/device.ts';
import { useSession } from '../../hooks/use-session.ts';
import { findAssetByCode } from '../../store/cache/read-assets.ts';
import { getLocation } from '../../store/cache/read-locations.ts';
import type { ScanDraft } from '../../store/record-scan.ts';
import { isListWhole, type SessionState } from '../../store/session.ts';
import { createIgnoredCodes, DUPLICATE_MS } from '../scanner/ignored-codes.ts';
import { saveScan } from '../scanner/save-scan.ts';
import type { Reading } from '../scanner/viewfinder.tsx';

// Long enough to turn the camera away from a sticker whose card was closed without saving.
const LOOK_AWAY_MS = 2000;

export interface Match {
  asset: LitAsset;
  location: NamedLocation;
}

/** What the user chose on the card. */
export type Decision = Pick<ScanDraft, 'kind' | 'locationId' | 'working' | 'note'>;

interface Card {
  reading: Reading;
  /** Null for a code that the phone does not know. Its scan has been saved already. */
  match: Match | null;
}

interface SingleScan {
  card: Card | null;
  lastScanId: string | null;
  hasSaveFailed: boolean;
  read: (reading: Reading) => void;
  decide: (decision: Decision) => void;
  dismiss: () => void;
}

/** One code at a time: a reading opens its card, and a decision saves the scan and closes it. */
export function useSingleScan(fix: Fix | null): SingleScan {
  const session = useSession();
  const router = useRouter();
  const [ignored] = useState(() => createIgnoredCodes(session.device.clock));
  const [card, setCard] = useState<Card | null>(null);
  const [lastScanId, setLastScanId] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A ref, since the camera's next frame or a double tap comes sooner than the next render.
  const step = useRef<'aiming' | 'busy' | 'deciding'>('aiming');
  const codeInForm = useRef<string | null>(null);

  // On return from the asset form, its sticker may still be in front of the camera.
  useFocusEffect(
    useCallback(() => {
      if (codeInForm.current === null) return;
      ignored.add(codeInForm.current, DUPLICATE_MS);
      codeInForm.current = null;
      step.current = 'aiming';
    }, [ignored]),
  );

  async function read(reading: Reading): Promise<void> {
    const isStillInView = !reading.typed && ignored.has(reading.rawCode);
    if (step.current !== 'aiming' || isStillInView) return;
    step.current = 'busy';
    try {
      const asset = await findAssetByCode(session, reading.rawCode);
      if (asset) await showAsset(reading, asset);
      else await saveUnknownTag(reading);
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
      step.current = 'aiming';
    }
  }

  async function showAsset(reading: Reading, asset: LitAsset): Promise<void> {
    const location = await getLocation(session, asset.locationId);
    session.device.announce(`Found ${asset.name}`);
    openCard(reading, { asset, location });
  }

  /** As a plain scan, since the server's list may be newer and know the code. */
  async function saveUnknownTag(reading: Reading): Promise<void> {
    const scanId = await save({ ...reading, kind: 'confirm' });
    if (canTagNow(session.state.getState())) openForm(reading, scanId);
    else openCard(reading, null);
  }

  async function decide(decision: Decision): Promise<void> {
    if (step.current !== 'deciding' || !card?.match) return;
    step.current = 'busy';
    try {
      await save({ ...card.reading, ...decision, assetId: card.match.asset.id });
      closeCard(DUPLICATE_MS);
    } catch {
      setHasSaveFailed(true);
      step.current = 'deciding';
    }
  }

  async function save(draft: ScanDraft): Promise<string> {
    const scanId = await saveScan(session, draft, fix);
    setLastScanId(scanId);
    return scanId;
  }

  function openCard(reading: Reading, match: Match | null): void {
    setCard({ reading, match });
    step.current = 'deciding';
  }

  function openForm({ rawCode }: Reading, scanId: string): void {
    codeInForm.current = rawCode;
    router.push({ pathname: '/asset-form', params: { scanId } });
  }

  function closeCard(ignoreForMs: number): void {
    if (card) ignored.add(card.reading.rawCode, ignoreForMs);
    setCard(null);
    setHasSaveFailed(false);
    step.current = 'aiming';
  }

  return {
    card,
    lastScanId,
    hasSaveFailed,
    read: (reading) => void read(reading),
    decide: (decision) => void decide(decision),
    dismiss: () => closeCard(card?.match ? LOOK_AWAY_MS : DUPLICATE_MS),
  };
}

/** Making an asset needs a connection, and the whole list to tell that there is none already. */
function canTagNow(state: SessionState): boolean {
  return can(state.member, 'editAssets') && state.isOnline && isListWhole(state);
}

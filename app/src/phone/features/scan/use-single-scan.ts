import { codeKey } from '@tracking/domain/code';
import { can } from '@tracking/domain/permissions';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { Position } from '../../hooks/use-position.ts';
import { useSession } from '../../hooks/use-session.ts';
import { findAssetByCode } from '../../store/cache/read-assets.ts';
import { getLocation } from '../../store/cache/read-locations.ts';
import type { Decision, ScanDraft, TimeAndPosition } from '../../store/record-scan.ts';
import { hasFinishedDownload, type SessionState } from '../../store/session.ts';
import { createIgnoredCodes, DUPLICATE_MS } from '../scanner/ignored-codes.ts';
import { saveScan } from '../scanner/save-scan.ts';
import type { Reading } from '../scanner/viewfinder.tsx';
import type { SavedSwap } from '../swap/scanned-asset.ts';
import { useStickerPosition } from './use-sticker-position.ts';

// Long enough to turn the camera away from a sticker whose card was closed without saving.
const LOOK_AWAY_MS = 2000;

export interface Match {
  asset: AssetWithStatus;
  location: NamedLocation;
}

interface Card {
  reading: Reading;
  /** Null for a code that the phone does not know. Its scan has been saved already. */
  match: Match | null;
}

interface SingleScan {
  card: Card | null;
  /** Where the card's sticker was read. */
  cardPosition: Position;
  lastScanId: string | null;
  hasSaveFailed: boolean;
  read: (reading: Reading) => void;
  /** Keeps an unknown tag from being saved again for as long as it stays in the picture. */
  keepIgnoring: (code: string) => void;
  decide: (decision: Decision) => void;
  finishSwap: (saved: SavedSwap) => void;
  dismiss: () => void;
}

/** One code at a time: a reading opens its card, and a decision saves the scan and closes it. */
export function useSingleScan(position: Position): SingleScan {
  const session = useSession();
  const router = useRouter();
  const [ignored] = useState(() => createIgnoredCodes(session.device.clock));
  const sticker = useStickerPosition(position);
  const [card, setCard] = useState<Card | null>(null);
  const [lastScanId, setLastScanId] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A ref, since the camera's next frame or a double tap comes sooner than the next render.
  const step = useRef<'aiming' | 'busy' | 'deciding'>('aiming');
  const codeInForm = useRef<string | null>(null);
  // Only these are saved with no tap. A known code may open its card again while still in view.
  const unknownCodes = useRef(new Set<string>());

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
    const isOnCard = card !== null && codeKey(card.reading.rawCode) === codeKey(reading.rawCode);
    if (isOnCard) sticker.improve();

    const isStillInView = !reading.typed && ignored.has(reading.rawCode);
    if (step.current !== 'aiming' || isStillInView) return;
    step.current = 'busy';
    const timeAndPosition = sticker.capture();
    try {
      const asset = await findAssetByCode(session, reading.rawCode);
      if (asset) await showAsset(reading, asset);
      else await saveUnknownTag(reading, timeAndPosition);
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
      step.current = 'aiming';
    }
  }

  async function showAsset(reading: Reading, asset: AssetWithStatus): Promise<void> {
    unknownCodes.current.delete(codeKey(reading.rawCode));
    const location = await getLocation(session, asset.locationId);
    session.device.announce(`Found ${asset.name}${asset.working ? '' : '. Non-working'}`);
    openCard(reading, { asset, location });
  }

  /** Not as a Confirm: the server may know the code, and would then set a missing pin unasked. */
  async function saveUnknownTag(reading: Reading, at: TimeAndPosition): Promise<void> {
    const scanId = await save({ ...reading, kind: 'unknown' }, at);
    unknownCodes.current.add(codeKey(reading.rawCode));
    if (canTagNow(session.state.getState())) openForm(reading, scanId);
    else openCard(reading, null);
  }

  async function decide(decision: Decision): Promise<void> {
    if (step.current !== 'deciding' || !card?.match || sticker.lastRead === null) return;
    step.current = 'busy';
    const { id: assetId, locationId: shownLocationId } = card.match.asset;
    try {
      await save({ ...card.reading, ...decision, assetId, shownLocationId }, sticker.lastRead);
      closeCard(DUPLICATE_MS);
    } catch {
      setHasSaveFailed(true);
      step.current = 'deciding';
    }
  }

  async function save(draft: ScanDraft, { fix, scannedAt }: TimeAndPosition): Promise<string> {
    const scanId = await saveScan(session, draft, fix, scannedAt);
    setLastScanId(scanId);
    return scanId;
  }

  function finishSwap({ scanId, codes }: SavedSwap): void {
    for (const code of codes) ignored.add(code, DUPLICATE_MS);
    setLastScanId(scanId);
    closeCard(DUPLICATE_MS);
  }

  function keepIgnoring(code: string): void {
    if (unknownCodes.current.has(codeKey(code))) ignored.renew(code);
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
    cardPosition: sticker.position,
    lastScanId,
    hasSaveFailed,
    read: (reading) => void read(reading),
    keepIgnoring,
    decide: (decision) => void decide(decision),
    finishSwap,
    dismiss: () => closeCard(card?.match ? LOOK_AWAY_MS : DUPLICATE_MS),
  };
}

/** Making an asset needs a connection, and a finished download to rule out a duplicate. */
function canTagNow(state: SessionState): boolean {
  return can(state.member, 'editAssets') && state.isOnline && hasFinishedDownload(state);
}

import { useState } from 'react';
import type { Fix } from '../../device/device.ts';
import { useSession } from '../../hooks/use-session.ts';
import { findAssetByCode } from '../../store/cache/read-assets.ts';
import type { ScanDraft } from '../../store/record-scan.ts';
import type { SavedVisit } from '../../store/visit/saved-visit.ts';
import { wasPickedUp } from '../../store/visit/was-picked-up.ts';
import { DUPLICATE_MS } from '../scanner/ignored-codes.ts';
import { saveScan } from '../scanner/save-scan.ts';
import type { Reading } from '../scanner/viewfinder.tsx';
import { savedCodesOf } from './saved-codes.ts';

interface QuickScan {
  scanIds: string[];
  hasSaveFailed: boolean;
  read: (reading: Reading) => Promise<void>;
  /** Keeps a saved sticker from being saved again for as long as it stays in the picture. */
  keepIgnoring: (code: string) => void;
}

/** Saves each code at once, known or not. On a visit, each scan names the location visited. */
export function useQuickScan(fix: Fix | null, visit?: SavedVisit): QuickScan {
  const session = useSession();
  const ignored = savedCodesOf(session, visit);
  const visitedLocationId = visit?.locationId;
  const [scanIds, setScanIds] = useState<string[]>([]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function read(reading: Reading): Promise<void> {
    // Before any await, since the camera reports the same code again within milliseconds.
    if (ignored.has(reading.rawCode)) return;
    ignored.add(reading.rawCode, DUPLICATE_MS);

    try {
      const asset = await findAssetByCode(session, reading.rawCode);
      // Its sticker passes the camera on the way out. A scan would say that it is still here.
      if (visit && asset && (await wasPickedUp(session, visit, asset))) {
        session.device.vibrate('saved');
        session.device.announce(`${asset.name} is already picked up`);
        return;
      }
      const draft: ScanDraft = { ...reading, kind: 'quick', assetId: asset?.id, visitedLocationId };
      const id = await saveScan(session, draft, fix);
      setScanIds((ids) => [...ids, id]);
      setHasSaveFailed(false);
    } catch {
      ignored.delete(reading.rawCode);
      setHasSaveFailed(true);
    }
  }

  return { scanIds, hasSaveFailed, read, keepIgnoring: (code) => ignored.renew(code) };
}

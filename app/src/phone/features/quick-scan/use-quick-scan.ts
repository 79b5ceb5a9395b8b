import { useState } from 'react';
import type { Fix } from '../../device/device.ts';
import { useSession } from '../../hooks/use-session.ts';
import { findAssetByCode } from '../../store/cache/read-assets.ts';
import type { ScanDraft } from '../../store/record-scan.ts';
import { createIgnoredCodes, DUPLICATE_MS } from '../scanner/ignored-codes.ts';
import { saveScan } from '../scanner/save-scan.ts';
import type { Reading } from '../scanner/viewfinder.tsx';

interface QuickScan {
  scanIds: string[];
  hasSaveFailed: boolean;
  read: (reading: Reading) => Promise<void>;
}

/** Saves each code at once, known or not. On a visit, `locationId` is the location visited. */
export function useQuickScan(fix: Fix | null, locationId?: string): QuickScan {
  const session = useSession();
  const [ignored] = useState(() => createIgnoredCodes(session.device.clock));
  const [scanIds, setScanIds] = useState<string[]>([]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function read(reading: Reading): Promise<void> {
    // Before any await, since the camera reports the same code again within milliseconds.
    if (ignored.has(reading.rawCode)) return;
    ignored.add(reading.rawCode, DUPLICATE_MS);

    try {
      const asset = await findAssetByCode(session, reading.rawCode);
      const draft: ScanDraft = { ...reading, kind: 'quick', assetId: asset?.id, locationId };
      const id = await saveScan(session, draft, fix);
      setScanIds((ids) => [...ids, id]);
      setHasSaveFailed(false);
    } catch {
      ignored.delete(reading.rawCode);
      setHasSaveFailed(true);
    }
  }

  return { scanIds, hasSaveFailed, read };
}

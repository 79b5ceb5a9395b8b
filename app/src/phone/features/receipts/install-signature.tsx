import type { CapturedScan } from '@tracking/domain/captured-scan';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { startOfStop } from '../../store/receipts/read-handovers.ts';
import { SignatureOffer } from './signature-offer.tsx';

/** Offers a receipt after a move or a swap that was made from the scan card, with no visit. */
export function InstallSignature({ move }: { move: CapturedScan }): ReactNode {
  const siteId = move.movedToLocationId;
  const { data: site } = useLocalQuery(['installSite', siteId], async (session) =>
    siteId === null ? null : findLocation(session, siteId),
  );
  return site && <SignatureOffer site={site} since={startOfStop(move.scannedAt)} />;
}

import type { NewReceiptLine } from '@tracking/domain/schemas/receipt';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useSession } from '../../hooks/use-session.ts';
import { listSites, type Site } from '../../store/cache/read-sites.ts';
import { readHandovers, startOfStop } from '../../store/receipts/read-handovers.ts';
import type { Session } from '../../store/session.ts';
import { findLastVisit, forgetLastVisit } from '../../store/visit/last-visit.ts';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { SiteCard } from '../visit/site-cards.tsx';
import { describeUnsigned } from './signature-offer.tsx';
import { SignatureSheet } from './signature-sheet.tsx';

interface Unsigned {
  site: Site;
  lines: NewReceiptLine[];
}

/** Offers a receipt for a visit that was just finished without one. `onlyAt` is a location's id. */
export function LastVisitSignature({ onlyAt }: { onlyAt?: string }): ReactNode {
  const session = useSession();
  const { data: unsigned } = useLocalQuery(['lastVisitUnsigned'], readUnsigned);
  // A copy, so that the sheet stays open if the offer runs out while the customer signs.
  const [signing, setSigning] = useState<Unsigned | null>(null);
  const isOffered = unsigned && (onlyAt === undefined || onlyAt === unsigned.site.id);

  function dismiss(): void {
    forgetLastVisit(session).catch(console.error);
  }

  return (
    <>
      {isOffered && (
        <SiteCard caption={describeUnsigned(unsigned.lines)} site={unsigned.site}>
          <Button
            label="Get signature"
            variant="secondary"
            grows
            onPress={() => setSigning(unsigned)}
          />
          <IconButton icon={X} label="No signature needed" onPress={dismiss} />
        </SiteCard>
      )}
      {signing && <SignatureSheet {...signing} onClose={() => setSigning(null)} />}
    </>
  );
}

async function readUnsigned(session: Session): Promise<Unsigned | null> {
  const last = await findLastVisit(session);
  if (last === null) return null;
  const [site] = await listSites(session, [last.locationId]);
  if (site === undefined || site.accountId === null) return null;

  const { unsigned } = await readHandovers(session, site.id, startOfStop(last.startedAt));
  return unsigned.length > 0 ? { site, lines: unsigned } : null;
}

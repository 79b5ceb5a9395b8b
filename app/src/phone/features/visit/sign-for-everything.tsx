import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listHeldLines, readHandovers, startOfStop } from '../../store/receipts/read-handovers.ts';
import type { Visit } from '../../store/visit/open-visit.ts';
import type { Checklist } from '../../store/visit/read-checklist.ts';
import { Button } from '../../ui/button.tsx';
import { SignatureSheet } from '../receipts/signature-sheet.tsx';

export interface SignForEverythingProps {
  visit: Visit;
  checklist: Checklist;
  /** The assets that are about to be reported as not found. Nobody is asked to sign for those. */
  missingIds: ReadonlySet<string>;
}

/** One receipt for all that a customer's site holds, and for this visit's unsigned pickups. */
export function SignForEverything({
  visit,
  checklist,
  missingIds,
}: SignForEverythingProps): ReactNode {
  const [isSigning, setIsSigning] = useState(false);
  const { locationId, startedAt } = visit;
  const { data } = useLocalQuery(['everythingHere', locationId, startedAt], async (session) => ({
    held: await listHeldLines(session, locationId),
    handovers: await readHandovers(session, locationId, startOfStop(startedAt)),
  }));
  if (data === undefined) return null;

  const { unsigned } = data.handovers;
  const handedOverIds = new Set(unsigned.map(({ assetId }) => assetId));
  const foundIds = new Set(checklist.found.map(({ id }) => id));
  const held = data.held.filter(
    ({ assetId }) => !handedOverIds.has(assetId) && !missingIds.has(assetId),
  );

  return (
    <>
      {held.length > 0 && (
        <Button
          label="Sign for everything here"
          variant="plain"
          onPress={() => setIsSigning(true)}
        />
      )}
      {isSigning && (
        <SignatureSheet
          site={visit.location}
          lines={[...unsigned, ...held.filter(({ assetId }) => foundIds.has(assetId))]}
          unscanned={held.filter(({ assetId }) => !foundIds.has(assetId))}
          onClose={() => setIsSigning(false)}
        />
      )}
    </>
  );
}

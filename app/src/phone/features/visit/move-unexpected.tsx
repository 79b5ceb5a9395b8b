import type { ReactNode } from 'react';
import { useCan } from '../../hooks/use-session.ts';
import { isMatched } from '../../store/scan-outcomes.ts';
import type { Visit } from '../../store/visit/open-visit.ts';
import type { Checklist } from '../../store/visit/read-checklist.ts';
import { MoveAllHere } from '../moving/move-all-here.tsx';

/** Move all here, for the assets that were scanned on a visit and belong elsewhere. */
export function MoveUnexpected({
  visit,
  checklist,
}: {
  visit: Visit;
  checklist: Checklist;
}): ReactNode {
  const canMove = useCan('moveAssets');
  const strays = checklist.unexpected.filter(({ verdict }) => verdict === 'elsewhere');
  // A single one has Move here on its row.
  if (!canMove || strays.length < 2) return null;

  return (
    <MoveAllHere
      scanned={strays.filter(isMatched)}
      here={visit.location}
      visitedLocationId={visit.locationId}
    />
  );
}

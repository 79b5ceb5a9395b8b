import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { findMisplaced } from '../../store/find-misplaced.ts';
import { readLatestOutcomes } from '../../store/scan-outcomes.ts';
import { MoveAllHere } from '../moving/move-all-here.tsx';

/** Move all here, for what a quick scan has found at a location that it is not assigned to. */
export function MoveMisplaced({ scanIds }: { scanIds: string[] }): ReactNode {
  const { data } = useLocalQuery(['misplaced', scanIds], async (session) =>
    findMisplaced(session, await readLatestOutcomes(session, scanIds)),
  );
  if (data === undefined) return null;

  const [nearest = null] = data.inRange;
  const here = data.inRange.length === 1 ? nearest : null;
  return <MoveAllHere scanned={data.scanned} here={here} visitedLocationId={null} />;
}

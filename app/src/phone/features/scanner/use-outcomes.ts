import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { readLatestOutcomes, readOutcomes, type ScanOutcome } from '../../store/scan-outcomes.ts';

/** Follows scans as their fix arrives, the list downloads and the server answers. */
export function useOutcomes(scanIds: string[]): UseQueryResult<ScanOutcome[]> {
  return useLocalQuery(['outcomes', scanIds], (session) => readOutcomes(session, scanIds));
}

export function useLatestOutcomes(scanIds: string[]): UseQueryResult<ScanOutcome[]> {
  return useLocalQuery(['latestOutcomes', scanIds], (session) =>
    readLatestOutcomes(session, scanIds),
  );
}

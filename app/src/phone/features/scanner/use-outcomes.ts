import type { UseQueryResult } from '@tanstack/react-query';
import { codeKey } from '@tracking/domain/code';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { readOutcomes, type ScanOutcome } from '../../store/scan-outcomes.ts';

/** Follows scans as their fix arrives, the list downloads and the server answers. */
export function useOutcomes(scanIds: string[]): UseQueryResult<ScanOutcome[]> {
  return useLocalQuery(['outcomes', scanIds], (session) => readOutcomes(session, scanIds));
}

/** One outcome for each machine among these scans, however often it was scanned. Newest first. */
export function useLatestOutcomes(scanIds: string[]): UseQueryResult<ScanOutcome[]> {
  return useLocalQuery(['latestOutcomes', scanIds], async (session) => {
    const latest = new Map<string, ScanOutcome>();
    for (const outcome of await readOutcomes(session, scanIds)) {
      const machine = outcome.asset?.id ?? codeKey(outcome.scan.rawCode);
      if (!latest.has(machine)) latest.set(machine, outcome);
    }
    return [...latest.values()];
  });
}

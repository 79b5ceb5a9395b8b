import { countOf } from '@tracking/domain/text';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text } from '../../ui/text.tsx';
import { LocationNotice } from '../scanner/scanner-notices.tsx';
import { useLatestOutcomes } from '../scanner/use-outcomes.ts';
import { ContinuousScanner, type ScanningState } from './continuous-scanner.tsx';
import { MoveMisplaced } from './move-misplaced.tsx';
import { OutcomeList } from './outcome-list.tsx';
import { QuickScanSummary } from './quick-scan-summary.tsx';

export function QuickScanScreen(): ReactNode {
  const router = useRouter();
  const [finishedIds, setFinishedIds] = useState<string[] | null>(null);

  function finish(scanIds: string[]): void {
    if (scanIds.length === 0) router.back();
    else setFinishedIds(scanIds);
  }

  if (finishedIds === null) {
    return <ContinuousScanner renderList={(state) => <RunningList {...state} />} onDone={finish} />;
  }
  return <QuickScanSummary scanIds={finishedIds} onClose={() => router.back()} />;
}

function RunningList({ scanIds, position }: ScanningState): ReactNode {
  const outcomes = useLatestOutcomes(scanIds);
  const total = outcomes.data?.length ?? 0;
  return (
    <>
      <OutcomeList outcomes={outcomes}>
        <LocationNotice position={position} />
        {total > 0 && (
          <Text variant="label" muted role="heading">
            {countOf(total, 'asset')} scanned
          </Text>
        )}
      </OutcomeList>
      <MoveMisplaced scanIds={scanIds} />
    </>
  );
}

import type { CapturedScan } from '@tracking/domain/captured-scan';
import { formatExactTime } from '../../../common/format-time.ts';
import type { ScanOutcome } from '../../store/scan-outcomes.ts';

interface RowWords {
  title: string;
  detail: string | null;
  subtitle: string;
}

export function nounOf({ kind, working }: CapturedScan): string {
  switch (kind) {
    case 'move':
      return 'Move';
    case 'missing':
      return 'Not-found report';
    case 'confirm':
    case 'quick':
    case 'unknown':
      return working === false ? 'Non-working report' : 'Scan';
  }
}

/** What was scanned, what was done with it, and when. */
export function rowWordsOf({ scan, asset }: ScanOutcome): RowWords {
  return {
    title: asset?.name ?? scan.rawCode,
    detail: asset?.code ?? null,
    subtitle: `${nounOf(scan)} · ${formatExactTime(scan.scannedAt)}`,
  };
}

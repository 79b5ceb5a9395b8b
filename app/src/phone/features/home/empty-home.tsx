import type { StatusCounts } from '@tracking/domain/schemas/asset';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import type { LightFilter } from '../../store/cache/read-assets.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { STATUS_ICONS } from '../../ui/light.tsx';

interface EmptyHomeProps {
  hasWholeList: boolean;
  counts: StatusCounts;
  filter: LightFilter;
}

export function EmptyHome({ hasWholeList, counts, filter }: EmptyHomeProps): ReactNode {
  if (!hasWholeList) {
    return (
      <EmptyState
        icon={CloudDownload}
        title="Your list is not here yet"
        message="You can scan already. Each scan is matched once the list has downloaded."
      />
    );
  }
  if (counts.green + counts.yellow + counts.red === 0) {
    return <EmptyState icon={ScanBarcode} title="No assets yet. Scan a sticker to begin." />;
  }
  if (filter === 'due') {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Nothing is due"
        message="Every asset has been scanned in time."
      />
    );
  }
  return (
    <EmptyState
      icon={STATUS_ICONS[filter]}
      title={`No ${filter} assets`}
      message="Tap the count again to see what is due."
    />
  );
}

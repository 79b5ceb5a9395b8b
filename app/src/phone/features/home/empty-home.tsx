import { totalOfLights } from '@tracking/domain/light';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import type { LightFilter } from '../../store/cache/light-sql.ts';
import type { Home } from '../../store/home/read-home.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { STATUS_ICONS } from '../../ui/light.tsx';

interface EmptyHomeProps {
  home: Home;
  filter: LightFilter;
}

export function EmptyHome({ home, filter }: EmptyHomeProps): ReactNode {
  const { isDownloadComplete, counts, shownRoutes } = home;
  const onRoute = shownRoutes === null ? '' : ` on ${shownRoutes.join(', ')}`;

  if (!isDownloadComplete) {
    return (
      <EmptyState
        icon={CloudDownload}
        title="Your list is not here yet"
        message="You can scan already. Each scan is matched once the list has downloaded."
      />
    );
  }
  if (shownRoutes === null && totalOfLights(counts) === 0) {
    return <EmptyState icon={ScanBarcode} title="No assets yet. Scan a sticker to begin." />;
  }
  if (filter === 'due') {
    return (
      <EmptyState
        icon={CircleCheck}
        title={`Nothing is due${onRoute}`}
        message={`Every asset${onRoute} has been scanned in time.`}
      />
    );
  }
  return (
    <EmptyState
      icon={STATUS_ICONS[filter]}
      title={`No ${filter} assets${onRoute}`}
      message="Tap the count again to see what is due."
    />
  );
}

import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { EmptyState } from './empty-state.tsx';

/** Until the first download has ended, a list with no rows cannot be called empty. */
export function NotDownloaded(): ReactNode {
  return (
    <EmptyState
      icon={CloudDownload}
      title="Nothing to show so far"
      message="Your list has not finished downloading. It goes on whenever there is a connection."
    />
  );
}

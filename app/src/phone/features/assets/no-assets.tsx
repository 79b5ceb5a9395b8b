import { useRouter } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useSessionState } from '../../hooks/use-session.ts';
import { hasFinishedDownload } from '../../store/session.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { NotDownloaded } from '../../ui/not-downloaded.tsx';

interface NoAssetsProps {
  /** By a search or a light. */
  isNarrowed: boolean;
  onShowAll: () => void;
}

export function NoAssets({ isNarrowed, onShowAll }: NoAssetsProps): ReactNode {
  const router = useRouter();
  const isDownloadComplete = useSessionState(hasFinishedDownload);
  if (!isDownloadComplete) return <NotDownloaded />;

  if (isNarrowed) {
    return (
      <EmptyState icon={Search} title="No asset matches">
        <Button label="Show all" variant="secondary" onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={Package} title="No assets here yet">
      <Button label="Scan a sticker" variant="secondary" onPress={() => router.navigate('/scan')} />
    </EmptyState>
  );
}

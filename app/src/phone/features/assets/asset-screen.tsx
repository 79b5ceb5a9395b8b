import type { Asset, AssetWithStatus } from '@tracking/domain/schemas/asset';
import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan } from '../../hooks/use-session.ts';
import { findAssetById } from '../../store/cache/browse-assets.ts';
import { Button } from '../../ui/button.tsx';
import { RecordFallback } from '../../ui/record-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { HistoryList } from '../history/history-list.tsx';
import { LogServiceSheet } from '../service/log-service-sheet.tsx';
import { FormLink } from '../shell/form-link.tsx';
import { RecordMenu, type RecordAction } from '../shell/record-menu.tsx';
import { newTaskAction } from '../task-form/new-task-action.ts';
import { AssetSummary } from './asset-summary.tsx';
import { DeleteAssetSheet } from './delete-asset-sheet.tsx';

export function AssetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const mayService = useCan('serviceAssets');
  // Copies, so that a sheet keeps what was typed if a colleague's deletion arrives meanwhile.
  const [assetToDelete, setAssetToDelete] = useState<Asset | null>(null);
  const [assetToService, setAssetToService] = useState<AssetWithStatus | null>(null);
  const query = useLocalQuery(['asset-detail', id], (session) => findAssetById(session, id));
  const asset = query.data;

  function leave(): void {
    setAssetToDelete(null);
    router.back();
  }

  const serviceButton = asset && mayService && (
    <Button
      label="Log service"
      icon={Wrench}
      variant={asset.working ? 'secondary' : 'primary'}
      onPress={() => setAssetToService(asset)}
    />
  );

  return (
    <>
      <Screen footer={serviceButton}>
        <Stack.Screen options={{ title: 'Asset' }} />
        {asset ? (
          <HistoryList asset={asset}>
            <AssetSummary asset={asset} />
          </HistoryList>
        ) : (
          <RecordFallback query={query} noun="asset" />
        )}
        {assetToDelete && (
          <DeleteAssetSheet
            asset={assetToDelete}
            onDeleted={leave}
            onCancel={() => setAssetToDelete(null)}
          />
        )}
        {assetToService && (
          <LogServiceSheet asset={assetToService} onClose={() => setAssetToService(null)} />
        )}
      </Screen>
      <RecordMenu
        editLink={
          asset && <FormLink label="Edit" needs="editAssets" href={`/asset-form?id=${id}`} />
        }
        actions={asset ? actionsOn(asset, setAssetToDelete) : []}
      />
    </>
  );
}

function actionsOn(asset: Asset, onDelete: (asset: Asset) => void): RecordAction[] {
  return [
    newTaskAction({ assetId: asset.id }),
    {
      label: 'Delete',
      icon: Trash,
      needs: 'editAssets',
      isDestructive: true,
      onPress: () => onDelete(asset),
    },
  ];
}

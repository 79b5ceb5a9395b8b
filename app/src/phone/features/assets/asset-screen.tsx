import type { Asset, AssetWithStatus } from '@tracking/domain/schemas/asset';
import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan } from '../../hooks/use-session.ts';
import { findAssetById } from '../../store/cache/browse-assets.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { RecordFallback } from '../../ui/record-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { HistoryList } from '../history/history-list.tsx';
import { LogServiceSheet } from '../service/log-service-sheet.tsx';
import { AssetSummary } from './asset-summary.tsx';
import { DeleteAssetSheet } from './delete-asset-sheet.tsx';

export function AssetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const mayEdit = useCan('editAssets');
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

  const actions = asset && (
    <ButtonRow>
      {mayEdit && (
        <>
          <Button
            label="Delete"
            icon={Trash}
            variant="plain"
            onPress={() => setAssetToDelete(asset)}
          />
          <Button
            label="Edit"
            icon={Pencil}
            variant="secondary"
            grows
            onPress={() => router.navigate(`/asset-form?id=${id}`)}
          />
        </>
      )}
      {mayService && (
        <Button
          label="Log service"
          variant={asset.working ? 'secondary' : 'primary'}
          grows
          onPress={() => setAssetToService(asset)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen footer={(mayEdit || mayService) && actions}>
      <Stack.Screen options={{ title: asset?.code ?? 'Asset' }} />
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
  );
}

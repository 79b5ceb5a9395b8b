import { Button, SimpleGrid, Stack } from '@mantine/core';
import type { LitAsset } from '@tracking/domain/schemas/asset';
import { idParams } from '@tracking/domain/schemas/fields';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react/icons/search-x';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { Problem } from '../../ui/problem.tsx';
import { Empty, Failed, Loading } from '../../ui/states.tsx';
import { AssetActions } from './asset-actions.tsx';
import { AssetDetails } from './asset-details.tsx';
import { AssetHistory } from './asset-history.tsx';
import { AssetStatus } from './asset-status.tsx';

const PARENT = { label: 'Assets', href: ASSET_LIST_PATH };

export default function AssetPage(): ReactNode {
  const params = idParams.safeParse(useLocalSearchParams());
  return params.success ? <AssetById id={params.data.id} /> : <NoSuchAsset />;
}

function AssetById({ id }: { id: string }): ReactNode {
  const { data: asset, error } = useApiQuery<LitAsset>(`/assets/${id}`);

  if (asset === undefined) {
    if (error === null) return <Loading />;
    if (failureOf(error).code === 'not_found') return <NoSuchAsset />;
    return (
      <>
        <PageHeader title="Asset" parent={PARENT} />
        <Failed title="This asset did not load" error={error} />
      </>
    );
  }

  return (
    <>
      <PageHeader title={asset.name} description={asset.code} parent={PARENT}>
        <AssetActions asset={asset} />
      </PageHeader>
      <Stack gap="lg">
        {error && <Problem message={`This page may be out of date. ${failureOf(error).message}`} />}
        <SimpleGrid cols={{ base: 1, md: 2 }} spacing="lg">
          <AssetStatus asset={asset} />
          <AssetDetails asset={asset} />
        </SimpleGrid>
        <AssetHistory assetId={id} />
      </Stack>
    </>
  );
}

function NoSuchAsset(): ReactNode {
  return (
    <>
      <PageHeader title="Asset" parent={PARENT} />
      <Empty icon={SearchX} title="No such asset" description="The link may have been cut short.">
        <Button component={Link} href={ASSET_LIST_PATH} variant="default">
          Show all assets
        </Button>
      </Empty>
    </>
  );
}

import { Anchor, Button, Group, Paper } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import ScanBarcode from 'lucide-react/icons/scan-barcode';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { LazyPhoneSteps } from '../../ui/lazy-phone-steps.tsx';
import { Link } from '../../ui/link.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { Empty } from '../../ui/states.tsx';
import { UploadListButton } from '../import/upload-list-button.tsx';

const DELETED = { deleted: 'true' };

export function NoAssetsYet(): ReactNode {
  const { member } = useIdentity();
  const deleted = useApiQuery('/assets', { params: { ...DELETED, limit: 1 } });
  const mayAdd = can(member, 'editAssets');
  const description = mayAdd
    ? 'Put a barcode sticker on a piece of equipment, and scan it to begin.'
    : 'The stickers that you scan are reported to your administrator, who adds them.';

  return (
    <Empty icon={ScanBarcode} title="No assets yet" description={description}>
      {mayAdd && (
        <Group justify="center" gap="sm" mb="xl">
          <UploadListButton kind="assets" />
          <Button component={Link} href="/labels" variant="default">
            Print stickers
          </Button>
        </Group>
      )}
      <Paper withBorder radius="md" p="xl">
        <LazyPhoneSteps />
      </Paper>
      {deleted.data?.items.length === 1 && (
        <Anchor
          component={Link}
          href={hrefOf(ASSET_LIST_PATH, DELETED)}
          display="block"
          ta="center"
          mt="lg"
        >
          Show deleted assets
        </Anchor>
      )}
    </Empty>
  );
}

import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { can } from '@tracking/domain/permissions';
import Plus from 'lucide-react/icons/plus';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { lazyPart } from '../../ui/lazy-part.tsx';

const AssetFormDialog = lazyPart(
  async () => (await import('../shell/record-screens.ts')).AssetFormDialog,
);

export function NewAssetButton({ locationId }: { locationId: string | undefined }): ReactNode {
  const { member } = useIdentity();
  const [isOpen, dialog] = useDisclosure();
  if (!can(member, 'editAssets')) return null;

  return (
    <>
      <Button size="xs" leftSection={<Plus size={14} />} onClick={dialog.open}>
        New asset
      </Button>
      {isOpen && <AssetFormDialog asset={null} prefilled={{ locationId }} onClose={dialog.close} />}
    </>
  );
}

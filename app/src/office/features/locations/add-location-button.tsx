import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { can } from '@tracking/domain/permissions';
import Plus from 'lucide-react/icons/plus';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { LocationFormDialog } from './location-form-dialog.tsx';

/** Without an account, the form asks whose location it is. */
export function AddLocationButton({ accountId }: { accountId?: string }): ReactNode {
  const { member } = useIdentity();
  const [isOpen, dialog] = useDisclosure();
  if (!can(member, 'addLocations')) return null;

  return (
    <>
      <Button size="xs" leftSection={<Plus size={14} />} onClick={dialog.open}>
        New location
      </Button>
      {isOpen && (
        <LocationFormDialog location={null} accountId={accountId} onClose={dialog.close} />
      )}
    </>
  );
}

import { can } from '@tracking/domain/permissions';
import type { Account } from '@tracking/domain/schemas/account';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { RowMenu } from '../../ui/row-menu.tsx';
import { DeleteDialog } from './delete-dialog.tsx';
import { MergeDialog } from './merge-dialog.tsx';

const MERGE = { label: 'Merge into another…' };
const DELETE = { label: 'Delete…' };

/** The rare actions of an account's or a location's page, for a member who may edit it. */
export function MergeMenu({ record }: { record: Account | NamedLocation }): ReactNode {
  const { member } = useIdentity();
  const [chosen, setChosen] = useState<typeof MERGE | null>(null);
  const close = (): void => setChosen(null);

  return (
    <>
      <RowMenu
        label={`More actions for ${record.name}`}
        actions={can(member, 'administer') ? [MERGE, DELETE] : [DELETE]}
        onChoose={setChosen}
      />
      {chosen === MERGE && <MergeDialog record={record} onClose={close} />}
      {chosen === DELETE && <DeleteDialog record={record} onClose={close} />}
    </>
  );
}

import { can } from '@tracking/domain/permissions';
import type { Account } from '@tracking/domain/schemas/account';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { RowMenu } from '../../ui/row-menu.tsx';
import { DeleteDialog } from '../merges/delete-dialog.tsx';
import { MergeDialog } from '../merges/merge-dialog.tsx';
import { NewTaskDialog } from '../tasks/new-task-dialog.tsx';
import { ActiveDialog } from './active-dialog.tsx';

const PICK_UP = { label: 'Pick up everything…' };
const DEACTIVATE = { label: 'Deactivate…' };
const REACTIVATE = { label: 'Reactivate…' };
const MERGE = { label: 'Merge into another…' };
const DELETE = { label: 'Delete…' };

/** The rare actions of an account's or a location's page. */
export function RecordMenu({ record }: { record: Account | NamedLocation }): ReactNode {
  const { member } = useIdentity();
  const [chosen, setChosen] = useState<{ label: string } | null>(null);
  const close = (): void => setChosen(null);
  const kind = 'accountId' in record ? 'location' : 'account';
  const mayEdit = can(member, kind === 'account' ? 'editAccounts' : 'editLocations');

  const actions = [];
  if (kind === 'account' && record.active && can(member, 'manageTasks')) actions.push(PICK_UP);
  if (mayEdit) actions.push(record.active ? DEACTIVATE : REACTIVATE);
  if (can(member, 'administer')) actions.push(MERGE);
  if (mayEdit) actions.push(DELETE);
  if (actions.length === 0) return null;

  return (
    <>
      <RowMenu label={`More actions for ${record.name}`} actions={actions} onChoose={setChosen} />
      {chosen === PICK_UP && <NewTaskDialog account={record} onClose={close} />}
      {(chosen === DEACTIVATE || chosen === REACTIVATE) && (
        <ActiveDialog kind={kind} record={record} onClose={close} />
      )}
      {chosen === MERGE && <MergeDialog record={record} onClose={close} />}
      {chosen === DELETE && <DeleteDialog record={record} onClose={close} />}
    </>
  );
}

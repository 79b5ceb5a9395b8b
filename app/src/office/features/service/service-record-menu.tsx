import { Modal, Text } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ServiceRecord } from '@tracking/domain/schemas/service';
import { dateIn } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import type { Api } from '../../store/api.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { ConfirmDialog } from '../../ui/confirm-dialog.tsx';
import { useFocusReturn } from '../../ui/focus.ts';
import { RowMenu } from '../../ui/row-menu.tsx';
import { LazyAttachments } from '../attachments/lazy-attachments.tsx';
import { ServiceDialog } from './service-dialog.tsx';

interface RecordProps {
  asset: AssetWithStatus;
  record: ServiceRecord;
}

const CORRECT = { label: 'Correct' };
const FILES = { label: 'Photos and documents' };
const REMOVE = { label: 'Remove' };

/** Renders nothing for a member who may not service. */
export function ServiceRecordMenu({ asset, record }: RecordProps): ReactNode {
  const { member } = useIdentity();
  const name = useRecordName(record);
  const [action, setAction] = useState<object | null>(null);
  const close = (): void => setAction(null);

  if (!can(member, 'serviceAssets')) return null;
  return (
    <>
      <RowMenu
        label={`Actions for ${name}`}
        actions={[CORRECT, FILES, REMOVE]}
        onChoose={setAction}
      />
      {action === CORRECT && <ServiceDialog asset={asset} record={record} onClose={close} />}
      {action === FILES && <FilesDialog record={record} onClose={close} />}
      {action === REMOVE && <RemoveDialog asset={asset} record={record} onClose={close} />}
    </>
  );
}

function FilesDialog({
  record,
  onClose,
}: {
  record: ServiceRecord;
  onClose: () => void;
}): ReactNode {
  useFocusReturn();
  const name = useRecordName(record);
  return (
    <Modal opened size="lg" title={`Files of ${name}`} onClose={onClose}>
      <LazyAttachments owner={{ serviceRecordId: record.id }} />
    </Modal>
  );
}

function RemoveDialog({
  asset,
  record,
  onClose,
}: RecordProps & { onClose: () => void }): ReactNode {
  const name = useRecordName(record);

  async function remove(api: Api): Promise<string> {
    await api.delete('/service-records/:id', { id: record.id });
    return `Removed ${name}`;
  }

  return (
    <ConfirmDialog
      title={`Remove ${name}?`}
      submitLabel="Remove"
      isDestructive
      onConfirm={remove}
      onClose={onClose}
    >
      <Text>
        Whether {asset.name} {asset.code} works, when it is due and what its service has cost will
        be worked out without it. Its photos and documents are removed too.
      </Text>
    </ConfirmDialog>
  );
}

function useRecordName({ kind, doneAt }: ServiceRecord): string {
  const { timeZone } = useIdentity().company;
  return `the ${kind} of ${formatCalendarDate(dateIn(timeZone, doneAt))}`;
}

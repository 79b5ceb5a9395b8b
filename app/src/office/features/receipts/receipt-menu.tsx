import { Text, Textarea } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import { receiptNumber } from '@tracking/domain/receipts';
import type { ListedReceipt } from '@tracking/domain/schemas/receipt';
import { useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useSave } from '../../store/use-save.ts';
import { ConfirmDialog } from '../../ui/confirm-dialog.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { RowMenu } from '../../ui/row-menu.tsx';

interface ReceiptDialogProps {
  receipt: ListedReceipt;
  onClose: () => void;
}

const MAIL = { label: 'Mail to the site…' };
const VOID = { label: 'Void…' };

/** Renders nothing for a member who may neither mail nor void it. */
export function ReceiptMenu({ receipt }: { receipt: ListedReceipt }): ReactNode {
  const { member } = useIdentity();
  const [action, setAction] = useState<object | null>(null);
  const close = (): void => setAction(null);
  if (!can(member, 'editLocations')) return null;

  const mayVoid = can(member, 'administer') && receipt.voidedAt === null;
  return (
    <>
      <RowMenu
        label={`Actions for ${nameOf(receipt)}`}
        actions={mayVoid ? [MAIL, VOID] : [MAIL]}
        onChoose={setAction}
      />
      {action === MAIL && <MailDialog receipt={receipt} onClose={close} />}
      {action === VOID && <VoidDialog receipt={receipt} onClose={close} />}
    </>
  );
}

function MailDialog({ receipt, onClose }: ReceiptDialogProps): ReactNode {
  async function mail(api: Api): Promise<string> {
    const { mailTo } = await api.post('/receipts/:id/mail', { id: receipt.id });
    return `Mailing ${nameOf(receipt)} to ${mailTo}`;
  }

  return (
    <ConfirmDialog
      title={`Mail ${nameOf(receipt)}?`}
      submitLabel="Mail it"
      onConfirm={mail}
      onClose={onClose}
    >
      <Text>
        The PDF goes to the e-mail address of {receipt.locationName}, or else to its account’s.
        {receipt.mailStatus === 'sent' && ` It was mailed to ${receipt.mailTo} before.`}
      </Text>
    </ConfirmDialog>
  );
}

function VoidDialog({ receipt, onClose }: ReceiptDialogProps): ReactNode {
  const [reason, setReason] = useState('');
  const save = useSave(onClose);
  const reasonProblem = save.failure?.fields?.reason;

  async function voidReceipt(api: Api): Promise<string> {
    await api.post('/receipts/:id/void', { id: receipt.id, data: { reason } });
    return `Voided ${nameOf(receipt)}`;
  }

  return (
    <Dialog
      title={`Void ${nameOf(receipt)}?`}
      submitLabel="Void receipt"
      isDestructive
      isSubmitting={save.isPending}
      problem={reasonProblem ? undefined : save.failure?.message}
      onSubmit={() => save.run(voidReceipt)}
      onClose={onClose}
    >
      <Text>
        The receipt is kept, but {receipt.signerName}’s signature no longer counts. No machine is
        moved. This cannot be undone.
      </Text>
      <Textarea
        label="Reason"
        description="It is printed on the PDF."
        rows={2}
        data-autofocus
        value={reason}
        error={reasonProblem}
        onChange={({ target }) => setReason(target.value)}
      />
    </Dialog>
  );
}

function nameOf({ id }: ListedReceipt): string {
  return `receipt ${receiptNumber(id)}`;
}

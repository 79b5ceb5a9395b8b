import type { Account } from '@tracking/domain/schemas/account';
import type { ReactNode } from 'react';
import { accountFormRules } from '../../../common/account-form.ts';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useSession } from '../../hooks/use-session.ts';
import { cacheAccount } from '../../store/cache-replies.ts';
import { FormSheet } from '../forms/form-sheet.tsx';
import { AccountFields } from './account-fields.tsx';

interface NewAccountSheetProps {
  onSaved: (account: Account) => void;
  onCancel: () => void;
}

/** For a customer added in the middle of another form. Its extra fields can wait. */
export function NewAccountSheet(props: NewAccountSheetProps): ReactNode {
  const { api } = useSession();
  const { form, save } = useRecordForm(accountFormRules([]), { api, opened: null });

  return (
    <FormSheet
      title="New account"
      saveLabel="Save account"
      form={form}
      save={save}
      cacheReply={cacheAccount}
      {...props}
    >
      <AccountFields control={form.control} extraFields={[]} />
    </FormSheet>
  );
}

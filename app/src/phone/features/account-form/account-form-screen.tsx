import type { Account } from '@tracking/domain/schemas/account';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { accountFormRules } from '../../../common/account-form.ts';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useSession } from '../../hooks/use-session.ts';
import { findAccount } from '../../store/cache/browse-accounts.ts';
import { listExtraFields } from '../../store/cache/read-definitions.ts';
import { cacheAccount } from '../../store/cache-replies.ts';
import type { Session } from '../../store/session.ts';
import { FormBody } from '../forms/form-body.tsx';
import { FormRoute } from '../forms/form-route.tsx';
import { useLeaveGuard } from '../forms/use-leave-guard.ts';
import { AccountFields } from './account-fields.tsx';

interface InitialData {
  opened: Account | null;
  extraFields: ExtraField[];
}

export function AccountFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();

  async function read(session: Session): Promise<InitialData | null> {
    const extraFields = await listExtraFields(session, 'account');
    if (!id) return { opened: null, extraFields };
    const opened = await findAccount(session, id);
    return opened && { opened, extraFields };
  }

  return (
    <FormRoute title={id ? 'Edit account' : 'New account'} needs="editAccounts" read={read}>
      {(initial) => <AccountForm {...initial} />}
    </FormRoute>
  );
}

function AccountForm({ opened, extraFields }: InitialData): ReactNode {
  const { api } = useSession();
  const { form, save } = useRecordForm(accountFormRules(extraFields), { api, opened });
  const leave = useLeaveGuard(form.formState.isDirty);

  return (
    <FormBody form={form} save={save} cacheReply={cacheAccount} onSaved={leave}>
      <AccountFields
        control={form.control}
        extraFields={extraFields}
        hasMonthlyRevenue={Boolean(opened?.revenueMonthCount)}
      />
    </FormBody>
  );
}

import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { locationEditRules } from '../../../common/location-form.ts';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useDistanceUnit, useSession } from '../../hooks/use-session.ts';
import { findAccount } from '../../store/cache/browse-accounts.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { cacheLocation } from '../../store/cache-replies.ts';
import type { Session } from '../../store/session.ts';
import { Text } from '../../ui/text.tsx';
import { FormBody } from '../forms/form-body.tsx';
import { FormRoute } from '../forms/form-route.tsx';
import { useLeaveGuard } from '../forms/use-leave-guard.ts';
import { STORAGE, type AccountChoice } from './account-field.tsx';
import { LocationFields } from './location-fields.tsx';

interface InitialData {
  opened: NamedLocation | null;
  account: AccountChoice;
}

/** With neither `id` nor `accountId`, it adds company storage. */
export function LocationFormScreen(): ReactNode {
  const { id, accountId } = useLocalSearchParams<{ id?: string; accountId?: string }>();

  async function read(session: Session): Promise<InitialData | null> {
    const opened = id ? await findLocation(session, id) : null;
    if (id && opened === null) return null;
    const ownAccountId = opened ? opened.accountId : accountId;
    const account = ownAccountId ? await findAccount(session, ownAccountId) : STORAGE;
    return account && { opened, account };
  }

  return (
    <FormRoute
      title={id ? 'Edit location' : 'New location'}
      needs={id ? 'editLocations' : 'addLocations'}
      read={read}
    >
      {(initial) => <LocationForm {...initial} />}
    </FormRoute>
  );
}

function LocationForm({ opened, account }: InitialData): ReactNode {
  const { api } = useSession();
  const prefilled = { accountId: account.id };
  const rules = locationEditRules(useDistanceUnit());
  const { form, save } = useRecordForm(rules, { api, opened, prefilled });
  const leave = useLeaveGuard(form.formState.isDirty);

  return (
    <FormBody form={form} save={save} cacheReply={cacheLocation} onSaved={leave}>
      <Text variant="strong" muted>
        {account.name}
      </Text>
      <LocationFields control={form.control} />
    </FormBody>
  );
}

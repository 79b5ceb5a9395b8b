import { FIRST_LOCATION_NAME } from '@tracking/domain/place-name';
import type { Account } from '@tracking/domain/schemas/account';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import { accountFormRules } from '../../../common/account-form.ts';
import { locationFormRules } from '../../../common/location-form.ts';
import { useRecordForm } from '../../../common/use-record-form.ts';
import type { Question } from '../../device/device.ts';
import { useSession } from '../../hooks/use-session.ts';
import { cacheAccount, cacheLocation } from '../../store/cache-replies.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { AccountFields } from '../account-form/account-fields.tsx';
import { DISCARD_QUESTION } from '../forms/discard-question.ts';
import { FormBody } from '../forms/form-body.tsx';
import { LocationFields } from './location-fields.tsx';
import { PinChoice } from './pin-choice.tsx';
import { useScannedPoint } from './tag-scan-context.ts';

interface NewCustomerSheetProps {
  onSaved: (location: NamedLocation) => void;
  onCancel: () => void;
}

/**
 * Adds an account, and then its first location. Both are in one sheet, since iOS cannot open a
 * sheet while another is closing.
 */
export function NewCustomerSheet({ onSaved, onCancel }: NewCustomerSheetProps): ReactNode {
  const { api, device } = useSession();
  const scannedPoint = useScannedPoint();
  const [account, setAccount] = useState<Account | null>(null);
  const accountForm = useRecordForm(accountFormRules([]), { api, opened: null });
  const siteForm = useRecordForm(locationFormRules, {
    api,
    opened: null,
    prefilled: { name: FIRST_LOCATION_NAME, ...scannedPoint },
  });
  const { isDirty } = accountForm.form.formState;

  function goOnToSite(saved: Account): void {
    siteForm.form.setValue('accountId', saved.id);
    setAccount(saved);
  }

  async function cancel(): Promise<void> {
    const question = account ? noSiteQuestion(account) : DISCARD_QUESTION;
    const isUntouched = account === null && !isDirty;
    if (isUntouched || (await device.confirm(question))) onCancel();
  }

  return (
    <Sheet
      title={account ? 'New location' : 'New account'}
      onCancel={() => void cancel()}
      onShow={() => accountForm.form.setFocus('name')}
    >
      {account === null && (
        <FormBody
          {...accountForm}
          saveLabel="Save account"
          cacheReply={cacheAccount}
          onSaved={goOnToSite}
        >
          <Text muted>Only the name is needed. The site comes next.</Text>
          <AccountFields control={accountForm.form.control} extraFields={[]} />
        </FormBody>
      )}
      {account !== null && (
        <FormBody
          {...siteForm}
          saveLabel="Save location"
          cacheReply={cacheLocation}
          onSaved={onSaved}
        >
          <Text muted>{account.name} is saved. Now add the site where the machine goes.</Text>
          <LocationFields
            control={siteForm.form.control}
            pinField={
              scannedPoint && <PinChoice form={siteForm.form} scannedPoint={scannedPoint} />
            }
          />
        </FormBody>
      )}
    </Sheet>
  );
}

function noSiteQuestion({ name }: Account): Question {
  return {
    title: 'Leave without a location?',
    message: `${name} stays saved. To add its site later, tap New location and choose it.`,
    confirmLabel: 'Leave',
  };
}

import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { locationFormRules } from '../../../common/location-form.ts';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useSession } from '../../hooks/use-session.ts';
import { cacheLocation } from '../../store/cache-replies.ts';
import { FormSheet } from '../forms/form-sheet.tsx';
import { AccountField } from './account-field.tsx';
import { LocationFields } from './location-fields.tsx';
import { PinChoice } from './pin-choice.tsx';
import { useScannedPoint } from './tag-scan-context.ts';

interface NewLocationSheetProps {
  onSaved: (location: NamedLocation) => void;
  onCancel: () => void;
}

export function NewLocationSheet(props: NewLocationSheetProps): ReactNode {
  const { api } = useSession();
  const scannedPoint = useScannedPoint();
  const { form, save } = useRecordForm(locationFormRules, {
    api,
    opened: null,
    prefilled: scannedPoint ?? {},
  });

  return (
    <FormSheet
      title="New location"
      saveLabel="Save location"
      form={form}
      save={save}
      cacheReply={cacheLocation}
      {...props}
    >
      <AccountField control={form.control} />
      <LocationFields
        control={form.control}
        pinField={scannedPoint && <PinChoice form={form} scannedPoint={scannedPoint} />}
      />
    </FormSheet>
  );
}

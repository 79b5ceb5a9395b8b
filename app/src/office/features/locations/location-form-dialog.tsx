import type { NamedLocation } from '@tracking/domain/schemas/location';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIdentity } from '../../store/use-identity.ts';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { locationPath } from '../../ui/paths.ts';
import { deskLocationRules } from './desk-location-form.ts';
import { LocationFields } from './location-fields.tsx';
import { OwnerFields } from './owner-fields.tsx';

interface LocationFormDialogProps {
  /** Null for a new location, whose page opens once it is saved. */
  location: NamedLocation | null;
  /** The account of a new location, where that is settled. */
  accountId?: string;
  onClose: () => void;
}

export function LocationFormDialog({
  location,
  accountId,
  onClose,
}: LocationFormDialogProps): ReactNode {
  const { api } = useSignedIn();
  const { member } = useIdentity();
  const announceSaved = useAnnounceSaved();
  const { form, save } = useRecordForm(deskLocationRules(member, location), {
    api,
    opened: location,
    prefilled: accountId === undefined ? {} : { accountId },
  });
  const { errors, isSubmitting } = form.formState;
  const asksForOwner = location === null && accountId === undefined;

  async function finish(saved: NamedLocation): Promise<void> {
    await announceSaved(`${location ? 'Saved' : 'Added'} ${saved.name}`);
    onClose();
    if (location === null) router.navigate(locationPath(saved.id));
  }

  return (
    <Dialog
      title={location ? `Edit ${location.name}` : 'New location'}
      submitLabel={location ? 'Save' : 'Add location'}
      isSubmitting={isSubmitting}
      problem={errors.root?.message ?? (asksForOwner ? undefined : errors.accountId?.message)}
      onSubmit={() => void save(finish)}
      onClose={onClose}
    >
      {asksForOwner && <OwnerFields form={form} />}
      <LocationFields form={form} />
    </Dialog>
  );
}

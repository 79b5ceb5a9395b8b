import type { Point } from '@tracking/domain/distance';
import { parsePin } from '@tracking/domain/pin-text';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIdentity } from '../../store/use-identity.ts';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { locationPath } from '../../ui/paths.ts';
import { placeName } from '../../ui/place-name.ts';
import { officeLocationRules } from './office-location-form.ts';
import { LocationFields } from './location-fields.tsx';
import { OwnerFields } from './owner-fields.tsx';
import { CAN_BE_UNDONE, PinQuestion } from './pin-question.tsx';

interface LocationFormDialogProps {
  /** Null for a new location, whose page opens once it is saved. */
  location: NamedLocation | null;
  /** The account of a new location, if it is already known. */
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
  const { form, save } = useRecordForm(officeLocationRules(member), {
    api: api.http,
    opened: location,
    prefilled: accountId === undefined ? {} : { accountId },
  });
  const { errors, isSubmitting } = form.formState;
  const asksForOwner = location === null && accountId === undefined;
  const [question, setQuestion] = useState<{ verb: string; pin: Point | null } | null>(null);

  async function finish(saved: NamedLocation): Promise<void> {
    await announceSaved(`${location ? 'Saved' : 'Added'} ${saved.name}`);
    onClose();
    if (location === null) router.navigate(locationPath(saved.id));
  }

  /** Asks before an existing pin is moved or removed. Resolves to whether the save may go on. */
  function confirmPinChange(): Promise<boolean> {
    const savedPin = parsePin(form.formState.defaultValues?.pin ?? '');
    const pin = parsePin(form.getValues('pin'));
    const keepsPin = savedPin === null || (savedPin.lat === pin?.lat && savedPin.lng === pin.lng);
    if (!keepsPin) setQuestion({ verb: pin ? 'Move' : 'Remove', pin });
    return Promise.resolve(keepsPin);
  }

  function saveAfterQuestion(): void {
    setQuestion(null);
    void save(finish);
  }

  return (
    <Dialog
      title={location ? `Edit ${location.name}` : 'New location'}
      submitLabel={location ? 'Save' : 'Add location'}
      isSubmitting={isSubmitting}
      problem={errors.root?.message ?? (asksForOwner ? undefined : errors.accountId?.message)}
      onSubmit={() => void save(finish, confirmPinChange)}
      // Escape reaches both dialogs, and must close only the question.
      onClose={question ? () => setQuestion(null) : onClose}
    >
      {asksForOwner && <OwnerFields form={form} />}
      <LocationFields form={form} />
      {location && question && (
        <PinQuestion
          title={`${question.verb} the pin of ${placeName(location)}?`}
          submitLabel={`${question.verb} the pin and save`}
          locationId={location.id}
          pin={question.pin}
          note={CAN_BE_UNDONE}
          onSubmit={saveAfterQuestion}
          onClose={() => setQuestion(null)}
        />
      )}
    </Dialog>
  );
}

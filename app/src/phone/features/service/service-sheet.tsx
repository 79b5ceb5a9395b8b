import { zodResolver } from '@hookform/resolvers/zod';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ServiceKind } from '@tracking/domain/schemas/service';
import { SERVICE_KIND_NAMES } from '@tracking/domain/service';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useDevice } from '../../device/device-context.ts';
import { useSessionState } from '../../hooks/use-session.ts';
import type { ServiceDraft } from '../../store/record-service.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SwitchField } from '../../ui/switch-field.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { DISCARD_QUESTION } from '../forms/discard-question.ts';
import { PhotosField } from '../photos/photos-field.tsx';
import { useDraftPhotos } from '../photos/use-draft-photos.ts';
import { firstValuesFor, saveLabelOf, serviceFormSchema } from './service-form.ts';

const KINDS = serviceFormSchema.shape.kind.options.map((value) => ({
  value,
  label: SERVICE_KIND_NAMES[value],
}));

interface ServiceSheetProps {
  asset: AssetWithStatus;
  /** Says why the last save failed, if it did. */
  failure: ReactNode;
  onSave: (draft: ServiceDraft) => void;
  onCancel: () => void;
}

export function ServiceSheet({ asset, failure, onSave, onCancel }: ServiceSheetProps): ReactNode {
  const { confirm } = useDevice();
  const currency = useSessionState(({ company }) => company.currency);
  const photos = useDraftPhotos();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(serviceFormSchema),
    defaultValues: firstValuesFor(asset),
  });
  const { errors, isDirty } = useFormState({ control });
  const [kind, workingAgain] = useWatch({ control, name: ['kind', 'workingAgain'] });
  const submit = handleSubmit((fields) => onSave({ ...fields, asset, photos: photos.taken }));

  function chooseKind(chosen: ServiceKind): void {
    if (chosen === kind) return;
    setValue('kind', chosen);
    setValue('workingAgain', chosen === 'repair');
  }

  async function cancel(): Promise<void> {
    const hasInput = isDirty || photos.taken.length > 0;
    if (!hasInput || (await confirm(DISCARD_QUESTION))) onCancel();
  }

  const footer = (
    <>
      {failure}
      {Object.keys(errors).length > 0 && (
        <Notice tone="red" title="Not saved. Check the marked fields." />
      )}
      <Button label={saveLabelOf({ kind, workingAgain })} large onPress={() => void submit()} />
    </>
  );

  return (
    <Sheet title="Log service" onCancel={() => void cancel()}>
      <Screen scrolls footer={footer}>
        <Text variant="title">{asset.name}</Text>
        <RadioGroup label="Work done" choices={KINDS} value={kind} onChange={chooseKind} />
        {(kind === 'repair' || !asset.working) && (
          <SwitchField control={control} name="workingAgain" label="Working again" />
        )}
        <FormField control={control} name="note" label="Note (optional)" multiline />
        <FormField
          control={control}
          name="costCents"
          label={`Cost in ${currency} (optional)`}
          inputMode="decimal"
        />
        <PhotosField photos={photos} />
      </Screen>
    </Sheet>
  );
}

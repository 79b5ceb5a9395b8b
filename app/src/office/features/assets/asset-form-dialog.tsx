import { Checkbox, SimpleGrid, TextInput } from '@mantine/core';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { useId, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { assetFormRules } from '../../../common/asset-form.ts';
import { usefulLifePlaceholder } from '../../../common/default-life.ts';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { LocationSelect } from '../../ui/record-select.tsx';
import { WithExtraFields } from '../extra-fields/with-extra-fields.tsx';
import { DetailFields } from './detail-fields.tsx';
import { FormerOwnerNotice } from './former-owner-notice.tsx';
import { PurchaseFields } from './purchase-fields.tsx';
import { RestoreAssetDialog } from './restore-asset-dialog.tsx';

interface AssetFormDialogProps {
  /** Null for a new asset. */
  asset: AssetWithStatus | null;
  prefilled?: { code?: string; locationId?: string | null };
  /** The scan of the unknown tag that a new asset is made from. */
  unknownScanId?: string;
  onClose: () => void;
}

export function AssetFormDialog(props: AssetFormDialogProps): ReactNode {
  return (
    <WithExtraFields recordType="asset">
      {(extraFields) => <AssetForm {...props} extraFields={extraFields} />}
    </WithExtraFields>
  );
}

function AssetForm({
  asset,
  extraFields,
  prefilled,
  unknownScanId,
  onClose,
}: AssetFormDialogProps & { extraFields: ExtraField[] }): ReactNode {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const today = useToday();
  const { form, save } = useRecordForm(assetFormRules(today, extraFields), {
    api: api.http,
    opened: asset,
    prefilled: asset
      ? {}
      : { code: prefilled?.code ?? '', locationId: prefilled?.locationId ?? '' },
    onCreate: { unknownScanId },
  });
  const { errors, isSubmitting } = form.formState;
  const location = useController({ control: form.control, name: 'locationId' });
  const category = useWatch({ control: form.control, name: 'category' });
  const categories = useApiQuery('/categories').data?.items ?? [];
  const categoryListId = useId();
  const hasCode = asset !== null || Boolean(prefilled?.code);
  const [assetToRestore, setAssetToRestore] = useState<AssetWithStatus | null>(null);

  async function finish({ name, code }: AssetWithStatus): Promise<void> {
    await announceSaved(`${asset ? 'Saved' : 'Added'} ${name} ${code}`);
    onClose();
  }

  if (assetToRestore) {
    return (
      <RestoreAssetDialog
        asset={assetToRestore}
        onClose={() => setAssetToRestore(null)}
        onRestored={onClose}
      />
    );
  }
  return (
    <Dialog
      title={asset ? `Edit ${asset.name} ${asset.code}` : 'New asset'}
      submitLabel="Save"
      size="lg"
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void save(finish)}
      onClose={onClose}
    >
      {asset === null && <FormerOwnerNotice control={form.control} onRestore={setAssetToRestore} />}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          label="Code"
          placeholder="As on the sticker"
          autoComplete="off"
          spellCheck={false}
          data-autofocus={!hasCode || undefined}
          error={errors.code?.message}
          {...form.register('code')}
        />
        <TextInput
          label="Name"
          autoComplete="off"
          data-autofocus
          error={errors.name?.message}
          {...form.register('name')}
        />
        <TextInput
          label="Category"
          placeholder="Optional"
          autoComplete="off"
          list={categoryListId}
          error={errors.category?.message}
          {...form.register('category')}
        />
        <TextInput
          label="Serial number"
          placeholder="Optional"
          autoComplete="off"
          spellCheck={false}
          error={errors.serial?.message}
          {...form.register('serial')}
        />
      </SimpleGrid>
      <datalist id={categoryListId}>
        {categories.map(({ id, name }) => (
          <option key={id} value={name} />
        ))}
      </datalist>
      <LocationSelect
        label="Assigned to"
        value={location.field.value}
        error={errors.locationId?.message}
        onChange={location.field.onChange}
      />
      <Checkbox label="Working" error={errors.working?.message} {...form.register('working')} />
      <PurchaseFields
        form={form}
        today={today}
        lifePlaceholder={usefulLifePlaceholder(asset ? [] : categories, category)}
      />
      <DetailFields form={form} extraFields={extraFields} />
    </Dialog>
  );
}

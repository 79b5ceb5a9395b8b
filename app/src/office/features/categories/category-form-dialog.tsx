import { NativeSelect, TextInput } from '@mantine/core';
import {
  CATEGORY_ICONS,
  categoryEditSchema,
  type Category,
} from '@tracking/domain/schemas/category';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { typedWholeNumber } from '../../../common/typed-numbers.ts';
import { useRecordForm, type FormRules } from '../../../common/use-record-form.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { ICONS } from './category-icons.ts';

export interface CategoryDialogProps {
  category: Category;
  onClose: () => void;
}

const { shape } = categoryEditSchema;

const schema = z.object({
  name: shape.name.unwrap(),
  icon: shape.icon.unwrap(),
  usefulLifeYears: typedWholeNumber.pipe(shape.usefulLifeYears.unwrap()),
  serviceIntervalDays: typedWholeNumber.pipe(shape.serviceIntervalDays.unwrap()),
});

const RULES: FormRules<z.input<typeof schema>, Category> = {
  endpoint: { path: '/categories' },
  schema,
  valuesOf: (category) => ({
    name: category?.name ?? '',
    icon: category?.icon ?? 'box',
    usefulLifeYears: String(category?.usefulLifeYears ?? ''),
    serviceIntervalDays: String(category?.serviceIntervalDays ?? ''),
  }),
};

const ICON_CHOICES = CATEGORY_ICONS.map((value) => ({ value, label: ICONS[value].label }));

export function CategoryFormDialog({ category, onClose }: CategoryDialogProps): ReactNode {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const { form, save } = useRecordForm(RULES, { api: api.http, opened: category });
  const { errors, isSubmitting } = form.formState;
  const { Icon } = ICONS[useWatch({ control: form.control, name: 'icon' })];

  async function finish({ name }: Category): Promise<void> {
    await announceSaved(`Saved ${name}`);
    onClose();
  }

  return (
    <Dialog
      title={`Edit ${category.name}`}
      submitLabel="Save"
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void save(finish)}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="Its assets take a new name. A filed tax year keeps the old one."
        autoComplete="off"
        data-autofocus
        error={errors.name?.message}
        {...form.register('name')}
      />
      <NativeSelect
        label="Icon"
        data={ICON_CHOICES}
        leftSection={<Icon size={16} aria-hidden />}
        {...form.register('icon')}
      />
      <TextInput
        label="Useful life (years)"
        description="For new assets that are given none. Existing assets do not change."
        placeholder="Not set"
        inputMode="numeric"
        autoComplete="off"
        error={errors.usefulLifeYears?.message}
        {...form.register('usefulLifeYears')}
      />
      <TextInput
        label="Service interval (days)"
        description="A machine on loan falls due this long after its last maintenance."
        placeholder="Not set"
        inputMode="numeric"
        autoComplete="off"
        error={errors.serviceIntervalDays?.message}
        {...form.register('serviceIntervalDays')}
      />
    </Dialog>
  );
}

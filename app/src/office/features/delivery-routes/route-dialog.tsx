import { NativeSelect, TextInput } from '@mantine/core';
import {
  routeFieldsSchema,
  type DeliveryRoute,
  type RoutePerson,
} from '@tracking/domain/schemas/delivery-route';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useRecordForm, type FormRules } from '../../../common/use-record-form.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';

const NO_DRIVER = { value: '', label: 'No driver' };

const schema = routeFieldsSchema.extend({
  driverId: z.string().transform((id) => (id === NO_DRIVER.value ? null : id)),
});

function rulesOf(people: RoutePerson[]): FormRules<z.input<typeof schema>, DeliveryRoute> {
  return {
    endpoint: { path: '/routes' },
    schema,
    valuesOf: (route) => ({
      name: route?.name ?? '',
      driverId: route?.driverId ?? NO_DRIVER.value,
    }),
    wordsOf: (route) => ({ driverId: people.find(({ id }) => id === route.driverId)?.name }),
  };
}

interface RouteDialogProps {
  route: DeliveryRoute;
  people: RoutePerson[];
  onClose: () => void;
}

export function RouteDialog({ route, people, onClose }: RouteDialogProps): ReactNode {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const { form, save } = useRecordForm(rulesOf(people), { api: api.http, opened: route });
  const { errors, isSubmitting } = form.formState;
  const drivers = people
    .filter(({ id, active }) => active || id === route.driverId)
    .map(({ id, name, active }) => ({ value: id, label: active ? name : `${name} (deactivated)` }));

  async function finish(saved: DeliveryRoute): Promise<void> {
    await announceSaved(`Saved ${saved.name}`);
    onClose();
  }

  return (
    <Dialog
      title={`Edit ${route.name}`}
      submitLabel="Save"
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void save(finish)}
      onClose={onClose}
    >
      <NativeSelect
        label="Driver"
        description="Their phone opens on this route's due stops."
        data={[NO_DRIVER, ...drivers]}
        data-autofocus
        error={errors.driverId?.message}
        {...form.register('driverId')}
      />
      <TextInput
        label="Name"
        description="A new name is given to all of the route's locations."
        autoComplete="off"
        error={errors.name?.message}
        {...form.register('name')}
      />
    </Dialog>
  );
}

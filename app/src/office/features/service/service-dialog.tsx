import { zodResolver } from '@hookform/resolvers/zod';
import { Checkbox, NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ServiceFields, ServiceRecord } from '@tracking/domain/schemas/service';
import { SERVICE_KIND_NAMES } from '@tracking/domain/service';
import { dateIn } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { showFailure } from '../../../common/form-errors.ts';
import { createId } from '../../../common/record-saver.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIdentity } from '../../store/use-identity.ts';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { serviceFormSchema, serviceValues, type ServiceValues } from './service-form.ts';

const KINDS = Object.entries(SERVICE_KIND_NAMES).map(([value, label]) => ({ value, label }));

interface ServiceDialogProps {
  asset: AssetWithStatus;
  /** The record to correct. Left out for a new one. */
  record?: ServiceRecord;
  onClose: () => void;
}

export function ServiceDialog({ asset, record: given, onClose }: ServiceDialogProps): ReactNode {
  const { api } = useSignedIn();
  const { currency, timeZone } = useIdentity().company;
  const announceSaved = useAnnounceSaved();
  const today = useToday();
  // Both stay as they were when the dialog opened: the version to correct, and the id of every try.
  const [record] = useState(given);
  const [clientId] = useState(createId);

  const context = { record, today, timeZone };
  const form = useForm<ServiceValues, unknown, ServiceFields>({
    resolver: zodResolver(serviceFormSchema(context)),
    defaultValues: serviceValues(asset, context),
  });
  const { errors, isSubmitting } = form.formState;
  const doneOn = useWatch({ control: form.control, name: 'doneAt' });
  const isBeforeFault =
    !asset.working && asset.workingSetAt !== null && doneOn < dateIn(timeZone, asset.workingSetAt);
  const name = `${asset.name} ${asset.code}`;

  async function correct(id: string, version: number, fields: ServiceFields): Promise<void> {
    await api.put('/service-records/:id', { id, data: { ...fields, version } });
  }

  /** Gives the reason, if the server turned the record away. */
  async function add(fields: ServiceFields): Promise<string | undefined> {
    const data = [{ ...fields, clientId, assetId: asset.id }];
    const [result] = (await api.post('/service-records', { data })).results;
    // An earlier try got through unanswered, and the form may have changed since.
    if (result?.outcome === 'duplicate') await correct(clientId, 1, fields);
    return result?.error?.message;
  }

  async function save(fields: ServiceFields): Promise<void> {
    try {
      if (record) {
        await correct(record.id, record.version, fields);
      } else {
        const message = await add(fields);
        if (message !== undefined) return form.setError('root', { message });
      }
      await announceSaved(`${record ? 'Corrected the service of' : 'Logged service for'} ${name}`);
      onClose();
    } catch (error) {
      showFailure(form, error);
    }
  }

  return (
    <Dialog
      title={`${record ? 'Correct the service of' : 'Log service for'} ${name}`}
      submitLabel="Save"
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void form.handleSubmit(save)()}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <NativeSelect label="Work" data={KINDS} {...form.register('kind')} />
        <TextInput
          type="date"
          label="Done on"
          max={today}
          error={errors.doneAt?.message}
          {...form.register('doneAt')}
        />
      </SimpleGrid>
      <Textarea
        label="Note"
        placeholder="What was done"
        rows={3}
        data-autofocus
        error={errors.note?.message}
        {...form.register('note')}
      />
      <TextInput
        label={`Cost (${currency})`}
        placeholder="Optional"
        inputMode="decimal"
        autoComplete="off"
        error={errors.costCents?.message}
        {...form.register('costCents')}
      />
      <Checkbox
        label="Working again"
        description={isBeforeFault && 'Its fault was reported after that day, and will stand.'}
        {...form.register('workingAgain')}
      />
    </Dialog>
  );
}

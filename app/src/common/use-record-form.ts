import { zodResolver } from '@hookform/resolvers/zod';
import type { AxiosInstance } from 'axios';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { showFailure } from './form-errors.ts';
import { createSaver, type Endpoint, type Versioned } from './record-saver.ts';

/** How one kind of record is edited. `Values` is what the controls hold. */
export interface FormRules<Values extends FieldValues, Saved> {
  endpoint: Endpoint<Saved>;
  /** Checks the values, and turns them into the record's fields. */
  schema: z.ZodType<Partial<Saved>, Values>;
  /** Null gives a blank form. */
  valuesOf: (record: Saved | null) => Values;
  /** Where someone else's change replaces the user's own, and what to say about it. */
  givesWay?: Partial<Record<Path<Values>, string>>;
}

interface RecordFormOptions<Values, Saved> {
  api: AxiosInstance;
  /** Null for a new record. Only its first value counts. */
  opened: Saved | null;
  prefilled?: Partial<Values>;
  onCreate?: object;
}

export interface RecordForm<Values extends FieldValues, Saved> {
  form: UseFormReturn<Values, unknown, Partial<Saved>>;
  /** Whatever goes wrong shows as the form's errors, and the input stays. */
  save: (onSaved: (record: Saved) => Promise<void>) => Promise<void>;
}

export function useRecordForm<Values extends FieldValues, Saved extends Versioned>(
  { endpoint, schema, valuesOf, givesWay }: FormRules<Values, Saved>,
  { api, opened, prefilled, onCreate }: RecordFormOptions<Values, Saved>,
): RecordForm<Values, Saved> {
  const [saveRecord] = useState(() => createSaver(api, endpoint, opened));
  const form = useForm<Values, unknown, Partial<Saved>>({
    resolver: zodResolver(schema),
    defaultValues: { ...valuesOf(opened), ...prefilled } as DefaultValues<Values>,
  });

  async function save(onSaved: (record: Saved) => Promise<void>): Promise<void> {
    await form.handleSubmit(async (fields) => {
      try {
        const result = await saveRecord(fields, onCreate);
        if (result.outcome === 'saved') await onSaved(result.record);
        else mergeIn(valuesOf(result.before), valuesOf(result.latest));
      } catch (error) {
        showFailure(form, error);
      }
    })();
  }

  /** Lays the user's changes over someone else's, so that the next save undoes nothing unseen. */
  function mergeIn(before: Values, theirs: Values): void {
    const mine = { ...form.getValues() };
    form.reset(theirs, { keepIsSubmitted: true });

    for (const name of Object.keys(mine) as Path<Values>[]) {
      const hasTheirChange = theirs[name] !== before[name] && theirs[name] !== mine[name];
      const givingWay = givesWay?.[name];
      if (hasTheirChange && givingWay !== undefined) {
        form.setError(name, { message: givingWay });
      } else if (mine[name] !== before[name]) {
        form.setValue(name, mine[name], { shouldDirty: true });
        if (hasTheirChange) form.setError(name, { message: describeClash(theirs[name]) });
      }
    }
    form.setError('root', {
      message: 'Someone else changed this. The form now has their changes and yours. Save again.',
    });
  }

  return { form, save };
}

function describeClash(theirs: unknown): string {
  if (theirs === '') return 'Someone else cleared this.';
  return typeof theirs === 'string'
    ? `Someone else put “${theirs}”.`
    : 'Someone else set this too.';
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { AxiosInstance } from 'axios';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeClashes, quoted, type Clash } from './clash-words.ts';
import { pathsOf, valueAt } from './field-paths.ts';
import { showFailure } from './form-errors.ts';
import { createSaver, type Endpoint, type Versioned } from './record-saver.ts';

/** How one kind of record is edited. `Values` is what the controls hold. */
export interface FormRules<Values extends FieldValues, Saved> {
  endpoint: Endpoint<Saved>;
  /** Checks the values, and turns them into the record's fields. */
  schema: z.ZodType<Partial<Saved>, Values>;
  /** Null gives a blank form. */
  valuesOf: (record: Saved | null) => Values;
  /** Words for those of a record's values that cannot be shown as they are, such as an id. */
  wordsOf?: (record: Saved, mine: Values) => Partial<Record<Path<Values>, string | null>>;
  /** Where someone else's change replaces the user's own, and what to say about it. */
  givesWay?: Partial<Record<Path<Values>, string>>;
  /** A warning stops one save. Saving again goes past it. */
  warningFor?: (
    api: AxiosInstance,
    fields: Partial<Saved>,
    opened: Saved | null,
  ) => Promise<string | null>;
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
  /**
   * Whatever goes wrong shows as the form's errors, and the input stays. `isReady` is asked once
   * the values are valid, and can still stop the save.
   */
  save: (
    onSaved: (record: Saved) => Promise<void>,
    isReady?: () => Promise<boolean>,
  ) => Promise<void>;
}

export function useRecordForm<Values extends FieldValues, Saved extends Versioned>(
  { endpoint, schema, valuesOf, wordsOf, givesWay, warningFor }: FormRules<Values, Saved>,
  { api, opened, prefilled, onCreate }: RecordFormOptions<Values, Saved>,
): RecordForm<Values, Saved> {
  const [saveRecord] = useState(() => createSaver(api, endpoint, opened));
  const [shownWarning, setShownWarning] = useState<string | null>(null);
  const form = useForm<Values, unknown, Partial<Saved>>({
    resolver: zodResolver(schema),
    defaultValues: { ...valuesOf(opened), ...prefilled } as DefaultValues<Values>,
  });

  async function save(
    onSaved: (record: Saved) => Promise<void>,
    isReady?: () => Promise<boolean>,
  ): Promise<void> {
    await form.handleSubmit(async (fields) => {
      try {
        if (await stopsForWarning(fields)) return;
        if (isReady && !(await isReady())) return;
        const result = await saveRecord(fields, onCreate);
        if (result.outcome === 'saved') await onSaved(result.record);
        else mergeIn(valuesOf(result.before), result.latest);
      } catch (error) {
        showFailure(form, error);
      }
    })();
  }

  async function stopsForWarning(fields: Partial<Saved>): Promise<boolean> {
    const warning = (await warningFor?.(api, fields, opened)) ?? null;
    if (warning === null || warning === shownWarning) return false;
    setShownWarning(warning);
    form.setError('root', { message: warning });
    return true;
  }

  /** Lays the user's changes over someone else's, so that the next save undoes nothing unseen. */
  function mergeIn(before: Values, latest: Saved): void {
    const mine = { ...form.getValues() };
    const theirs = valuesOf(latest);
    const theirWords = wordsOf?.(latest, mine);
    const keptMine: Clash[] = [];
    const tookTheirs: Clash[] = [];
    form.reset(theirs, { keepIsSubmitted: true });

    for (const name of pathsOf(mine) as Path<Values>[]) {
      const myValue = valueAt(mine, name) as PathValue<Values, Path<Values>>;
      const theirValue = valueAt(theirs, name);
      const hasMyChange = myValue !== valueAt(before, name);
      const hasTheirChange = theirValue !== valueAt(before, name) && theirValue !== myValue;
      const clash: Clash = { field: name, theirs: theirWords?.[name] ?? quoted(theirValue) };
      const givingWay = givesWay?.[name];

      if (hasTheirChange && givingWay !== undefined) {
        form.setError(name, { message: givingWay });
        if (hasMyChange) tookTheirs.push(clash);
        continue;
      }
      if (hasMyChange) form.setValue(name, myValue, { shouldDirty: true });
      if (hasMyChange && hasTheirChange) {
        form.setError(name, { message: describeAtField(clash) });
        keptMine.push(clash);
      }
    }
    form.setError('root', { message: describeMerge(keptMine, tookTheirs) });
  }

  return { form, save };
}

function describeAtField({ theirs }: Clash): string {
  return theirs === null ? 'Someone else cleared this.' : `Someone else put ${theirs}.`;
}

function describeMerge(keptMine: Clash[], tookTheirs: Clash[]): string {
  if (keptMine.length === 0 && tookTheirs.length === 0) {
    return 'Someone else changed this. The form now has their changes and yours. Save again.';
  }
  const sentences = ['Not saved.'];
  if (tookTheirs.length > 0) sentences.push(describeClashes(tookTheirs), 'The form now has that.');
  if (keptMine.length === 0) sentences.push('Save again.');
  else sentences.push(describeClashes(keptMine), 'Save again to replace that with yours.');
  return sentences.join(' ');
}

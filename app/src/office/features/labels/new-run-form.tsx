import { Group, TextInput } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { labelCode, suggestPrefix } from '@tracking/domain/label-code';
import { labelsPerSheet, STOCKS } from '@tracking/domain/label-stocks';
import {
  MAX_LABELS_PER_PDF,
  newLabelRunSchema,
  type UnprintableNames,
} from '@tracking/domain/schemas/label';
import { useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useSave } from '../../store/use-save.ts';
import { downloadRun, problemOf } from './download-labels.ts';
import { UnprintableNamesQuestion } from './unprintable-names-question.tsx';
import { PrintFields } from './print-fields.tsx';
import { PrintForm } from './print-form.tsx';
import { usePrintOptions } from './use-print-options.ts';

const NOT_DOWNLOADED =
  'The codes were made, but their PDF did not arrive. Use “Download again” in the list below.';

/** What was typed in place of the defaults. */
export interface RunDraft {
  prefix?: string;
  count?: string;
  /** No codes have been made since the last change. */
  isUnused: boolean;
}

interface NewRunFormProps {
  draft: RunDraft;
  onChange: (changes: RunDraft) => void;
}

export function NewRunForm({ draft, onChange }: NewRunFormProps): ReactNode {
  const { company } = useIdentity();
  const cache = useQueryClient();
  const print = usePrintOptions();
  const { run, isPending, failure } = useSave();
  const lastRuns = useApiQuery('/labels/runs', { params: { limit: 1 } });
  const [wasIssued, setWasIssued] = useState(false);

  // The defaults are the last run's prefix, and enough labels to fill the sheet.
  const { stock, symbology, firstPosition } = print.options;
  const prefix = draft.prefix ?? lastRuns.data?.items[0]?.prefix ?? suggestPrefix(company.name);
  const count = draft.count ?? String(labelsPerSheet(STOCKS[stock]) - firstPosition + 1);
  const validPrefix = newLabelRunSchema.shape.prefix.safeParse(prefix).data;
  const validCount = newLabelRunSchema.shape.count.safeParse(Number(count)).data;

  async function issueAndDownload(api: Api, unprintableNames: UnprintableNames): Promise<string> {
    setWasIssued(false);
    const wanted = { prefix, count: Number(count), stock, symbology, unprintableNames };
    const issued = await api.post('/labels/runs', { data: wanted });
    setWasIssued(true);
    onChange({ isUnused: false });
    void cache.invalidateQueries({ queryKey: ['labels'] });
    return downloadRun(api, issued, { ...print.options, unprintableNames });
  }

  return (
    <PrintForm
      introduction="Stick these on equipment and scan each with the phone app to add it. Every code is new: none has been issued, used or scanned in your company before."
      submitLabel="Make codes and download"
      isSubmitting={isPending}
      problem={failure && wasIssued ? NOT_DOWNLOADED : problemOf(failure, ['prefix', 'count'])}
      onSubmit={() => run((api) => issueAndDownload(api, 'refuse'))}
    >
      <PrintFields {...print} count={validCount}>
        <Group grow align="flex-start" gap="md">
          <TextInput
            label="Prefix"
            description={
              validPrefix ? `As in ${labelCode(validPrefix, 123)}` : 'Letters and digits'
            }
            autoCapitalize="characters"
            spellCheck={false}
            value={prefix}
            error={failure?.fields?.prefix}
            onChange={({ target }) => onChange({ prefix: target.value, isUnused: true })}
          />
          <TextInput
            label="How many"
            description={`Up to ${MAX_LABELS_PER_PDF.toLocaleString()} in a PDF`}
            inputMode="numeric"
            value={count}
            error={failure?.fields?.count}
            onChange={({ target }) =>
              onChange({ count: target.value.replace(/\D/g, ''), isUnused: true })
            }
          />
        </Group>
      </PrintFields>
      <UnprintableNamesQuestion
        failure={failure}
        onAgree={() => run((api) => issueAndDownload(api, 'omit'))}
      />
    </PrintForm>
  );
}

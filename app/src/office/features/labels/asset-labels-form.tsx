import { Anchor, Group, NativeSelect, Radio } from '@mantine/core';
import { id } from '@tracking/domain/schemas/fields';
import { MAX_LABELS_PER_PDF, type UnprintableNames } from '@tracking/domain/schemas/label';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useSave } from '../../store/use-save.ts';
import { Link } from '../../ui/link.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { LocationSelect, RecordSelect } from '../../ui/record-select.tsx';
import { ACCOUNT_SOURCE } from '../../ui/record-sources.ts';
import { countFor } from '../assets/light-filter.tsx';
import { downloadAssetLabels, problemOf } from './download-labels.ts';
import { partsOf } from './label-parts.ts';
import { UnprintableNamesQuestion } from './unprintable-names-question.tsx';
import { PrintFields } from './print-fields.tsx';
import { PrintForm } from './print-form.tsx';
import { usePrintOptions } from './use-print-options.ts';

const viewSchema = z.object({
  of: z.enum(['account', 'location', 'company']).catch('account'),
  recordId: id.optional().catch(undefined),
});

const ACCOUNTS = { ...ACCOUNT_SOURCE, params: { active: true } };

const INTRODUCTION = (
  <>
    One label for each asset, with the code that it has now. To print only some, select them in the{' '}
    <Anchor component={Link} href={ASSET_LIST_PATH} inherit underline="always">
      asset list
    </Anchor>
    .
  </>
);

/** Labels for all that an account, a location or the whole company holds. */
export function AssetLabelsForm(): ReactNode {
  const { view, replace } = useUrlState(viewSchema);
  const print = usePrintOptions();
  const { run, isPending, failure } = useSave();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [chosenPart, setChosenPart] = useState(1);

  const allAssets = view.of === 'company';
  const isChosen = allAssets || view.recordId !== undefined;
  const filter =
    view.of === 'account' ? { accountId: view.recordId } : { locationId: view.recordId };
  const counts = useApiQuery('/assets/counts', { params: filter, enabled: isChosen });
  const parts = partsOf(countFor(undefined, counts.data) ?? 0);
  const part = parts.length > 1 ? Math.min(chosenPart, parts.length) : undefined;
  const field = {
    value: view.recordId ?? null,
    error: wasSubmitted && !isChosen ? `Choose the ${view.of}.` : undefined,
    onChange: chooseRecord,
  };

  function chooseRecord(recordId: string): void {
    setChosenPart(1);
    replace({ recordId });
  }

  function chooseKind(kind: string): void {
    setChosenPart(1);
    setWasSubmitted(false);
    replace({ of: viewSchema.shape.of.parse(kind), recordId: undefined });
  }

  function download(unprintableNames: UnprintableNames): void {
    setWasSubmitted(true);
    const wanted = { ...filter, allAssets, part, ...print.options, unprintableNames };
    if (isChosen) run((api) => downloadAssetLabels(api, wanted));
  }

  return (
    <PrintForm
      introduction={INTRODUCTION}
      submitLabel="Download PDF"
      isSubmitting={isPending}
      problem={problemOf(failure)}
      onSubmit={() => download('refuse')}
    >
      <PrintFields {...print} count={parts[(part ?? 1) - 1]?.count}>
        <Radio.Group label="All assets of" value={view.of} onChange={chooseKind}>
          <Group gap="lg" mt="xs">
            <Radio value="account" label="An account" />
            <Radio value="location" label="A location" />
            <Radio value="company" label="The company" />
          </Group>
        </Radio.Group>
        {view.of === 'account' && (
          <RecordSelect
            {...field}
            label="Account"
            source={ACCOUNTS}
            describe={({ name }) => name}
          />
        )}
        {view.of === 'location' && <LocationSelect {...field} label="Location" />}
        {part !== undefined && (
          <NativeSelect
            label="Part"
            description={`A PDF holds ${MAX_LABELS_PER_PDF.toLocaleString()} labels, in the order of their codes. Download each part in turn.`}
            data={parts.map(({ name }, index) => ({ value: String(index + 1), label: name }))}
            value={part}
            onChange={({ target }) => setChosenPart(Number(target.value))}
          />
        )}
      </PrintFields>
      <UnprintableNamesQuestion failure={failure} onAgree={() => download('omit')} />
    </PrintForm>
  );
}

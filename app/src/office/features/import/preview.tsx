import { NativeSelect, Switch, Text, Title } from '@mantine/core';
import type { ImportKind } from '@tracking/domain/import/fields';
import type { Import } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { ColumnChoices } from './column-choices.tsx';
import { CommitBar } from './commit-bar.tsx';
import { DefaultChoices } from './default-choices.tsx';
import { LeftOutColumns } from './left-out-columns.tsx';
import { PlaceChoices } from './place-choices.tsx';
import classes from './preview.module.css';
import { FormatQuestions, UseTaxQuestion } from './questions.tsx';
import { RememberedChoices } from './remembered-choices.tsx';
import { RowTable, useRows } from './row-table.tsx';
import { Topic } from './topic.tsx';
import { asksAboutUseTax } from './upload-facts.ts';
import { useDraft, type Draft } from './use-draft.ts';

const MATCHED_BY: Record<ImportKind, string> = {
  assets: 'code',
  accounts: 'customer number, or else by name',
  locations: 'account and location name',
};

export function Preview({ upload }: { upload: Import }): ReactNode {
  const draft = useDraft(upload);
  const rows = useRows(upload);

  return (
    <>
      <div className={classes.topics}>
        {upload.sheets.length > 1 && <SheetChoice draft={draft} />}
        {upload.isRemembered && <RememberedChoices draft={draft} />}
        <ColumnChoices draft={draft} />
        {upload.leftOutColumns.length > 0 && <LeftOutColumns draft={draft} />}
        <FormatQuestions draft={draft} />
        {asksAboutUseTax(upload) && <UseTaxQuestion draft={draft} />}
        {upload.unknownPlaceCount > 0 && <PlaceChoices draft={draft} />}
        <DefaultChoices draft={draft} />
        <UpdateChoice draft={draft} />
      </div>
      <section aria-label="Preview">
        <Title order={2} mt="sm" mb="xs">
          Preview, as it will be stored
        </Title>
        <RowTable upload={upload} rows={rows} isOutdated={draft.isChanging} />
      </section>
      <CommitBar draft={draft} rows={rows} />
    </>
  );
}

function SheetChoice({ draft }: { draft: Draft }): ReactNode {
  const { upload, choices, change } = draft;
  return (
    <Topic title="Sheet">
      <NativeSelect
        aria-label="Sheet to import"
        size="xs"
        maw={280}
        data={upload.sheets}
        value={choices.sheet ?? upload.sheet ?? ''}
        // What was decided about one sheet's columns does not hold for another's.
        onChange={({ target }) => change({ sheet: target.value, headerRow: null, columns: null })}
      />
      <Text size="sm" c="dimmed" mt="xs">
        Only this sheet is imported. For another one too, upload the file again afterwards.
      </Text>
    </Topic>
  );
}

function UpdateChoice({ draft }: { draft: Draft }): ReactNode {
  const { kind } = draft.upload;
  const { updateExisting } = draft.choices;
  return (
    <Topic title={`Existing ${kind}`}>
      <Switch
        label="Update existing"
        description={
          updateExisting
            ? `Matched by ${MATCHED_BY[kind]}. An empty cell erases nothing.`
            : `While this is off, rows for ${kind} that you already have are rejected.`
        }
        checked={updateExisting}
        onChange={({ target }) => draft.change({ updateExisting: target.checked })}
      />
    </Topic>
  );
}

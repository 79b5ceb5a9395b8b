import { NativeSelect, Text, Title } from '@mantine/core';
import type { Import } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { Problem } from '../../ui/problem.tsx';
import { ColumnChoices } from './column-choices.tsx';
import { CommitBar } from './commit-bar.tsx';
import { DefaultChoices } from './default-choices.tsx';
import { HeldChoices } from './held-choices.tsx';
import { LeftOutColumns } from './left-out-columns.tsx';
import { LookAlikeChoices } from './look-alike-choices.tsx';
import { MoveChoices } from './move-choices.tsx';
import { PlaceChoices } from './place-choices.tsx';
import classes from './preview.module.css';
import { FormatQuestions, UseTaxQuestion } from './questions.tsx';
import { RateChoices } from './rate-choices.tsx';
import { RememberedChoices } from './remembered-choices.tsx';
import { LooksLikeRevenue } from './revenue/looks-like-revenue.tsx';
import { MonthTable } from './revenue/month-table.tsx';
import { NameChoices } from './revenue/name-choices.tsx';
import { RowTable, useRows } from './row-table.tsx';
import { RowWarnings } from './row-warnings.tsx';
import { Topic } from './topic.tsx';
import { UpdateChoices } from './update-choices.tsx';
import { asksAboutUseTax } from './upload-facts.ts';
import { useDraft, type Draft } from './use-draft.ts';

export function Preview({ upload }: { upload: Import }): ReactNode {
  const draft = useDraft(upload);
  const rows = useRows(upload);
  const { revenue } = upload;

  return (
    <>
      {upload.looksLikeRevenue && <LooksLikeRevenue />}
      <Problem message={revenue?.problem ?? undefined} />
      <div className={classes.topics}>
        {upload.sheets.length > 1 && <SheetChoice draft={draft} />}
        {upload.isRemembered && <RememberedChoices draft={draft} />}
        <ColumnChoices draft={draft} />
        {upload.leftOutColumns.length > 0 && <LeftOutColumns draft={draft} />}
        <FormatQuestions draft={draft} />
        {asksAboutUseTax(upload) && <UseTaxQuestion draft={draft} />}
        {upload.unknownPlaceCount > 0 && <PlaceChoices draft={draft} />}
        {upload.lookAlikeCount > 0 && <LookAlikeChoices draft={draft} />}
        {revenue && revenue.nameCount > 0 && <NameChoices draft={draft} revenue={revenue} />}
        {!revenue && <DefaultChoices draft={draft} />}
        {!revenue && <UpdateChoices draft={draft} />}
        <MoveChoices draft={draft} />
        <RateChoices draft={draft} />
        {upload.holds.length > 0 && <HeldChoices draft={draft} />}
        {upload.warningCount > 0 && <RowWarnings upload={upload} />}
      </div>
      {revenue && <MonthTable revenue={revenue} />}
      <section aria-label="Preview">
        <Title order={2} mt="sm" mb="xs">
          Preview, as it will be stored
        </Title>
        <RowTable upload={upload} rows={rows} draft={draft} />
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
        // What was decided about one sheet's columns and rows does not hold for another's.
        onChange={({ target }) =>
          change({
            sheet: target.value,
            headerRow: null,
            columns: null,
            skipRows: [],
            letThroughRows: [],
          })
        }
      />
      <Text size="sm" c="dimmed" mt="xs">
        Only this sheet is imported. For another one too, upload the file again afterwards.
      </Text>
    </Topic>
  );
}

import { Button, Group, NativeSelect, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { columnFieldsOf, labelOf, type ListFields } from '@tracking/domain/import/column-fields';
import type { ImportColumn } from '@tracking/domain/schemas/import';
import { countOf, nameKey } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { assignColumn, chosenFieldsOf } from './assign-column.ts';
import { HeaderChoice } from './header-choice.tsx';
import classes from './preview.module.css';
import { Topic } from './topic.tsx';
import { headerAt } from './upload-facts.ts';
import type { Draft } from './use-draft.ts';

export function ColumnChoices({ draft }: { draft: Draft }): ReactNode {
  const columns = draft.upload.columns.map((column, position) => ({
    ...column,
    header: headerAt(draft.upload, position),
  }));
  const used = columns.filter(({ field }) => field !== null);
  const leftOut = draft.upload.leftOutColumns.map(({ position }) => position);
  const unneeded = columns.filter(({ field }, position) => !field && !leftOut.includes(position));
  const [isOpen, { toggle }] = useDisclosure(used.length === 0);

  return (
    <Topic title="Columns">
      <Group align="flex-start" gap="sm">
        <div className={classes.summary}>
          <Text size="sm">
            {countOf(used.length, 'column')} matched{used.length > 0 && ': '}
            {used.map((column) => describeMatch(draft.upload, column)).join(', ')}
          </Text>
          {unneeded.length > 0 && (
            <Text size="sm" c="dimmed" mt="xs">
              {draft.upload.revenue ? 'Not used' : 'Empty, or worked out by us'}:{' '}
              {unneeded.map(({ header }) => header).join(', ')}
            </Text>
          )}
        </div>
        <Button variant="default" size="xs" aria-expanded={isOpen} onClick={toggle}>
          {isOpen ? 'Hide columns' : 'Change columns'}
        </Button>
      </Group>
      {isOpen && <HeaderChoice draft={draft} />}
      {isOpen && <ColumnFields draft={draft} columns={columns} />}
    </Topic>
  );
}

function describeMatch(list: ListFields, { header, field }: ImportColumn): string {
  if (field === 'monthCents') return header;
  if (field === null || nameKey(header) === nameKey(labelOf(list, field))) return header;
  return `${header} as ${labelOf(list, field)}`;
}

function ColumnFields({ draft, columns }: { draft: Draft; columns: ImportColumn[] }): ReactNode {
  const { upload, choices } = draft;
  const fields = columnFieldsOf(upload);
  const chosen = chosenFieldsOf(draft);
  const isOtherTable =
    choices.sheet !== upload.choices.sheet || choices.headerRow !== upload.choices.headerRow;
  const options = fields.map((field) => ({ value: field, label: labelOf(upload, field) }));

  return (
    <div className={classes.columns}>
      {columns.map(({ header, examples }, position) => (
        <NativeSelect
          key={position}
          size="xs"
          label={header}
          description={examples.join(' · ') || 'Empty'}
          classNames={{ description: classes.examples }}
          data={[{ value: '', label: 'Not used' }, ...options]}
          value={chosen[position] ?? ''}
          disabled={isOtherTable}
          onChange={({ target }) => assignColumn(draft, position, target.value)}
        />
      ))}
    </div>
  );
}

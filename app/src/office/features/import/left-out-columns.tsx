import { Button, Group, NativeSelect, Text } from '@mantine/core';
import { columnFieldsOf, labelOf, RECORD_TYPE_OF } from '@tracking/domain/import/column-fields';
import { RECORD_STAMP } from '@tracking/domain/import/fields';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Problem } from '../../ui/problem.tsx';
import { assignColumn } from './assign-column.ts';
import { errorMessageOf } from './error-message.ts';
import classes from './preview.module.css';
import { Topic } from './topic.tsx';
import { headerAt, isColumnMissing } from './upload-facts.ts';
import type { Draft } from './use-draft.ts';
import { useKeepColumns } from './use-keep-columns.ts';

const TYPE_NAMES: Record<ExtraField['type'], string> = {
  text: 'Text',
  number: 'Numbers',
  date: 'Dates',
  choice: 'Choices',
};

export function LeftOutColumns({ draft }: { draft: Draft }): ReactNode {
  const { upload } = draft;
  const recordType = RECORD_TYPE_OF[upload.kind];
  const headers = upload.leftOutColumns.map(({ position }) => headerAt(upload, position));

  return (
    <Topic title="Left out">
      {recordType ? (
        <KeepColumns draft={draft} recordType={recordType} />
      ) : (
        <Text size="sm">
          {countOf(headers.length, 'column')} will not be imported: {headers.join(', ')}
        </Text>
      )}
    </Topic>
  );
}

interface KeepColumnsProps {
  draft: Draft;
  recordType: ExtraField['recordType'];
}

function KeepColumns({ draft, recordType }: KeepColumnsProps): ReactNode {
  const { upload } = draft;
  const leftOut = upload.leftOutColumns;
  const keep = useKeepColumns(draft, recordType);
  const isBusy = keep.isPending || draft.isChanging;
  const freeFields = columnFieldsOf(upload)
    .filter((field) => isColumnMissing(upload, field))
    .filter((field) => !RECORD_STAMP.some((stamp) => stamp === field))
    .map((field) => ({ value: field, label: labelOf(upload, field) }));

  return (
    <>
      <Group align="flex-start" gap="sm">
        <Text size="sm" className={classes.summary}>
          {countOf(leftOut.length, 'column')} will not be imported, unless you keep{' '}
          {leftOut.length === 1 ? 'it' : 'them'}. Only those who may see cost will see a new field.
        </Text>
        {leftOut.length > 1 && (
          <Button
            variant="default"
            size="xs"
            disabled={isBusy}
            onClick={() => keep.mutate(leftOut)}
          >
            Keep all as extra fields
          </Button>
        )}
      </Group>
      <Problem message={errorMessageOf(keep.error)} />
      <ul className={classes.places}>
        {leftOut.map((column) => (
          <li key={column.position} aria-label={headerAt(upload, column.position)}>
            <div className={classes.summary}>
              <Text size="sm" fw={600} truncate>
                {headerAt(upload, column.position)}
              </Text>
              <Text size="xs" c="dimmed" truncate>
                {TYPE_NAMES[column.type]}: {upload.columns[column.position]?.examples.join(' · ')}
              </Text>
            </div>
            <NativeSelect
              aria-label="Import as"
              size="xs"
              w={150}
              data={[{ value: '', label: 'Import as…' }, ...freeFields]}
              value={draft.choices.columns?.[column.position] ?? ''}
              onChange={({ target }) => assignColumn(draft, column.position, target.value)}
            />
            <Button
              variant="default"
              size="xs"
              disabled={isBusy}
              onClick={() => keep.mutate([column])}
            >
              Keep as an extra field
            </Button>
          </li>
        ))}
      </ul>
    </>
  );
}

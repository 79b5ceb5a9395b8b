import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { ReactNode } from 'react';
import { DefaultsDialog } from './defaults-dialog.tsx';
import { DEFAULTABLE_FIELDS } from './defaults-form.ts';
import { FieldValue } from './field-value.tsx';
import classes from './preview.module.css';
import { Topic } from './topic.tsx';
import { isColumnMissing } from './upload-facts.ts';
import type { Draft } from './use-draft.ts';

export function DefaultChoices({ draft }: { draft: Draft }): ReactNode {
  const { upload } = draft;
  const { defaults } = upload.choices;
  const [isEditing, dialog] = useDisclosure();
  const missingFields = DEFAULTABLE_FIELDS[upload.kind].filter((field) =>
    isColumnMissing(upload, field),
  );
  const given = missingFields.filter((field) => defaults[field] !== undefined);
  const open = missingFields.filter((field) => defaults[field] === undefined);
  if (missingFields.length === 0) return null;

  return (
    <Topic title="Defaults">
      <Group align="flex-start" gap="sm">
        <div className={classes.summary}>
          {given.map((field) => (
            <Text key={field} size="sm">
              {FIELD_LABELS[field]}:{' '}
              <FieldValue list={upload} field={field} value={defaults[field]} />
            </Text>
          ))}
          {open.length > 0 && (
            <Text size="sm" c="dimmed">
              Not in the file: {open.map((field) => FIELD_LABELS[field]).join(', ')}
            </Text>
          )}
        </div>
        <Button variant="default" size="xs" onClick={dialog.open}>
          Set defaults
        </Button>
      </Group>
      {isEditing && <DefaultsDialog draft={draft} fields={missingFields} onClose={dialog.close} />}
    </Topic>
  );
}

import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './preview.module.css';
import { Topic } from './topic.tsx';
import type { Draft } from './use-draft.ts';

export function RememberedChoices({ draft }: { draft: Draft }): ReactNode {
  function forget(): void {
    draft.change({ headerRow: null, columns: null, answers: {}, defaults: {} });
  }

  return (
    <Topic title="As last time">
      <Group align="flex-start" gap="sm">
        <Text size="sm" className={classes.summary}>
          The columns, answers and defaults are those of your last file with these headers.
        </Text>
        <Button variant="default" size="xs" onClick={forget}>
          Start afresh
        </Button>
      </Group>
    </Topic>
  );
}

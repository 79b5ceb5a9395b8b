import { Group, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/tag.tsx';
import classes from './preview.module.css';

interface TopicProps {
  title: string;
  needsAnswer?: boolean;
  children: ReactNode;
}

/** One thing to decide about a file. */
export function Topic({ title, needsAnswer = false, children }: TopicProps): ReactNode {
  return (
    <section aria-label={title} className={classes.topic}>
      <Group gap="sm">
        <Title order={2} fz="sm" lh="1.25rem">
          {title}
        </Title>
        {needsAnswer && <Tag status="yellow">To answer</Tag>}
      </Group>
      <div>{children}</div>
    </section>
  );
}

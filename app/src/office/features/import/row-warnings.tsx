import { Text } from '@mantine/core';
import type { Import } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { ShortList } from './short-list.tsx';
import { Topic } from './topic.tsx';

const ABOUT_SERIALS = {
  title: 'Repeated serials',
  advice: 'These rows are imported. If one is a machine that is listed already, untick it below.',
  things: 'serials',
};

const ABOUT_ANYTHING = {
  title: 'Rows to check',
  advice: 'These rows are imported. To leave one out, untick it below.',
  things: 'remarks',
};

export function RowWarnings({ upload }: { upload: Import }): ReactNode {
  const areSerials = upload.warnings.every(({ field }) => field === 'serial');
  const { title, advice, things } = areSerials ? ABOUT_SERIALS : ABOUT_ANYTHING;

  return (
    <Topic title={title}>
      <Text size="sm" c="dimmed">
        {advice}
      </Text>
      <ShortList
        things={things}
        total={upload.warningCount}
        lines={upload.warnings.map(({ row, field, message }) => (
          <li key={`${row} ${field}`}>
            <Text size="sm" c="dimmed">
              Row {row}
            </Text>
            <Text size="sm">{message}</Text>
          </li>
        ))}
      />
    </Topic>
  );
}

import { Text } from '@mantine/core';
import type { Import } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { ShortList } from './short-list.tsx';
import { Topic } from './topic.tsx';

export function RowWarnings({ upload }: { upload: Import }): ReactNode {
  return (
    <Topic title="Repeated serials">
      <Text size="sm" c="dimmed">
        These rows are imported. If one is a machine that is listed already, untick it below.
      </Text>
      <ShortList
        things="serials"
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

import { Group, Text } from '@mantine/core';
import type { ServiceRecord } from '@tracking/domain/schemas/service';
import { SERVICE_KIND_NAMES } from '@tracking/domain/service';
import type { ReactNode } from 'react';
import { Money } from '../../ui/money.tsx';
import { Tag } from '../../ui/tag.tsx';

/** What was done, and its cost where that is known and the member may see it. */
export function ServiceSummary({ record }: { record: ServiceRecord }): ReactNode {
  const { kind, note, costCents = null, workingAgain, imported } = record;

  return (
    <div>
      <Group gap="2px 8px">
        <Text span inherit fw={500}>
          {SERVICE_KIND_NAMES[kind]}
          {costCents !== null && (
            <>
              {' · '}
              <Money cents={costCents} />
            </>
          )}
        </Text>
        {workingAgain && <Tag>Working again</Tag>}
        {imported && <Tag>From an import</Tag>}
      </Group>
      {note !== null && <Text inherit>“{note}”</Text>}
    </div>
  );
}

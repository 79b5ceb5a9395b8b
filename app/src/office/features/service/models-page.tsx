import { Text } from '@mantine/core';
import { modelSortSchema } from '@tracking/domain/schemas/model-report';
import Wrench from 'lucide-react/icons/wrench';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Empty } from '../../ui/states.tsx';
import { DatedTable } from '../history/dated-table.tsx';
import { dateViewSchema } from '../history/history-view.ts';
import { MODEL_TABLE } from './model-columns.tsx';

const modelViewSchema = dateViewSchema.extend({
  sort: modelSortSchema.optional().catch(undefined),
});

export default function ModelsPage(): ReactNode {
  const { sort, from, to } = useUrlState(modelViewSchema).view;
  const period = (from ?? to) ? 'on these dates' : 'since your records began';

  return (
    <>
      <PageHeader
        title="Makes and models"
        parent={{ label: 'Service', href: '/service' }}
        description={`Which break down most, stay down longest and cost most to keep going, ${period}.`}
      >
        <RefreshButton />
      </PageHeader>
      <DatedTable
        {...MODEL_TABLE}
        route="/kpis/models"
        filter={{ sort }}
        empty={
          <Empty
            icon={Wrench}
            title="No machines yet"
            description="Add assets with their make and model, and they are compared here."
          />
        }
      />
      <Text size="xs" c="dimmed" mt="md" maw={720}>
        A fault runs from its first report until the machine works again, or until today. Further
        reports in that time are the same fault. Machines that were sold or written off count for
        the time that you had them.
      </Text>
    </>
  );
}

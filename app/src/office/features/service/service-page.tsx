import { Button, Group } from '@mantine/core';
import { serviceListFilterSchema, type WaitingAsset } from '@tracking/domain/schemas/service';
import { startOfLastTwelveMonths } from '@tracking/domain/service';
import Wrench from 'lucide-react/icons/wrench';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useApiQuery } from '../../store/use-api-query.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { useToday } from '../../store/use-today.ts';
import { hrefOf, useUrlState } from '../../store/use-url-state.ts';
import { ChoiceFilter } from '../../ui/choice-filter.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Empty, NoMatch } from '../../ui/states.tsx';
import { FaultMailSwitch } from './fault-mail-switch.tsx';
import { serviceTable } from './service-columns.tsx';
import { ServiceDialog } from './service-dialog.tsx';

const { shape } = serviceListFilterSchema;

const serviceViewSchema = z.object({
  only: shape.only.catch(undefined),
  route: shape.route.catch(undefined),
});

export default function ServicePage(): ReactNode {
  const { view, push } = useUrlState(serviceViewSchema);
  const list = usePagedList('/service-list', view);
  const routes = useApiQuery('/locations/routes').data?.routes ?? [];
  const modelsHref = hrefOf('/service/models', { from: startOfLastTwelveMonths(useToday()) });
  // Held here and not in the row, which leaves the list once its service is saved.
  const [chosen, setChosen] = useState<WaitingAsset | null>(null);

  return (
    <>
      <PageHeader title="Service" description="Broken and due machines, site by site.">
        <Button component={Link} href={modelsHref} variant="default" size="xs">
          Compare makes and models
        </Button>
        <RefreshButton />
      </PageHeader>
      <Group justify="space-between" mb="md">
        <Group gap="sm">
          <ChoiceFilter
            label="Needs"
            choices={[
              { value: 'broken', label: 'Repair' },
              { value: 'due', label: 'Maintenance' },
            ]}
            value={view.only}
            onChange={(only) => push({ only })}
          />
          {routes.length > 0 && (
            <ChoiceFilter
              label="Route"
              choices={routes.map((route) => ({ value: route, label: route }))}
              value={view.route}
              onChange={(route) => push({ route })}
            />
          )}
        </Group>
        <FaultMailSwitch />
      </Group>
      <PagedTable
        {...serviceTable(setChosen)}
        list={list}
        empty={
          view.only || view.route ? (
            <NoMatch things="machines" clearHref="/service" />
          ) : (
            <Empty
              icon={Wrench}
              title="Nothing needs service"
              description="A machine appears here when it is marked non-working, or falls due. An administrator gives a category its service interval in Settings."
            />
          )
        }
      />
      {chosen && <ServiceDialog asset={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

import { Button } from '@mantine/core';
import type { DeliveryRoute, RouteReport } from '@tracking/domain/schemas/delivery-route';
import { countOf } from '@tracking/domain/text';
import RouteIcon from 'lucide-react/icons/route';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { hrefOf } from '../../store/use-url-state.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { ExportMenu } from '../../ui/export-menu.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Empty, Failed, Loading } from '../../ui/states.tsx';
import { PeopleTable } from './people-table.tsx';
import { routeTable } from './route-columns.tsx';
import { RouteDialog } from './route-dialog.tsx';

const UNROUTED_HREF = hrefOf('/locations', { lacksRoute: 'true', storage: 'false' });

export default function RoutesPage(): ReactNode {
  const { company } = useIdentity();
  const { data: report, error } = useApiQuery('/routes');
  const hasRoutes = report !== undefined && report.items.length > 0;
  const interval = countOf(company.scanIntervalDays, 'day');
  const explanation = `A stop is due while a machine there is not green. Visits and scans count for ${interval}.`;

  return (
    <>
      <PageHeader title="Routes" description={hasRoutes ? explanation : undefined}>
        {hasRoutes && report.unroutedCount > 0 && (
          <Button component={Link} href={UNROUTED_HREF} variant="default" size="xs">
            {countOf(report.unroutedCount, 'location')} on no route
          </Button>
        )}
        {hasRoutes && <ExportMenu list={{ route: '/routes', filter: {} }} />}
        <RefreshButton />
      </PageHeader>
      {report && (hasRoutes ? <RouteList report={report} /> : <NoRoutes />)}
      {report && <PeopleTable report={report} />}
      {!report && (error ? <Failed title="Routes did not load" error={error} /> : <Loading />)}
    </>
  );
}

function RouteList({ report }: { report: RouteReport }): ReactNode {
  const [edited, setEdited] = useState<DeliveryRoute | null>(null);
  return (
    <>
      <DataTable {...routeTable(report, setEdited)} rows={report.items} />
      {edited && (
        <RouteDialog route={edited} people={report.people} onClose={() => setEdited(null)} />
      )}
    </>
  );
}

function NoRoutes(): ReactNode {
  return (
    <Empty
      icon={RouteIcon}
      title="No routes yet"
      description="Select the locations that one driver visits, choose Put on a route, and give it a name. Then come back here to give it a driver."
    >
      <Button component={Link} href="/locations">
        Choose locations
      </Button>
    </Empty>
  );
}

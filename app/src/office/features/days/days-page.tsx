import { Stack, Text } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import { dayCountSchema, type Day, type DayCount } from '@tracking/domain/schemas/day';
import { id } from '@tracking/domain/schemas/fields';
import ScanBarcode from 'lucide-react/icons/scan-barcode';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useUrlState } from '../../store/use-url-state.ts';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { QuietLink } from '../../ui/record-links.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Empty } from '../../ui/states.tsx';
import { DatedTable } from '../history/dated-table.tsx';
import { CountLink } from './count-link.tsx';
import { dayHref } from './day-paths.ts';
import { COUNT_LABELS, describeDay, describeHours, namesCounted } from './day-words.ts';
import { StackedFigures } from './stacked-figures.tsx';

const ROUTES = { label: 'Routes', href: '/routes' };

const viewSchema = z.object({ memberId: id.optional().catch(undefined) });

export default function DaysPage(): ReactNode {
  const { member, company } = useIdentity();
  const { memberId } = useUrlState(viewSchema).view;
  const name = useApiQuery('/days', { params: { memberId, limit: 1 } }).data?.memberName;

  return (
    <>
      <PageHeader
        title={name ? `${name}’s days` : 'Days'}
        parent={can(member, 'administer') ? ROUTES : undefined}
        description="Counts of machines, worked out from the scans. Nobody is tracked between them."
      >
        <RefreshButton />
      </PageHeader>
      <DatedTable
        {...dayTable(memberId, company.timeZone)}
        route="/days"
        filter={{ memberId }}
        empty={
          <Empty
            icon={ScanBarcode}
            title="No scans yet"
            description="A day shows here once a scan from it has reached the server."
          />
        }
      />
    </>
  );
}

function dayTable(memberId: string | undefined, timeZone: string): TableLayout<Day> {
  const stops: Column<Day> = {
    header: 'Stops',
    width: 72,
    isFigure: true,
    cell: (day) => <CountLink count={day.stopCount} href={dayHref(memberId, day.id)} />,
  };

  function countColumn(name: DayCount): Column<Day> {
    return {
      header: COUNT_LABELS[name],
      width: 88,
      isFigure: true,
      cell: (day) => <CountLink count={day.counts[name]} href={dayHref(memberId, day.id, name)} />,
    };
  }

  function dateOf(day: Day): ReactNode {
    return (
      <Text inherit fw={500}>
        <QuietLink href={dayHref(memberId, day.id)}>{describeDay(day.id)}</QuietLink>
      </Text>
    );
  }

  function stackedOf(day: Day): ReactNode {
    const counted = namesCounted(day).map(countColumn);
    return (
      <Stack gap={2}>
        {dateOf(day)}
        <Muted>{describeHours(day, timeZone)}</Muted>
        <StackedFigures columns={[stops, ...counted]} row={day} />
      </Stack>
    );
  }

  return {
    label: 'Days',
    columns: [
      { header: 'Day', cell: dateOf },
      { header: 'First to last scan', cell: (day) => describeHours(day, timeZone) },
      stops,
      ...dayCountSchema.options.map(countColumn),
    ],
    narrowColumns: [{ header: 'Day', cell: stackedOf }],
  };
}

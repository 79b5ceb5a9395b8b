import { Stack } from '@mantine/core';
import { dayCountSchema, type Day, type DayCount } from '@tracking/domain/schemas/day';
import { calendarDate, id } from '@tracking/domain/schemas/fields';
import type { CalendarDate } from '@tracking/domain/time';
import { Redirect, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react/icons/calendar-off';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { useUrlState } from '../../store/use-url-state.ts';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Empty } from '../../ui/states.tsx';
import { scanTable } from '../history/scan-history.tsx';
import { dayHref, daysHref } from './day-paths.ts';
import { COUNT_LABELS, describeDay, namesCounted } from './day-words.ts';
import { stopTable } from './stop-columns.tsx';

const viewSchema = z.object({
  memberId: id.optional().catch(undefined),
  only: dayCountSchema.optional().catch(undefined),
});

interface DayView {
  memberId?: string;
  date: CalendarDate;
  only?: DayCount;
}

const NOTHING = (
  <Empty icon={CalendarOff} title="Nothing on this day" description="No such scan was made." />
);

export default function DayPage(): ReactNode {
  const { view } = useUrlState(viewSchema);
  const { data: date } = calendarDate.safeParse(useLocalSearchParams().date);
  if (date === undefined) return <Redirect href={daysHref(view.memberId)} />;
  return <DayDetails view={{ ...view, date }} />;
}

function DayDetails({ view }: { view: DayView }): ReactNode {
  const { memberId, date, only } = view;
  const { data } = useApiQuery('/days', { params: { memberId, from: date, to: date } });
  const day = data?.items[0];
  const parent = { label: data ? `${data.memberName}’s days` : 'Days', href: daysHref(memberId) };

  return (
    <>
      <PageHeader title={describeDay(date)} parent={parent}>
        <RefreshButton />
      </PageHeader>
      <Stack gap="md">
        {day && <CountTabs day={day} view={view} />}
        {only ? <Scans view={view} /> : <Stops view={view} total={day?.stopCount} />}
      </Stack>
    </>
  );
}

function CountTabs({ day, view: { memberId, only } }: { day: Day; view: DayView }): ReactNode {
  const stops = {
    label: `Stops (${day.stopCount.toLocaleString()})`,
    href: dayHref(memberId, day.id),
    isCurrent: only === undefined,
  };
  const counts = namesCounted(day).map((name) => ({
    label: `${COUNT_LABELS[name]} (${day.counts[name].toLocaleString()})`,
    href: dayHref(memberId, day.id, name),
    isCurrent: only === name,
  }));
  return <LinkTabs label="This day" tabs={[stops, ...counts]} />;
}

function Stops({ view, total }: { view: DayView; total: number | undefined }): ReactNode {
  const { timeZone } = useIdentity().company;
  const list = usePagedList('/days/stops', view);
  return <PagedTable {...stopTable(timeZone)} list={list} total={total} empty={NOTHING} />;
}

function Scans({ view }: { view: DayView }): ReactNode {
  const list = usePagedList('/days/scans', view);
  return <PagedTable {...scanTable({ showsPlace: true })} list={list} empty={NOTHING} />;
}

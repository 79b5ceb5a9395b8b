import { Button, Group, Text } from '@mantine/core';
import { describeRate, inForceOn } from '@tracking/domain/dated-rates';
import { can } from '@tracking/domain/permissions';
import type { DatedRate, NamedLocation } from '@tracking/domain/schemas/location';
import { formatPercent } from '@tracking/domain/percent';
import { useState, type ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useToday } from '../../store/use-today.ts';
import { Muted } from '../../ui/muted.tsx';
import { placeName } from '../../ui/place-name.ts';
import { RateHistoryDialog } from './rate-history-dialog.tsx';

/** The rate in force, and under it all the others. */
export function LocationRates({ location }: { location: NamedLocation }): ReactNode {
  const { data } = useApiQuery('/locations/:id/use-tax-rates', { id: location.id });
  const { useTaxRate = null } = location;
  if (useTaxRate === null) return <Muted>Not set</Muted>;

  return (
    <>
      <Group gap="sm">
        {formatPercent(useTaxRate)}
        <EditRatesButton location={location} />
      </Group>
      <RatesByDate rates={data?.rates ?? []} />
    </>
  );
}

/** Nothing for a location that has only ever had one rate. */
export function RatesByDate({ rates }: { rates: DatedRate[] }): ReactNode {
  const inForce = inForceOn(rates, useToday());
  if (rates.length < 2) return null;

  return rates.toReversed().map((rate) => (
    <Text key={rate.from} size="xs" c="dimmed">
      {rate === rates[0] ? describeFirst(rate, rates[1]) : describeRate(rate)}
      {rate === inForce && ' (in force)'}
    </Text>
  ));
}

function describeFirst(first: DatedRate, second: DatedRate | undefined): string {
  const percent = formatPercent(first.useTaxRate);
  return second?.from ? `${percent} before ${formatCalendarDate(second.from)}` : percent;
}

type Place = Pick<NamedLocation, 'id' | 'name' | 'accountName'>;

export function EditRatesButton({ location }: { location: Place }): ReactNode {
  const { member } = useIdentity();
  const [isOpen, setIsOpen] = useState(false);
  if (!can(member, 'administer')) return null;

  const name = placeName(location);
  return (
    <>
      <Button
        variant="subtle"
        size="compact-xs"
        aria-label={`Rates by date: ${name}`}
        onClick={() => setIsOpen(true)}
        data-screen-only
      >
        Rates by date
      </Button>
      {isOpen && (
        <RateHistoryDialog id={location.id} name={name} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

import { Button } from '@mantine/core';
import { JURISDICTION_LEVELS } from '@tracking/domain/jurisdictions';
import type { JurisdictionFilter } from '@tracking/domain/schemas/jurisdiction';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { Link } from '../../ui/link.tsx';
import { taxViewSchema, usePartHref } from './tax-view.ts';

interface ChosenJurisdiction {
  filter: JurisdictionFilter;
  /** Such as "Seattle, King, WA". Empty while every location is shown. */
  name: string;
}

export function useJurisdiction(): ChosenJurisdiction {
  const { state, county, city } = useUrlState(taxViewSchema).view;
  const filter = { state, county, city };
  return { filter, name: nameOfJurisdiction(filter) };
}

export function nameOfJurisdiction(filter: JurisdictionFilter): string {
  return JURISDICTION_LEVELS.toReversed()
    .filter((level) => filter[level] !== undefined)
    .map((level) => filter[level] || `no ${level}`)
    .join(', ');
}

/** Leads from the list of locations to its subtotals, and back. */
export function SubtotalsLink(): ReactNode {
  const { part, by } = useUrlState(taxViewSchema).view;
  const hrefOfPart = usePartHref();
  return (
    <Button
      component={Link}
      href={hrefOfPart(part, by ? {} : { by: 'jurisdiction' })}
      variant="default"
      size="xs"
    >
      {by ? 'By location' : 'By state, county and city'}
    </Button>
  );
}

import { Button } from '@mantine/core';
import ArrowLeft from 'lucide-react/icons/arrow-left';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { Link } from '../../ui/link.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { SubtotalsLink, useJurisdiction } from './jurisdiction-view.tsx';
import { taxViewSchema, usePartHref } from './tax-view.ts';

export function TaxSearch({ placeholder }: { placeholder: string }): ReactNode {
  const { view, replace } = useUrlState(taxViewSchema);
  return (
    <SearchField
      label="Search this list"
      placeholder={placeholder}
      value={view.q}
      onSearch={(q) => replace({ q })}
    />
  );
}

export function AllLocationsLink(): ReactNode {
  const { view } = useUrlState(taxViewSchema);
  const hrefOfPart = usePartHref();
  return (
    <Button
      component={Link}
      href={hrefOfPart(view.part)}
      variant="default"
      size="xs"
      leftSection={<ArrowLeft size={13} />}
    >
      All locations
    </Button>
  );
}

/** Above a list of locations. */
export function LocationFilters(): ReactNode {
  const place = useJurisdiction();
  return (
    <>
      <TaxSearch placeholder="Location, account or address" />
      <SubtotalsLink />
      {place.name && <AllLocationsLink />}
    </>
  );
}

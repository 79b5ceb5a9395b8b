import type { LocationWithRate } from '@tracking/domain/schemas/use-tax';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { placeName } from '../../ui/place-name.ts';
import { WithDetail, RowsLink } from './cells.tsx';
import { taxViewSchema, usePartHref } from './tax-view.ts';

/** A location, which opens to its assets in the same part of the report. */
export function PlaceCell({ place }: { place: LocationWithRate }): ReactNode {
  const { part } = useUrlState(taxViewSchema).view;
  const hrefOfPart = usePartHref();
  return (
    <WithDetail detail={place.address}>
      <RowsLink href={hrefOfPart(part, { locationId: place.id })}>{placeName(place)}</RowsLink>
    </WithDetail>
  );
}

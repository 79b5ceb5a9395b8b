import type { TaxPlace } from '@tracking/domain/schemas/use-tax';
import type { ReactNode } from 'react';
import { useAddress } from '../../store/use-address.ts';
import { placeName } from '../../ui/place-name.ts';
import { Detailed, RowsLink } from './cells.tsx';
import { taxViewSchema, usePartHref } from './tax-view.ts';

/** A location, which opens to its assets in the same part of the report. */
export function PlaceCell({ place }: { place: TaxPlace }): ReactNode {
  const { part } = useAddress(taxViewSchema).view;
  const hrefOfPart = usePartHref();
  return (
    <Detailed detail={place.address}>
      <RowsLink href={hrefOfPart(part, { locationId: place.id })}>{placeName(place)}</RowsLink>
    </Detailed>
  );
}

import type { Point } from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import { searchLocations } from '../../store/cache/read-locations.ts';
import { SearchSheet } from '../forms/search-sheet.tsx';
import { LocationRow } from './location-row.tsx';

interface LocationPickerProps {
  title: string;
  near: Point | null;
  /** A location that is not on offer. */
  exceptId?: string;
  /** A location that heads the list, whatever is typed. */
  first?: NamedLocation | null;
  footer?: ReactNode;
  onPick: (location: NamedLocation) => void;
  onCancel: () => void;
  /** Sheets that open over this one. */
  children?: ReactNode;
}

export function LocationPicker({
  near,
  exceptId,
  first,
  onPick,
  ...sheet
}: LocationPickerProps): ReactNode {
  const here = useFirstPoint(near);
  return (
    <SearchSheet
      {...sheet}
      label="Search locations"
      placeholder="Account, location or address"
      noMatch={{
        title: 'No location found',
        message: "Try part of an account's name or of an address.",
      }}
      queryKey={['locationPicker', here]}
      search={(session, text, limit) => searchLocations(session, { text, near: here, limit })}
      firstRow={
        first && first.id !== exceptId ? (
          <LocationRow location={first} from={here} onPress={onPick} />
        ) : undefined
      }
      row={(location) =>
        location.id === exceptId || location.id === first?.id ? null : (
          <LocationRow location={location} from={here} onPress={onPick} />
        )
      }
    />
  );
}

/** Keeps the first point it is given, so that a drifting fix never reorders rows under a thumb. */
function useFirstPoint(point: Point | null): Point | null {
  const [first, setFirst] = useState(point);
  if (first === null && point !== null) setFirst(point);
  return first;
}

import {
  formatDistance,
  metersFromPlace,
  pointOf,
  type DistanceUnit,
  type ScanPosition,
} from '@tracking/domain/distance';
import { missingPinFrom } from '@tracking/domain/pins';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { AssetControl } from '../../../common/asset-form.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan, useDistanceUnit, useSession } from '../../hooks/use-session.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { PickerField } from '../../ui/picker-field.tsx';
import { NewLocationSheet } from '../location-form/new-location-sheet.tsx';
import { LocationPicker } from '../locations/location-picker.tsx';

interface LocationFieldProps {
  control: AssetControl;
  /** Where the tag was scanned or, with no scan, where the phone stands. */
  position: ScanPosition;
  isFromScan: boolean;
  /** Offered with one tap while nothing is chosen. */
  last: NamedLocation | null;
}

export function LocationField({
  control,
  position,
  isFromScan,
  last,
}: LocationFieldProps): ReactNode {
  const distanceUnit = useDistanceUnit();
  const canAddLocation = useCan('addLocations');
  const { field, fieldState } = useController({ control, name: 'locationId' });
  const chosen = useLocation(field.value);
  const [sheet, setSheet] = useState<'pick' | 'add' | null>(null);

  function choose(location: NamedLocation): void {
    field.onChange(location.id);
    setSheet(null);
  }

  return (
    <>
      <PickerField
        label="Location"
        value={chosen && fullPlaceName(chosen.accountName, chosen.name)}
        placeholder={field.value === '' ? 'Choose' : 'Chosen, name still loading'}
        hint={chosen ? describePosition(position, chosen, isFromScan, distanceUnit) : undefined}
        error={fieldState.error?.message}
        onPress={() => setSheet('pick')}
      />
      <ButtonRow>
        {last && field.value === '' && (
          <Button
            label={`Last used: ${fullPlaceName(last.accountName, last.name)}`}
            variant="secondary"
            grows
            onPress={() => choose(last)}
          />
        )}
        {canAddLocation && (
          <Button
            label="New location"
            icon={Plus}
            variant="secondary"
            grows
            onPress={() => setSheet('add')}
          />
        )}
      </ButtonRow>
      {sheet === 'pick' && (
        <LocationPicker
          title="Location"
          near={pointOf(position)}
          onPick={choose}
          onCancel={() => setSheet(null)}
        />
      )}
      {sheet === 'add' && <NewLocationSheet onSaved={choose} onCancel={() => setSheet(null)} />}
    </>
  );
}

/** Someone may have moved the asset to a location that this phone has yet to download. */
function useLocation(id: string): NamedLocation | null {
  const { refresh } = useSession();
  const query = useLocalQuery(['chosenLocation', id], async (session) => ({
    id,
    location: await findLocation(session, id),
  }));
  const location = query.data?.id === id ? query.data.location : undefined;
  const isMissing = id !== '' && location === null;

  useEffect(() => {
    if (isMissing) void refresh();
  }, [isMissing, refresh]);

  return location ?? null;
}

function describePosition(
  position: ScanPosition,
  location: NamedLocation,
  isFromScan: boolean,
  unit: DistanceUnit,
): string | undefined {
  if (isFromScan && missingPinFrom(position, location)) {
    return 'Saving sets its pin to where the tag was scanned.';
  }
  const distanceM = metersFromPlace(position, location);
  if (distanceM === null || location.isVehicle) return undefined;
  return `${formatDistance(distanceM, unit)} from ${isFromScan ? 'where the tag was scanned' : 'you'}.`;
}

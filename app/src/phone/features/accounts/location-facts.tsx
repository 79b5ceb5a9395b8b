import { pointOf } from '@tracking/domain/distance';
import type { Location } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fact } from '../../ui/fact.tsx';
import { Text } from '../../ui/text.tsx';

/** What a driver needs to know to get there and get in. */
export function LocationFacts({ location }: { location: Location }): ReactNode {
  const { active, address, route, notes, isVehicle } = location;
  const lacksPin = !isVehicle && pointOf(location) === null;

  return (
    <>
      {address !== null && <Text selectable>{address}</Text>}
      {!active && <Fact name="Status" value="Inactive" />}
      {isVehicle && <Fact name="Kind" value="Vehicle" />}
      {route !== null && <Fact name="Route" value={route} />}
      {lacksPin && <Fact name="Pin" value="Set by the first scan here" />}
      {notes !== null && (
        <View accessible>
          <Text muted>Notes</Text>
          <Text selectable>{notes}</Text>
        </View>
      )}
    </>
  );
}

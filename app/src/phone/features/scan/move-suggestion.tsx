import { isGoodFix, pointOf } from '@tracking/domain/distance';
import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listLocationsAt } from '../../store/cache/read-locations.ts';
import { Button } from '../../ui/button.tsx';
import { placeName } from '../locations/site-words.ts';
import { MoveSheet, type MoveProps } from './move-sheet.tsx';

/**
 * One button for the other locations where the sticker was read, unless the assigned one is
 * nearest of all. GPS cannot tell neighbours apart, so among several the member chooses.
 */
export function MoveSuggestion({ asset, origin, onMove }: MoveProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const here = isGoodFix(origin.position.accuracyM) ? pointOf(origin.position) : null;
  const { data: inRange = [] } = useLocalQuery(['locationsAt', here], async (session) =>
    here ? listLocationsAt(session, here) : [],
  );
  const [nearest] = inRange;
  const others = inRange.filter((location) => location.id !== asset.locationId);
  const isSuggested = nearest !== undefined && nearest.id !== asset.locationId;

  return (
    <>
      {isSuggested && others.length === 1 && (
        <Button
          label={`Move to ${placeName(nearest.accountName, nearest.name)}`}
          variant="secondary"
          onPress={() => onMove({ kind: 'move', movedToLocationId: nearest.id })}
        />
      )}
      {isSuggested && others.length > 1 && (
        <Button
          label={`Move to one of ${others.length} nearby`}
          variant="secondary"
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <MoveSheet
          asset={asset}
          origin={origin}
          onMove={onMove}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

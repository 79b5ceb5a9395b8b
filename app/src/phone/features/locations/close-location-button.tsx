import { fullPlaceName } from '@tracking/domain/place-name';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan, useSession } from '../../hooks/use-session.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { closeLocation } from '../../store/close-location.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';

/** For a location that holds no assets. It shows nothing once that is closed. */
export function CloseLocationButton({ locationId }: { locationId: string }): ReactNode {
  const session = useSession();
  const canClose = useCan('editLocations');
  const { data: location } = useLocalQuery(['closableLocation', locationId], () =>
    findLocation(session, locationId),
  );
  const { mutate, isPending, error } = useMutation({ mutationFn: askAndClose });

  async function askAndClose({ accountName, name }: NamedLocation): Promise<void> {
    const isAgreed = await session.device.confirm({
      title: `Close ${fullPlaceName(accountName, name)}?`,
      message: 'It is deactivated, and its history is kept. The office can reactivate it.',
      confirmLabel: 'Close location',
    });
    if (!isAgreed) return;
    await closeLocation(session, locationId);
    session.device.announce('Closed');
  }

  if (!canClose || !location?.active) return null;
  return (
    <>
      {error && (
        <Notice tone="red" title="The location is still open" message={failureOf(error).message} />
      )}
      <Button
        label="Close location"
        variant="secondary"
        busy={isPending}
        onPress={() => mutate(location)}
      />
    </>
  );
}

import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan } from '../../hooks/use-session.ts';
import { readMyVan } from '../../store/my-van.ts';
import type { Visit } from '../../store/visit/open-visit.ts';
import { readPickable } from '../../store/visit/read-pickable.ts';
import { Button } from '../../ui/button.tsx';
import { PickUpSheet } from '../moving/pick-up-sheet.tsx';
import { useChecklist } from './use-checklist.ts';

/** Shown once there is something scanned to pick up, except on a visit to the van itself. */
export function PickUpButton({ visit }: { visit: Visit }): ReactNode {
  const canMove = useCan('moveAssets');
  const { data: checklist } = useChecklist(visit);
  const { data: van } = useLocalQuery(['pickUpVan'], readMyVan);
  const [isOpen, setIsOpen] = useState(false);
  if (!canMove || checklist === undefined) return null;

  const hasScanned =
    checklist.scanIdByAsset.size > 0 || checklist.unexpected.some(({ asset }) => asset !== null);
  return (
    <>
      {hasScanned && van?.id !== visit.locationId && (
        <Button
          label="Pick up"
          icon={Truck}
          variant="secondary"
          grows
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <VisitPickUp visit={visit} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function VisitPickUp({ visit, onClose }: { visit: Visit; onClose: () => void }): ReactNode {
  const { data } = useLocalQuery(['pickable', visit.locationId, visit.startedAt], (session) =>
    readPickable(session, visit),
  );
  return data && <PickUpSheet {...data} visitedLocationId={visit.locationId} onClose={onClose} />;
}

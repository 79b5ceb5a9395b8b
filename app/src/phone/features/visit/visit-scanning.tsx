import type { ReactNode } from 'react';
import type { Visit } from '../../store/visit/open-visit.ts';
import { Text } from '../../ui/text.tsx';
import { ContinuousScanner } from '../quick-scan/continuous-scanner.tsx';
import { LocationNotice } from '../scanner/scanner-notices.tsx';
import { SiteTasks } from '../tasks/site-tasks.tsx';
import { ChecklistSections, type Section } from './checklist-sections.tsx';
import { ToFindRow } from './expected-rows.tsx';
import { MoveUnexpected } from './move-unexpected.tsx';
import { PickUpButton } from './pick-up-button.tsx';
import { useChecklist } from './use-checklist.ts';
import type { VisitRow } from './visit-card.tsx';
import { VisitProgress } from './visit-progress.tsx';

const SECTIONS: Section[] = [
  { part: 'unexpected', title: 'Unexpected' },
  { part: 'notFound', title: 'Still to find' },
  { part: 'found', title: 'Found' },
  { part: 'pickedUp', title: 'Picked up' },
];

interface VisitScanningProps {
  visit: Visit;
  isPaused: boolean;
  onOpenRow: (row: VisitRow) => void;
  onDone: () => void;
}

export function VisitScanning({
  visit,
  isPaused,
  onOpenRow,
  onDone,
}: VisitScanningProps): ReactNode {
  const checklist = useChecklist(visit);
  const { notes } = visit.location;
  const isArriving = checklist.data?.found.length === 0 && checklist.data.pickedUp.length === 0;

  return (
    <ContinuousScanner
      visit={visit}
      isPaused={isPaused}
      otherButton={<PickUpButton visit={visit} />}
      onDone={onDone}
      renderList={({ position }) => (
        <>
          {checklist.data && <VisitProgress {...checklist.data} />}
          <ChecklistSections
            checklist={checklist}
            sections={SECTIONS}
            renderNotFound={(asset) => (
              <ToFindRow
                asset={asset}
                onPress={() => onOpenRow({ assetId: asset.id, scanId: null })}
              />
            )}
            onOpenRow={onOpenRow}
          >
            <SiteTasks locationId={visit.locationId} />
            <LocationNotice position={position} />
            {isArriving && notes !== null && <Text variant="small">{notes}</Text>}
            {checklist.data && <MoveUnexpected visit={visit} checklist={checklist.data} />}
          </ChecklistSections>
        </>
      )}
    />
  );
}

import { useState, type ReactNode } from 'react';
import type { Position } from '../../hooks/use-position.ts';
import { useCan } from '../../hooks/use-session.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { LocationPicker } from '../locations/location-picker.tsx';
import { NotSavedNotice } from '../scanner/scanner-notices.tsx';
import { AssetFacts } from './asset-facts.tsx';
import { Card } from './card.tsx';
import { MoveSuggestions } from './move-suggestions.tsx';
import { NonWorkingSheet } from './non-working-sheet.tsx';
import type { Decision, Match } from './use-single-scan.ts';

interface AssetCardProps {
  match: Match;
  position: Position;
  hasSaveFailed: boolean;
  onDecide: (decision: Decision) => void;
  onClose: () => void;
}

export function AssetCard({
  match,
  position,
  hasSaveFailed,
  onDecide,
  onClose,
}: AssetCardProps): ReactNode {
  const { asset } = match;
  const canMove = useCan('moveAssets');
  const [sheet, setSheet] = useState<'move' | 'nonWorking' | null>(null);

  function moveTo(location: { id: string }): void {
    setSheet(null);
    onDecide({ kind: 'move', locationId: location.id });
  }

  const actions = (
    <>
      {hasSaveFailed && <NotSavedNotice />}
      <ButtonRow>
        {canMove && (
          <Button label="Move" variant="secondary" grows onPress={() => setSheet('move')} />
        )}
        {asset.working && (
          <Button
            label="Mark non-working"
            variant="secondary"
            grows
            onPress={() => setSheet('nonWorking')}
          />
        )}
      </ButtonRow>
      <Button label="Confirm" large onPress={() => onDecide({ kind: 'confirm' })} />
    </>
  );

  return (
    <>
      <Card title={asset.name} code={asset.code} actions={actions} onClose={onClose}>
        <AssetFacts match={match} position={position} />
        {canMove && (
          <MoveSuggestions fix={position.fix} assignedId={asset.locationId} onMove={moveTo} />
        )}
      </Card>
      {sheet === 'move' && (
        <LocationPicker
          title="Move to"
          near={position.fix}
          exceptId={asset.locationId}
          onPick={moveTo}
          onCancel={() => setSheet(null)}
        />
      )}
      {sheet === 'nonWorking' && (
        <NonWorkingSheet
          assetName={asset.name}
          hasSaveFailed={hasSaveFailed}
          onSave={(note) => onDecide({ kind: 'confirm', working: false, note })}
          onCancel={() => setSheet(null)}
        />
      )}
    </>
  );
}

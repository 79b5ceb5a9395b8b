import type { ReactNode } from 'react';
import type { Position } from '../../hooks/use-position.ts';
import { useCan } from '../../hooks/use-session.ts';
import { positionOf } from '../../store/fixes.ts';
import type { Decision } from '../../store/record-scan.ts';
import { Button } from '../../ui/button.tsx';
import { AssetPicture } from '../photos/asset-picture.tsx';
import { NotSavedNotice } from '../scanner/scanner-notices.tsx';
import type { Reading } from '../scanner/viewfinder.tsx';
import type { SavedSwap } from '../swap/scanned-asset.ts';
import { SwapButton } from '../swap/swap-button.tsx';
import { AssetActions } from './asset-actions.tsx';
import { AssetFacts } from './asset-facts.tsx';
import { Card } from './card.tsx';
import { MoveSuggestion } from './move-suggestion.tsx';
import type { Match } from './use-single-scan.ts';

interface AssetCardProps {
  match: Match;
  reading: Reading;
  /** Where the sticker was read, wherever the phone is by now. */
  position: Position;
  hasSaveFailed: boolean;
  onDecide: (decision: Decision) => void;
  onSwapped: (saved: SavedSwap) => void;
  onClose: () => void;
}

export function AssetCard({
  match,
  reading,
  position,
  hasSaveFailed,
  onDecide,
  onSwapped,
  onClose,
}: AssetCardProps): ReactNode {
  const { asset } = match;
  const canMove = useCan('moveAssets');
  const origin = { position: positionOf(position.fix), isOnVisit: false };

  const swapButton = (
    <SwapButton
      broken={{ asset, reading, fix: position.fix ?? position.mockedFix }}
      visitedLocationId={null}
      isLocating={position.isSearching}
      onSwapped={onSwapped}
    />
  );

  const actions = (
    <>
      <AssetActions
        asset={asset}
        origin={position.isSearching ? null : origin}
        canMove={canMove}
        swapButton={swapButton}
        failure={hasSaveFailed && <NotSavedNotice />}
        onMove={onDecide}
        onMarkNonWorking={(report) => onDecide({ kind: 'confirm', working: false, ...report })}
        onLogService={(service) => onDecide({ kind: 'confirm', service })}
      />
      {canMove && !position.isSearching && (
        <MoveSuggestion asset={asset} origin={origin} onMove={onDecide} />
      )}
      <Button label="Confirm" large onPress={() => onDecide({ kind: 'confirm' })} />
    </>
  );

  return (
    <Card
      title={asset.name}
      code={asset.code}
      picture={<AssetPicture asset={asset} size="card" />}
      actions={actions}
      onClose={onClose}
    >
      <AssetFacts match={match} position={position} />
    </Card>
  );
}

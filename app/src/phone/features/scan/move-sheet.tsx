import { pointOf } from '@tracking/domain/distance';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import { useCan, useSession } from '../../hooks/use-session.ts';
import type { Decision } from '../../store/record-scan.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { NewCustomerSheet } from '../location-form/new-customer-sheet.tsx';
import { NewLocationSheet } from '../location-form/new-location-sheet.tsx';
import { TagScanContext } from '../location-form/tag-scan-context.ts';
import { LocationPicker } from '../locations/location-picker.tsx';
import { placeName } from '../locations/site-words.ts';
import { askAboutMove, type MoveOrigin } from './ask-about-move.ts';

export interface MoveProps {
  asset: Asset;
  origin: MoveOrigin;
  onMove: (move: Decision) => void;
}

interface MoveSheetProps extends MoveProps {
  /** It heads the list. Having no pin, it would otherwise come after every site. */
  van?: NamedLocation | null;
  onClose: () => void;
}

/** Asks where an asset goes. A location that is added on the way comes back chosen. */
export function MoveSheet({ asset, origin, onMove, van, onClose }: MoveSheetProps): ReactNode {
  const session = useSession();
  const canAddLocation = useCan('addLocations');
  const canAddAccount = useCan('editAccounts');
  const [form, setForm] = useState<'location' | 'account' | null>(null);
  const [added, setAdded] = useState<NamedLocation | null>(null);

  async function moveTo(location: NamedLocation): Promise<void> {
    const move = await askAboutMove(session, origin, location);
    if (move === null) return;
    onClose();
    onMove(move);
  }

  function choose(location: NamedLocation): void {
    setAdded(location);
    setForm(null);
  }

  const footer = added ? (
    <>
      <Notice
        tone="neutral"
        title={placeName(added.accountName, added.name)}
        message="Added, and chosen for this move."
      />
      <Button label="Move it there" large onPress={() => void moveTo(added)} />
    </>
  ) : (
    <ButtonRow>
      <Button label="New location" variant="secondary" grows onPress={() => setForm('location')} />
      {canAddAccount && (
        <Button label="New account" variant="secondary" grows onPress={() => setForm('account')} />
      )}
    </ButtonRow>
  );

  return (
    <LocationPicker
      title="Move to"
      near={pointOf(origin.position)}
      exceptId={asset.locationId}
      first={van}
      footer={canAddLocation && footer}
      onPick={(location) => void moveTo(location)}
      onCancel={onClose}
    >
      <TagScanContext value={origin.position}>
        {form === 'location' && (
          <NewLocationSheet onSaved={choose} onCancel={() => setForm(null)} />
        )}
        {form === 'account' && <NewCustomerSheet onSaved={choose} onCancel={() => setForm(null)} />}
      </TagScanContext>
    </LocationPicker>
  );
}

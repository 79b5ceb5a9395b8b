import { pointOf } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { Instant } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useSession } from '../../hooks/use-session.ts';
import { positionOf } from '../../store/fixes.ts';
import { readMyVan } from '../../store/my-van.ts';
import { recordSwap, type ReadSticker } from '../../store/record-swap.ts';
import { Button } from '../../ui/button.tsx';
import { LinkRow } from '../../ui/link-row.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeading } from '../../ui/section.tsx';
import { confirmIfFar } from '../locations/confirm-if-far.ts';
import { LocationPicker } from '../locations/location-picker.tsx';
import { placeName } from '../locations/site-words.ts';
import { AssetPicture } from '../photos/asset-picture.tsx';
import { useRowSave } from '../scanner/use-row-save.tsx';
import { findSite } from './find-site.ts';
import { ReplacementWarnings } from './replacement-warnings.tsx';
import type { ScannedAsset, SwapStart } from './scanned-asset.ts';
import { VanPicker } from './van-picker.tsx';

interface SwapReviewProps extends SwapStart {
  replacement: ScannedAsset;
  /** When the replacement's sticker was read. */
  readAt: Instant;
  onScanAgain: () => void;
}

/** Says where each asset goes. Either place can be changed before the one tap that saves both. */
export function SwapReview(props: SwapReviewProps): ReactNode {
  const { broken, replacement, readAt, visitedLocationId, onSwapped, onScanAgain } = props;
  const session = useSession();
  const [chosenSite, setChosenSite] = useState<NamedLocation | null>(null);
  const [picker, setPicker] = useState<'site' | 'van' | null>(null);
  const places = useLocalQuery(['swapPlaces', broken, visitedLocationId], async () => ({
    site: await findSite(session, broken, visitedLocationId),
    van: await readMyVan(session),
  }));
  const { save, isBusy, failure } = useRowSave((scanId) =>
    onSwapped({ scanId, codes: [broken.reading.rawCode, replacement.reading.rawCode] }),
  );
  if (places.data === undefined) return <QueryFallback query={places}>{null}</QueryFallback>;

  const { van } = places.data;
  const site = chosenSite ?? places.data.site;
  const here = positionOf(replacement.fix ?? broken.fix);

  async function swap(vanId: string): Promise<void> {
    if (!(await confirmIfFar(session, here, site))) return;
    const stickers = { broken: stickerOf(broken), replacement: stickerOf(replacement) };
    const isOnVisit = site.id === visitedLocationId;
    save(() => recordSwap(session, { ...stickers, readAt, siteId: site.id, vanId, isOnVisit }));
  }

  function chooseSite(location: NamedLocation): void {
    setChosenSite(location);
    setPicker(null);
  }

  const footer = (
    <>
      {failure}
      <Button label="Scan another" variant="plain" onPress={onScanAgain} />
      {van ? (
        <Button label="Swap them" large busy={isBusy} onPress={() => void swap(van.id)} />
      ) : (
        <Button label="Choose my van or storage" large onPress={() => setPicker('van')} />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <ReplacementWarnings asset={replacement.asset} siteId={site.id} />
        <SectionHeading>Put in</SectionHeading>
        <SwappedAsset asset={replacement.asset} />
        <LinkRow
          name="Goes to"
          value={placeName(site.accountName, site.name)}
          onPress={() => setPicker('site')}
        />
        <SectionHeading>Take out</SectionHeading>
        <SwappedAsset asset={broken.asset} />
        <LinkRow
          name="Goes to"
          value={van?.name ?? 'Not chosen yet'}
          onPress={() => setPicker('van')}
        />
      </ScrollView>
      {picker === 'van' && <VanPicker onClose={() => setPicker(null)} />}
      {picker === 'site' && (
        <LocationPicker
          title="The replacement goes to"
          near={pointOf(here)}
          exceptId={van?.id}
          onPick={chooseSite}
          onCancel={() => setPicker(null)}
        />
      )}
    </Screen>
  );
}

function SwappedAsset({ asset }: { asset: AssetWithStatus }): ReactNode {
  return (
    <ListRow
      title={asset.name}
      detail={asset.code}
      subtitle={`From ${placeName(asset.accountName, asset.locationName)}`}
      picture={<AssetPicture asset={asset} />}
    />
  );
}

function stickerOf({ asset, reading, fix }: ScannedAsset): ReadSticker {
  return {
    assetId: asset.id,
    shownLocationId: asset.locationId,
    rawCode: reading.rawCode,
    typed: reading.typed,
    fix,
  };
}

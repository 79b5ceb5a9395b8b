import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { listMatchingAssets, type AssetScope } from '../../store/cache/browse-assets.ts';
import type { Session } from '../../store/session.ts';
import { Button } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { SearchSheet } from '../forms/search-sheet.tsx';
import { placeName } from '../locations/site-words.ts';
import { useAttachTag, type AttachProps } from './use-attach-tag.ts';

export function AttachToExisting(props: AttachProps): ReactNode {
  const { attachTo, isAttaching, problem } = useAttachTag(props);
  const [isPicking, setIsPicking] = useState(false);
  const locationId = useWatch({ control: props.form.control, name: 'locationId' });

  /** The site's own come first: a machine that lost its sticker is most likely one of them. */
  async function search(session: Session, text: string, limit: number): Promise<AssetWithStatus[]> {
    const listIn = (scope: AssetScope): Promise<AssetWithStatus[]> =>
      listMatchingAssets(session, { scope, text, status: null }, limit);
    const here = await listIn({ of: 'location', id: locationId });
    const anywhere = await listIn({ of: 'company' });
    const elsewhere = anywhere.filter((asset) => asset.locationId !== locationId);
    return [...here, ...elsewhere].slice(0, limit);
  }

  async function pick(asset: AssetWithStatus): Promise<void> {
    if (await attachTo(asset)) setIsPicking(false);
  }

  return (
    <>
      <Button
        label="Attach to an existing asset"
        icon={Tag}
        variant="secondary"
        busy={isAttaching}
        onPress={() => setIsPicking(true)}
      />
      {problem !== null && <Notice tone="red" title={problem} />}
      {isPicking && (
        <SearchSheet
          title="Attach the tag to"
          label="Search assets"
          placeholder="Name, old code or serial"
          noMatch={{ title: 'No asset found', message: 'Try part of its name or serial.' }}
          queryKey={['assetPicker', locationId]}
          search={search}
          row={(asset) => (
            <ListRow
              title={asset.name}
              detail={asset.code}
              subtitle={placeName(asset.accountName, asset.locationName)}
              onPress={() => void pick(asset)}
            >
              {asset.serial !== null && (
                <Text variant="small" muted>
                  Serial {asset.serial}
                </Text>
              )}
            </ListRow>
          )}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

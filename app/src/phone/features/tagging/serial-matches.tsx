import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listBySerial } from '../../store/cache/browse-assets.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { placeName } from '../locations/site-words.ts';
import { useAttachTag, type AttachProps } from './use-attach-tag.ts';

/** Points out assets that have the typed serial, so that no imported machine is entered twice. */
export function SerialMatches(props: AttachProps): ReactNode {
  const { attachTo, isAttaching, problem } = useAttachTag(props);
  const serial = useWatch({ control: props.form.control, name: 'serial' }) ?? '';
  const hasTag = useWatch({ control: props.form.control, name: 'code' }).trim() !== '';
  const { data: matches = [] } = useLocalQuery(['serialMatches', serial], (session) =>
    listBySerial(session, serial),
  );

  return (
    <>
      {matches.map((asset) => (
        <Notice
          key={asset.id}
          tone="neutral"
          title={`${asset.name} already has this serial`}
          message={`${asset.code}, assigned to ${placeName(asset.accountName, asset.locationName)}`}
        >
          {hasTag && (
            <Button
              label="Attach the tag to it"
              variant="plain"
              busy={isAttaching}
              onPress={() => void attachTo(asset)}
            />
          )}
        </Notice>
      ))}
      {problem !== null && <Notice tone="red" title={problem} />}
    </>
  );
}

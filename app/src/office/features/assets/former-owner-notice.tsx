import { Button } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { describeFormerOwner } from '@tracking/domain/former-codes';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { AssetControl } from '../../../common/asset-form.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Link } from '../../ui/link.tsx';
import { Notice } from '../../ui/notice.tsx';
import { assetPath } from '../../ui/paths.ts';

const SEARCH_DEBOUNCE_MS = 250;

interface FormerOwnerNoticeProps {
  control: AssetControl;
  onRestore: (asset: AssetWithStatus) => void;
}

/** Warns that the code once belonged to another asset, so one machine is not entered twice. */
export function FormerOwnerNotice({ control, onRestore }: FormerOwnerNoticeProps): ReactNode {
  const [code] = useDebouncedValue(useWatch({ control, name: 'code' }), SEARCH_DEBOUNCE_MS);
  const { data } = useApiQuery('/assets/former-owner', {
    params: { code },
    enabled: code !== '',
  });
  const asset = data?.asset;
  if (!asset) return null;

  return (
    <Notice>
      This code was on <Link href={assetPath(asset.id)}>{asset.name}</Link>.{' '}
      {describeFormerOwner(asset)} Add a new asset only if this is another machine.
      {asset.deletedAt !== null && (
        <Button
          variant="default"
          size="xs"
          mt="xs"
          display="block"
          onClick={() => onRestore(asset)}
        >
          Restore it…
        </Button>
      )}
    </Notice>
  );
}

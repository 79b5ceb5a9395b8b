import { describeFormerOwner } from '@tracking/domain/former-codes';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { findFormerOwner } from '../../store/cache/former-codes.ts';
import { Notice } from '../../ui/notice.tsx';
import { FormerOwnerButton } from './former-owner-button.tsx';

interface FormerOwnerNoticeProps {
  code: string;
  onRestored?: (asset: Asset) => Promise<void>;
}

/** Says which asset a free code was on, if any, so that one machine is not entered twice. */
export function FormerOwnerNotice({ code, onRestored }: FormerOwnerNoticeProps): ReactNode {
  const { data: asset } = useLocalQuery(['formerOwner', code], (session) =>
    findFormerOwner(session, code),
  );
  if (!asset) return null;

  return (
    <>
      <Notice
        tone="yellow"
        title={`This code was on ${asset.name}`}
        message={`${describeFormerOwner(asset)} Add a new asset only if this is another machine.`}
      />
      <FormerOwnerButton asset={asset} onRestored={onRestored} />
    </>
  );
}

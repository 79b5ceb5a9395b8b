import { describeFormerOwner } from '@tracking/domain/former-codes';
import type { ReactNode } from 'react';
import { useCan } from '../../hooks/use-session.ts';
import type { ScanOutcome } from '../../store/scan-outcomes.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { FormerOwnerButton } from '../former-codes/former-owner-button.tsx';
import { Card } from './card.tsx';

interface UnknownTagCardProps {
  code: string;
  outcome: ScanOutcome | undefined;
  onClose: () => void;
}

/** For a code that was not in the phone's list. A download may yet bring its asset. */
export function UnknownTagCard({ code, outcome, onClose }: UnknownTagCardProps): ReactNode {
  const { title, message } = describe(outcome, useCan('editAssets'));
  const isUnsent = outcome?.sendStatus === 'locating' || outcome?.sendStatus === 'waiting';
  return (
    <Card
      title={title}
      code={code}
      onClose={onClose}
      actions={<Button label="Scan next" large onPress={onClose} />}
    >
      <Text>{message}</Text>
      {outcome?.formerOwner && <FormerOwnerButton asset={outcome.formerOwner} />}
      {isUnsent && (
        <Notice
          tone="neutral"
          title="Still waiting to be sent"
          message="The office gets it as soon as this phone reaches the server."
        />
      )}
    </Card>
  );
}

function describe(
  outcome: ScanOutcome | undefined,
  canFinish: boolean,
): { title: string; message: string } {
  if (outcome?.formerOwner) {
    return {
      title: `This code was on ${outcome.formerOwner.name}`,
      message: `${describeFormerOwner(outcome.formerOwner)} The scan is saved for the office to look into.`,
    };
  }
  if (outcome?.verdict === 'unknown' && canFinish) {
    return {
      title: 'Unknown tag, saved for later',
      message: 'Adding an asset needs a connection. Once you have one, tap Finish tagging on Home.',
    };
  }
  if (outcome?.verdict === 'unknown') {
    return {
      title: 'Unknown tag, reported to admin',
      message:
        'No asset in your list has this code. The scan is saved for the office to look into.',
    };
  }
  if (outcome?.verdict === 'unmatched') {
    return {
      title: 'Saved, not matched yet',
      message: 'Your list has not finished downloading. The scan is matched when it has.',
    };
  }
  return { title: outcome?.asset?.name ?? 'Saved', message: 'The scan is saved.' };
}

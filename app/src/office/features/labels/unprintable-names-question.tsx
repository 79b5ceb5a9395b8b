import { Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import type { ReactNode } from 'react';
import { Dialog } from '../../ui/dialog.tsx';

interface UnprintableNamesQuestionProps {
  /** Why the last download failed. */
  failure: ErrorBody | undefined;
  onAgree: () => void;
}

/** Asks whether to print anyway, when the server reports names that it cannot print. */
export function UnprintableNamesQuestion({
  failure,
  onAgree,
}: UnprintableNamesQuestionProps): ReactNode {
  const losses = failure?.fields?.unprintableNames;
  return losses && <NamesDialog losses={losses} onAgree={onAgree} />;
}

function NamesDialog({ losses, onAgree }: { losses: string; onAgree: () => void }): ReactNode {
  const [isOpen, dialog] = useDisclosure(true);
  if (!isOpen) return null;

  return (
    <Dialog
      title="Some names cannot be printed"
      submitLabel="Download without these names"
      isSubmitting={false}
      problem={undefined}
      onSubmit={onAgree}
      onClose={dialog.close}
    >
      <Text size="sm">{losses}</Text>
      <Text size="sm">Every label still gets its barcode and its code, and scans as usual.</Text>
    </Dialog>
  );
}

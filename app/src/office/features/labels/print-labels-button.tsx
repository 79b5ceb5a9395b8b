import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { can } from '@tracking/domain/permissions';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { UnprintableNames } from '@tracking/domain/schemas/label';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { downloadAssetLabels, problemOf } from './download-labels.ts';
import { UnprintableNamesQuestion } from './unprintable-names-question.tsx';
import { PrintFields } from './print-fields.tsx';
import { usePrintOptions } from './use-print-options.ts';

interface PrintLabelsProps {
  assets: Pick<Asset, 'id' | 'code'>[];
}

/** Renders nothing for a member who may not print labels. */
export function PrintLabelsButton({ assets }: PrintLabelsProps): ReactNode {
  const { member } = useIdentity();
  const [isOpen, dialog] = useDisclosure();
  if (!can(member, 'editAssets')) return null;

  return (
    <>
      <Button variant="default" size="xs" onClick={dialog.open}>
        {assets.length === 1 ? 'Print label' : 'Print labels'}
      </Button>
      {isOpen && <PrintLabelsDialog assets={assets} onClose={dialog.close} />}
    </>
  );
}

export function PrintLabelsDialog({
  assets,
  onClose,
}: PrintLabelsProps & { onClose: () => void }): ReactNode {
  const print = usePrintOptions();
  const { run, isPending, failure } = useSave(onClose);
  const assetIds = assets.map(({ id }) => id);
  const [first] = assets;
  const what =
    first && assets.length === 1 ? `a label for ${first.code}` : countOf(assets.length, 'label');

  function download(unprintableNames: UnprintableNames): void {
    run((api) => downloadAssetLabels(api, { assetIds, ...print.options, unprintableNames }));
  }

  return (
    <Dialog
      title={`Print ${what}`}
      size="lg"
      submitLabel="Download PDF"
      isSubmitting={isPending}
      problem={problemOf(failure)}
      onSubmit={() => download('refuse')}
      onClose={onClose}
    >
      <PrintFields {...print} count={assets.length} />
      <UnprintableNamesQuestion failure={failure} onAgree={() => download('omit')} />
    </Dialog>
  );
}

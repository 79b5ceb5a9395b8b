import { Button, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { LabelRun, UnprintableNames } from '@tracking/domain/schemas/label';
import { useState, type ReactNode } from 'react';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { downloadRun, problemOf } from './download-labels.ts';
import { UnprintableNamesQuestion } from './unprintable-names-question.tsx';
import { PrintFields } from './print-fields.tsx';
import { usePrintOptions } from './use-print-options.ts';

export function codesOf({ firstCode, lastCode, count }: LabelRun): string {
  return count === 1 ? firstCode : `${firstCode} to ${lastCode}`;
}

export function ReprintButton({ run }: { run: LabelRun }): ReactNode {
  const [isOpen, dialog] = useDisclosure();
  return (
    <>
      <Button
        variant="default"
        size="compact-xs"
        aria-label={`Download again: ${codesOf(run)}`}
        onClick={dialog.open}
      >
        Download again
      </Button>
      {isOpen && <ReprintDialog run={run} onClose={dialog.close} />}
    </>
  );
}

function ReprintDialog({ run, onClose }: { run: LabelRun; onClose: () => void }): ReactNode {
  const print = usePrintOptions();
  const save = useSave(onClose);
  const [fromCode, setFromCode] = useState(run.firstCode);

  function download(unprintableNames: UnprintableNames): void {
    save.run((api) => downloadRun(api, run, { ...print.options, fromCode, unprintableNames }));
  }

  return (
    <Dialog
      title={`Download ${codesOf(run)} again`}
      size="lg"
      submitLabel="Download PDF"
      isSubmitting={save.isPending}
      problem={problemOf(save.failure, ['fromCode'])}
      onSubmit={() => download('refuse')}
      onClose={onClose}
    >
      <PrintFields {...print} count={fromCode === run.firstCode ? run.count : undefined}>
        <TextInput
          label="From code"
          description="After a paper jam, enter the first code that was spoiled, so that no sticker exists twice."
          data-autofocus
          spellCheck={false}
          value={fromCode}
          error={save.failure?.fields?.fromCode}
          onChange={({ target }) => setFromCode(target.value)}
        />
      </PrintFields>
      <UnprintableNamesQuestion failure={save.failure} onAgree={() => download('omit')} />
    </Dialog>
  );
}

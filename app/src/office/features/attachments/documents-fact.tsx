import { Anchor, FileButton, Stack } from '@mantine/core';
import { canAddDocument } from '@tracking/domain/attachment-access';
import type { AttachmentOwner } from '@tracking/domain/schemas/attachment';
import { useRef, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { Fact } from '../../ui/facts.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Problem } from '../../ui/problem.tsx';
import { useAddFiles } from './use-add-files.ts';
import { useAttachments } from './use-attachments.ts';
import { useDownload } from './use-download.ts';

const PDF = 'application/pdf';

/** A record's PDFs as one line of its facts, newest first. Its panel of files removes them. */
export function DocumentsFact({ owner }: { owner: AttachmentOwner }): ReactNode {
  const { member } = useIdentity();
  const { data: attachments } = useAttachments(owner);
  const { add, isAdding, problems } = useAddFiles(owner);
  const { download, problem } = useDownload();
  const resetPicker = useRef<() => void>(null);
  if (attachments === undefined) return null;
  const documents = attachments.filter(({ contentType }) => contentType === PDF).toReversed();

  function pick(file: File | null): void {
    if (file) add([file]);
    // Otherwise the same file could not be picked again.
    resetPicker.current?.();
  }

  return (
    <Fact label="Documents">
      <Stack gap={2} align="flex-start">
        {documents.map((pdf) => (
          <Anchor key={pdf.id} component="button" inherit ta="left" onClick={() => download(pdf)}>
            {pdf.name}
          </Anchor>
        ))}
        {documents.length === 0 && <Muted>None</Muted>}
        {canAddDocument(member, owner) && (
          <FileButton accept={PDF} resetRef={resetPicker} disabled={isAdding} onChange={pick}>
            {(props) => (
              <Anchor {...props} component="button" inherit>
                {isAdding ? 'Attaching…' : 'Attach a PDF'}
              </Anchor>
            )}
          </FileButton>
        )}
        <Problem message={problems[0] ?? problem} />
      </Stack>
    </Fact>
  );
}

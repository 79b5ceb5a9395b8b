import { FileButton, Stack, Text, Title } from '@mantine/core';
import { canAddDocument, canAddPhoto } from '@tracking/domain/attachment-access';
import { kindOfRole } from '@tracking/domain/member-words';
import { ATTACHMENT_TYPES, type AttachmentOwner } from '@tracking/domain/schemas/attachment';
import { useRef, useState, type DragEvent, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { Muted } from '../../ui/muted.tsx';
import { Problem } from '../../ui/problem.tsx';
import { TextButton } from '../../ui/text-button.tsx';
import { AttachmentTiles } from './attachment-tiles.tsx';
import classes from './attachments.module.css';
import { useAddFiles } from './use-add-files.ts';
import { useAttachments } from './use-attachments.ts';

const PHOTO_TYPES = ATTACHMENT_TYPES.filter((type) => type.startsWith('image/'));

/** A record's photos and PDFs. More are added by the button, or by dropping them on the panel. */
export function AttachmentsPanel({ owner }: { owner: AttachmentOwner }): ReactNode {
  const { member } = useIdentity();
  const { data: attachments, error } = useAttachments(owner);
  const { add, isAdding, problems } = useAddFiles(owner);
  const [isOver, setIsOver] = useState(false);
  const resetPicker = useRef<() => void>(null);
  // Any member may send a photo with a scan, but the office offers a bookkeeper no change.
  const mayAdd = canAddPhoto(member, owner) && kindOfRole(member) !== 'bookkeeper';
  const takesPdfs = canAddDocument(member, owner);
  // A service record's panel opens over its asset's, and must not have the same name.
  const title = owner.serviceRecordId ? 'Service photos and documents' : 'Photos and documents';

  function pick(files: File[]): void {
    add(files);
    // Otherwise the same file could not be picked again.
    resetPicker.current?.();
  }

  function hover(event: DragEvent): void {
    event.preventDefault();
    setIsOver(mayAdd);
  }

  function drop(event: DragEvent): void {
    event.preventDefault();
    setIsOver(false);
    if (mayAdd) add([...event.dataTransfer.files]);
  }

  const addLabel = takesPdfs ? 'Add photos or PDFs' : 'Add photos';
  const addButton = mayAdd && (
    <FileButton
      multiple
      disabled={isAdding}
      accept={(takesPdfs ? ATTACHMENT_TYPES : PHOTO_TYPES).join()}
      resetRef={resetPicker}
      onChange={pick}
    >
      {(props) => <TextButton {...props}>{isAdding ? 'Adding…' : addLabel}</TextButton>}
    </FileButton>
  );

  const hasFiles = attachments !== undefined && attachments.length > 0;
  // A service record's dialog would otherwise be blank.
  if (!hasFiles && !addButton && !error) return owner.serviceRecordId && <Muted>No files</Muted>;

  return (
    <section
      aria-label={title}
      className={classes.dropArea}
      data-over={isOver}
      onDragOver={hover}
      onDragLeave={() => setIsOver(false)}
      onDrop={drop}
    >
      <Stack gap="sm">
        {hasFiles && <Title order={2}>{title}</Title>}
        {hasFiles && <AttachmentTiles attachments={attachments} />}
        {addButton && (
          <div>
            {addButton}
            <Text size="xs" c="dimmed">
              Or drop them here.{' '}
              {owner.accountId
                ? 'Only those who may see revenue can open them.'
                : 'Everyone in the company can open them.'}
            </Text>
          </div>
        )}
        {error && <Problem message={`The files did not load. ${failureOf(error).message}`} />}
        {problems.map((problem, index) => (
          <Problem key={index} message={problem} />
        ))}
      </Stack>
    </section>
  );
}

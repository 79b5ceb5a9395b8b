import { Button, FileButton, Stack, Text } from '@mantine/core';
import { canAddDocument, canAddPhoto } from '@tracking/domain/attachment-access';
import { ATTACHMENT_TYPES, type AttachmentOwner } from '@tracking/domain/schemas/attachment';
import { useRef, useState, type DragEvent, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { Panel } from '../../ui/panel.tsx';
import { Problem } from '../../ui/problem.tsx';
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
    setIsOver(true);
  }

  function drop(event: DragEvent): void {
    event.preventDefault();
    setIsOver(false);
    add([...event.dataTransfer.files]);
  }

  const addButton = canAddPhoto(member, owner) && (
    <FileButton
      multiple
      accept={(takesPdfs ? ATTACHMENT_TYPES : PHOTO_TYPES).join()}
      resetRef={resetPicker}
      onChange={pick}
    >
      {(props) => (
        <Button {...props} variant="default" size="xs" loading={isAdding}>
          {takesPdfs ? 'Add photos or PDFs' : 'Add photos'}
        </Button>
      )}
    </FileButton>
  );

  return (
    <div
      className={classes.dropArea}
      data-over={isOver}
      onDragOver={hover}
      onDragLeave={() => setIsOver(false)}
      onDrop={drop}
    >
      <Panel title={title} action={addButton}>
        <Stack gap="sm">
          {attachments && attachments.length > 0 && <AttachmentTiles attachments={attachments} />}
          <Text size="sm" c="dimmed">
            Drop files here to add them.{' '}
            {owner.accountId
              ? 'Only those who may see revenue can open them.'
              : 'Everyone in the company can open them.'}
          </Text>
          {error && <Problem message={`The files did not load. ${failureOf(error).message}`} />}
          {problems.map((problem, index) => (
            <Problem key={index} message={problem} />
          ))}
        </Stack>
      </Panel>
    </div>
  );
}

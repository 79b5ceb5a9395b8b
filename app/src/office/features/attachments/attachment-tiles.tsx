import { Group, Menu, Stack, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { canRemoveAttachment } from '@tracking/domain/attachment-access';
import type { Attachment } from '@tracking/domain/schemas/attachment';
import FileText from 'lucide-react/icons/file-text';
import ImageIcon from 'lucide-react/icons/image';
import ImageOff from 'lucide-react/icons/image-off';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import { Problem } from '../../ui/problem.tsx';
import { RowMenu } from '../../ui/row-menu.tsx';
import classes from './attachments.module.css';
import { BlobImage } from './blob-image.tsx';
import { PhotoViewer } from './photo-viewer.tsx';
import { RemoveAttachmentDialog } from './remove-attachment-dialog.tsx';
import { useDownload } from './use-download.ts';
import { usePicture } from './use-picture.ts';

const REMOVE = { label: 'Remove' };

/** Photos and PDFs, each to view, download or remove. */
export function AttachmentTiles({ attachments }: { attachments: Attachment[] }): ReactNode {
  const { download, problem } = useDownload();
  return (
    <Stack gap="sm">
      <ul className={classes.tiles}>
        {attachments.map((attachment) => (
          <Tile
            key={attachment.id}
            attachment={attachment}
            onDownload={() => download(attachment)}
          />
        ))}
      </ul>
      <Problem message={problem} />
    </Stack>
  );
}

interface TileProps {
  attachment: Attachment;
  onDownload: () => void;
}

function Tile({ attachment, onDownload }: TileProps): ReactNode {
  const { id, name, contentType, addedAt, scanId, serviceRecordId } = attachment;
  const { member } = useIdentity();
  const [isViewing, viewing] = useDisclosure();
  const [isRemoving, removing] = useDisclosure();
  const isPdf = contentType === 'application/pdf';

  return (
    <li className={classes.tile}>
      <UnstyledButton
        className={classes.frame}
        aria-label={`${isPdf ? 'Download' : 'View'} ${name}`}
        onClick={isPdf ? onDownload : viewing.open}
      >
        {isPdf ? <FileText size={32} strokeWidth={1.5} /> : <Thumbnail id={id} />}
      </UnstyledButton>
      <Group gap={0} wrap="nowrap" justify="space-between" align="flex-start">
        <div style={{ minWidth: 0 }}>
          <Text size="xs" fw={500} lineClamp={2} title={name}>
            {scanId && 'Fault: '}
            {serviceRecordId && 'Service: '}
            {name}
          </Text>
          <Text size="xs" c="dimmed">
            <CompanyTime instant={addedAt} dateOnly />
          </Text>
        </div>
        <RowMenu
          label={`Actions for ${name}`}
          actions={canRemoveAttachment(member, attachment) ? [REMOVE] : []}
          onChoose={removing.open}
        >
          <Menu.Item onClick={onDownload}>Download</Menu.Item>
        </RowMenu>
      </Group>
      {isViewing && <PhotoViewer photo={attachment} onClose={viewing.close} />}
      {isRemoving && <RemoveAttachmentDialog attachment={attachment} onClose={removing.close} />}
    </li>
  );
}

function Thumbnail({ id }: { id: string }): ReactNode {
  const { data, isError } = usePicture(id, 'thumbnail');
  if (data) return <BlobImage blob={data} alt="" />;
  const Icon = isError ? ImageOff : ImageIcon;
  return <Icon size={32} strokeWidth={1.5} />;
}

import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import type { Attachment } from '@tracking/domain/schemas/attachment';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import { useFocusReturn } from '../../ui/focus.ts';
import { Problem } from '../../ui/problem.tsx';
import { Loading } from '../../ui/states.tsx';
import classes from './attachments.module.css';
import { BlobImage } from './blob-image.tsx';
import { useDownload } from './use-download.ts';
import { usePicture } from './use-picture.ts';

interface PhotoViewerProps {
  photo: Attachment;
  onClose: () => void;
}

export function PhotoViewer({ photo, onClose }: PhotoViewerProps): ReactNode {
  useFocusReturn();
  const { data, error, isPending } = usePicture(photo.id, 'file');
  const { download, problem } = useDownload();

  return (
    <Modal opened title={photo.name} size="60rem" onClose={onClose}>
      <Stack gap="md" className={classes.viewer}>
        {isPending && <Loading />}
        {data && <BlobImage blob={data} alt={photo.name} />}
        <Problem message={error ? failureOf(error).message : problem} />
        <Group justify="space-between">
          <Text size="sm" c="dimmed">
            Added by {photo.memberName}, <CompanyTime instant={photo.addedAt} />
          </Text>
          <Button variant="default" size="xs" onClick={() => download(photo)}>
            Download
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { Attachment } from '@tracking/domain/schemas/attachment';
import { failureOf } from '../../../common/api-failure.ts';
import { downloadFile } from '../../store/download-file.ts';
import { useSignedIn } from '../../store/signed-in.tsx';

interface Download {
  download: (attachment: Attachment) => void;
  problem: string | undefined;
}

export function useDownload(): Download {
  const { api } = useSignedIn();
  const { mutate, error } = useMutation({
    mutationFn: ({ id, name }: Attachment) =>
      downloadFile(api, name, { url: `/attachments/${id}/file` }),
  });
  return { download: mutate, problem: error ? failureOf(error).message : undefined };
}

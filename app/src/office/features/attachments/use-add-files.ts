import { useIsMutating, useMutation } from '@tanstack/react-query';
import { MAX_ATTACHMENT_BYTES, type AttachmentOwner } from '@tracking/domain/schemas/attachment';
import { useState } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { createId } from '../../../common/record-saver.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useAnnounceSaved } from '../../store/use-save.ts';

const TOO_LARGE = `This file is larger than ${MAX_ATTACHMENT_BYTES / 1024 ** 2} MB. Add a smaller copy.`;

interface AddFiles {
  add: (files: File[]) => void;
  isAdding: boolean;
  /** One for each file that was refused. */
  problems: string[];
}

/** Sends files one by one, in their order. A refusal of one does not stop the others. */
export function useAddFiles(owner: AttachmentOwner): AddFiles {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const [problems, setProblems] = useState<string[]>([]);
  const mutationKey = ['attachments', owner];
  const isAdding = useIsMutating({ mutationKey }) > 0;

  function refuse(file: File, reason: string): void {
    setProblems((earlier) => [...earlier, `${file.name} was not added. ${reason}`]);
  }

  const { mutate } = useMutation({
    mutationKey,
    scope: { id: 'add-files' },
    mutationFn(file: File) {
      const params = { ...owner, name: file.name };
      return api.put('/attachments/:id', { id: createId(), params, data: file, timeout: 0 });
    },
    onSuccess: ({ name }) => announceSaved(`Added ${name}`),
    onError: (error, file) => refuse(file, failureOf(error).message),
  });

  function add(files: File[]): void {
    setProblems([]);
    for (const file of files) {
      if (file.size > MAX_ATTACHMENT_BYTES) refuse(file, TOO_LARGE);
      else mutate(file);
    }
  }
  return { add, isAdding, problems };
}

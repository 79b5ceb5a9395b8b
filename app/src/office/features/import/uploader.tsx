import { Progress, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ImportKind } from '@tracking/domain/import/fields';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { DropZone } from './drop-zone.tsx';
import { EncodingDialog } from './encoding-dialog.tsx';
import { errorMessageOf } from './error-message.ts';
import classes from './upload.module.css';

interface Upload {
  file: File;
  encoding?: string;
}

/** Sends a file, and opens its preview. */
export function Uploader({ kind }: { kind: ImportKind }): ReactNode {
  const { api } = useSignedIn();
  const [percentSent, setPercentSent] = useState(0);
  const upload = useMutation({
    onMutate: () => setPercentSent(0),
    mutationFn: ({ file, encoding }: Upload) =>
      api.post('/import', {
        data: { kind, encoding, file },
        headers: { 'Content-Type': 'multipart/form-data' },
        // A large file takes longer to send and read than other calls are given.
        timeout: 0,
        onUploadProgress: ({ progress = 0 }) => setPercentSent(progress * 100),
      }),
  });

  function send(file: File, encoding?: string): void {
    upload.mutate({ file, encoding }, { onSuccess: ({ id }) => router.navigate(`/import/${id}`) });
  }

  if (upload.isPending) {
    const isSent = percentSent === 100;
    return (
      <div className={classes.dropZone}>
        <Text role="status" fw={600}>
          {isSent ? 'Reading' : 'Sending'} {upload.variables.file.name}…
        </Text>
        <Progress aria-label="Sent" value={percentSent} animated={isSent} w={240} />
      </div>
    );
  }

  const needsEncoding = upload.isError && failureOf(upload.error).fields?.encoding !== undefined;
  return (
    <>
      <DropZone
        prompt={
          kind === 'revenue' ? 'Drop your sales report here' : `Drop your list of ${kind} here`
        }
        refusal={needsEncoding ? undefined : errorMessageOf(upload.error)}
        onFile={send}
      />
      {needsEncoding && (
        <EncodingDialog
          fileName={upload.variables.file.name}
          tried={upload.variables.encoding}
          onChoose={(encoding) => send(upload.variables.file, encoding)}
          onClose={upload.reset}
        />
      )}
    </>
  );
}

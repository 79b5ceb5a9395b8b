import { Anchor, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ImportKind } from '@tracking/domain/import/fields';
import type { ReactNode } from 'react';
import { downloadFile } from '../../store/download-file.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { Problem } from '../../ui/problem.tsx';
import { errorMessageOf } from './error-message.ts';

export function TemplateLink({ kind }: { kind: ImportKind }): ReactNode {
  const { api } = useSignedIn();
  const download = useMutation({
    mutationFn: () =>
      downloadFile(api, `${kind}-template.csv`, { url: '/import/template', params: { kind } }),
  });

  return (
    <>
      <Text size="sm" c="dimmed">
        Your own headers will do, in any order. With no list yet,{' '}
        <Anchor component="button" underline="always" inherit onClick={() => download.mutate()}>
          download the template for {kind}
        </Anchor>
        .
      </Text>
      <Problem message={errorMessageOf(download.error)} />
    </>
  );
}

import { Stack, Switch } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useSave } from '../../store/use-save.ts';
import { Problem } from '../../ui/problem.tsx';

export function FaultMailSwitch(): ReactNode {
  const { data } = useApiQuery('/me/fault-mail');
  const { run, failure } = useSave();

  function choose(wantsFaultMail: boolean): void {
    run(async (api) => {
      await api.put('/me/fault-mail', { data: { wantsFaultMail } });
      return wantsFaultMail ? 'Mail about faults turned on' : 'Mail about faults turned off';
    });
  }

  if (!data) return null;
  return (
    <Stack gap="xs">
      <Switch
        label="Mail me when a fault is reported"
        checked={data.wantsFaultMail}
        onChange={({ target }) => choose(target.checked)}
      />
      <Problem message={failure?.message} />
      {data.wantsFaultMail && !data.hasMailServer && (
        <Problem message="No mail server is set, so no mail is sent." />
      )}
    </Stack>
  );
}

import { Stack, Switch, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useSave } from '../../store/use-save.ts';
import { Problem } from '../../ui/problem.tsx';
import { Failed, Loading } from '../../ui/states.tsx';

export function DigestSwitch(): ReactNode {
  const { member } = useIdentity();
  const { data, error } = useApiQuery('/me/digest');
  const { run, failure } = useSave();

  function choose(wantsDigest: boolean): void {
    run(async (api) => {
      await api.put('/me/digest', { data: { wantsDigest } });
      return wantsDigest ? 'Weekly digest turned on' : 'Weekly digest turned off';
    });
  }

  if (!data) return error ? <Failed title="Your choice did not load" error={error} /> : <Loading />;
  return (
    <Stack gap="lg" maw={560}>
      <Text>
        Each Monday morning: assets that turned red and their value, what falls due, unknown tags,
        and who has stopped scanning.
      </Text>
      <Switch
        label="Mail me the weekly digest"
        description={`To ${member.email}. Other administrators choose for themselves.`}
        checked={data.wantsDigest}
        onChange={({ target }) => choose(target.checked)}
      />
      <Problem message={failure?.message} />
      {!data.hasMailServer && (
        <Problem message="No mail server is set, so no digest is sent. Ask whoever runs the server to set one." />
      )}
    </Stack>
  );
}

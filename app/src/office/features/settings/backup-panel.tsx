import { Stack, Text } from '@mantine/core';
import { BACKUP_PROBLEMS } from '@tracking/domain/schemas/backups';
import type { Instant } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import { Fact, Facts } from '../../ui/facts.tsx';
import { Panel } from '../../ui/panel.tsx';
import { Problem } from '../../ui/problem.tsx';
import { Failed, Loading } from '../../ui/states.tsx';

export function BackupPanel(): ReactNode {
  const { data: status, error } = useApiQuery('/backups');
  if (error) return <Failed title="The state of the backups did not load" error={error} />;
  if (!status) return <Loading />;
  const { problem, lastFailure } = status;

  return (
    <Stack gap="lg" maw="50rem">
      {problem && (
        <Problem message={`${BACKUP_PROBLEMS[problem]} Tell whoever runs your server.`} />
      )}
      <Panel title="Last good backups">
        <Facts>
          <Fact label="On the server">
            <BackupTime instant={status.localAt} />
          </Fact>
          <Fact label="At the second site">
            <BackupTime instant={status.offSiteAt} />
          </Fact>
        </Facts>
        <Text size="sm" c="dimmed" mt="md">
          A backup holds every record and scan up to that time. It counts as good once it has been
          read back in full.
        </Text>
      </Panel>
      {lastFailure && (
        <Panel title="Last failure">
          <Facts>
            <Fact label="When">
              <CompanyTime instant={lastFailure.at} />
            </Fact>
            <Fact label="What happened">
              {BACKUP_PROBLEMS[lastFailure.problem]}
              {problem === null && ' This has been put right since.'}
            </Fact>
          </Facts>
        </Panel>
      )}
    </Stack>
  );
}

function BackupTime({ instant }: { instant: Instant | null }): ReactNode {
  return instant === null ? 'None yet' : <CompanyTime instant={instant} />;
}

import { Stack, Text, Title } from '@mantine/core';
import type { AttentionSummary } from '@tracking/domain/schemas/attention';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Failed, Loading } from '../../ui/states.tsx';
import { AllClear } from './all-clear.tsx';
import { GroupTiles, hrefOfGroup } from './group-tiles.tsx';
import { GROUPS, type InboxGroup } from './groups.ts';
import { RollOut } from './roll-out.tsx';

const viewSchema = z.object({ group: z.string().optional().catch(undefined) });

export default function AttentionPage(): ReactNode {
  const { data, error, isFetchedAfterMount } = useApiQuery('/attention');
  const { view } = useUrlState(viewSchema);
  const group = GROUPS.find(({ slug }) => slug === view.group);
  // Counts left from an earlier visit could choose a group that is no longer the most urgent.
  const summary = group || isFetchedAfterMount ? data : undefined;

  return (
    <>
      <PageHeader title="Attention">
        <RefreshButton />
      </PageHeader>
      {summary && <Inbox summary={summary} group={group} error={error} />}
      {!summary && (error ? <Failed title="Attention did not load" error={error} /> : <Loading />)}
    </>
  );
}

interface InboxProps {
  summary: AttentionSummary;
  group: InboxGroup | undefined;
  error: Error | null;
}

function Inbox({ summary, group, error }: InboxProps): ReactNode {
  if (group === undefined) {
    // Put the group in the URL, so that fixing its last row does not switch to another group.
    const mostUrgent = GROUPS.find(({ key }) => summary[key].count > 0);
    if (mostUrgent) return <Redirect href={hrefOfGroup(mostUrgent)} />;
    if (error) return <Failed title="Attention did not load" error={error} />;
    return (
      <AllClear
        title="Nothing needs attention"
        description="Misplaced, missing and broken assets and unknown tags show here as your staff scan."
      />
    );
  }

  return (
    <Stack gap="md">
      <GroupTiles summary={summary} current={group} />
      <Stack component="hgroup" gap={2} mt="md">
        <Title order={2}>{group.title}</Title>
        <Text size="sm" c="dimmed">
          {group.explanation}
        </Text>
      </Stack>
      {group.key === 'neverScanned' && <RollOut progress={summary} />}
      <group.Table total={summary[group.key].count} />
    </Stack>
  );
}

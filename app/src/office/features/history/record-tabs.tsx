import { Stack } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useUrlState } from '../../store/use-url-state.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { ChangeLog } from './change-log.tsx';
import { dateViewSchema } from './history-view.ts';

// The dates carry over from one tab to the next. A tab's order and page do not.
const viewSchema = dateViewSchema.extend({ tab: z.string().optional().catch(undefined) });

export interface RecordTab {
  /** Its name in the URL. */
  name: string;
  label: string;
  content: ReactNode;
}

interface RecordTabsProps {
  recordId: string;
  tabs: RecordTab[];
}

/** A record's overview, and its longer lists. An administrator gets its change log as a last tab. */
export function RecordTabs({ recordId, tabs }: RecordTabsProps): ReactNode {
  const { member } = useIdentity();
  const { view, hrefWith } = useUrlState(viewSchema);

  const changes = { name: 'changes', label: 'Changes', content: <ChangeLog recordId={recordId} /> };
  const shown = can(member, 'administer') ? [...tabs, changes] : tabs;
  const current = shown.find(({ name }) => name === view.tab) ?? shown[0];

  return (
    <Stack gap="lg">
      <LinkTabs
        label="About this record"
        tabs={shown.map((tab) => ({
          label: tab.label,
          href: hrefWith({ tab: tab.name }),
          isCurrent: tab === current,
        }))}
      />
      {current?.content}
    </Stack>
  );
}

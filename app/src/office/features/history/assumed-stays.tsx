import { Anchor, Text } from '@mantine/core';
import { isReversed } from '@tracking/domain/schemas/history';
import type { ReactNode } from 'react';
import { anyViewSchema, useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Link } from '../../ui/link.tsx';
import { useDates, type HistorySubject } from './history-view.ts';

/** With a date range, a history shows recorded or assumed stays. Without one, it shows both. */
export function useAssumedFilter(): boolean | undefined {
  const { view } = useUrlState(anyViewSchema);
  const { from, to } = useDates();
  if (from === undefined && to === undefined) return undefined;
  return view.assumed === 'true';
}

/** Says whether recorded or assumed stays are shown, and links to the other kind. */
export function AssumedStaysNotice({ of }: { of: HistorySubject }): ReactNode {
  const { hrefWith } = useUrlState(anyViewSchema);
  const dates = useDates();
  const assumed = useAssumedFilter();
  const { data: leftOut } = useApiQuery('/stays', {
    params: { ...of, ...dates, assumed: true, limit: 1 },
    enabled: assumed === false && !isReversed(dates),
  });

  if (assumed === true) {
    return (
      <Notice link="Show recorded stays" href={hrefWith({ assumed: undefined })}>
        These stays are only assumed: each asset was added later, and may have been elsewhere.
      </Notice>
    );
  }
  if (!leftOut?.items.length) return null;
  return (
    <Notice link="Show assumed stays" href={hrefWith({ assumed: 'true' })}>
      Stays from before an asset was added are only assumed, and are left out.
    </Notice>
  );
}

interface NoticeProps {
  link: string;
  href: string;
  children: ReactNode;
}

function Notice({ link, href, children }: NoticeProps): ReactNode {
  return (
    <Text size="sm" c="dimmed">
      {children}{' '}
      <Anchor component={Link} href={href} inherit underline="always">
        {link}
      </Anchor>
    </Text>
  );
}

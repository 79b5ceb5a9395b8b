import { Stack, Text, Title } from '@mantine/core';
import type { Asset } from '@tracking/domain/schemas/asset';
import { brokenSince } from '@tracking/domain/service';
import Wrench from 'lucide-react/icons/wrench';
import type { ReactNode } from 'react';
import { describeWarranty } from '../../../common/warranty-words.ts';
import { useToday } from '../../store/use-today.ts';
import { TimeAgo } from '../../ui/time-ago.tsx';
import classes from './fault-banner.module.css';

/** Renders nothing for an asset that works, or has been deleted. */
export function FaultBanner({ asset }: { asset: Asset }): ReactNode {
  const today = useToday();
  const { working, deletedAt, fault } = asset;
  if (working || deletedAt !== null) return null;

  return (
    <section aria-label="Fault" className={classes.banner}>
      <Wrench size={20} />
      <Stack gap={2}>
        <Title order={2} c="var(--red)">
          Non-working
        </Title>
        {fault?.note && <Text>“{fault.note}”</Text>}
        <Text size="sm">
          {fault ? 'Reported' : 'Marked'} <TimeAgo instant={brokenSince(asset)} />
          {fault?.reportedBy && ` by ${fault.reportedBy}`} · {describeWarranty(asset, today)}
        </Text>
      </Stack>
    </section>
  );
}

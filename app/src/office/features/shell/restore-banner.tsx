import { Button, Group, Stack, Text } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import { STEPS_AFTER_RESTORE } from '@tracking/domain/restore-words';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useSave } from '../../store/use-save.ts';
import { BusyButton } from '../../ui/busy-button.tsx';
import { CompanyTime } from '../../ui/company-time.tsx';
import { Link } from '../../ui/link.tsx';
import { Problem } from '../../ui/problem.tsx';
import classes from './restore-banner.module.css';

/** Above every page, until this administrator dismisses it. */
export function RestoreBanner({ onDismissed }: { onDismissed: () => void }): ReactNode {
  const { member } = useIdentity();
  const notice = useApiQuery('/restore-notice', {
    enabled: can(member, 'administer'),
  });
  const save = useSave(onDismissed);

  function dismiss(): void {
    save.run(async (api) => {
      await api.delete('/restore-notice');
      return 'Dismissed the notice';
    });
  }

  if (!notice.data?.restoredTo) return null;
  return (
    <section aria-label="Restored from a backup" className={classes.banner} data-screen-only>
      <Stack gap="sm">
        <Text fw={600}>
          The server was restored from a backup, to how it was on{' '}
          <CompanyTime instant={notice.data.restoredTo} />
        </Text>
        <ul className={classes.steps}>
          {STEPS_AFTER_RESTORE.map((step) => (
            <li key={step}>{step}</li>
          ))}
        </ul>
        <Problem message={save.failure?.message} />
        <Group gap="sm">
          <Button component={Link} href="/users" variant="default">
            Check users
          </Button>
          <BusyButton variant="default" loading={save.isPending} onClick={dismiss}>
            Dismiss notice
          </BusyButton>
        </Group>
      </Stack>
    </section>
  );
}

import { Button, Group, Modal, Text, ThemeIcon, Title } from '@mantine/core';
import type { Kpis } from '@tracking/domain/schemas/kpis';
import Check from 'lucide-react/icons/check';
import { useState, type ReactNode } from 'react';
import { LazyPhoneSteps } from '../../ui/lazy-phone-steps.tsx';
import { Link } from '../../ui/link.tsx';
import { Panel } from '../../ui/panel.tsx';
import { AccountFormDialog } from '../accounts/account-form-dialog.tsx';
import { UploadListButton } from '../import/upload-list-button.tsx';
import classes from './first-steps.module.css';

export function FirstSteps({ kpis }: { kpis: Kpis }): ReactNode {
  const [dialog, setDialog] = useState<'account' | 'phone' | null>(null);
  const close = (): void => setDialog(null);
  const { hasAccount, hasStaff, hasScan } = kpis.firstSteps;
  const hasAsset = kpis.assetCount > 0;
  const doneCount = [hasAccount, hasAsset, hasStaff, hasScan].filter(Boolean).length;

  return (
    <Panel
      title="First steps"
      action={
        <Text size="sm" c="dimmed">
          {doneCount} of 4 done
        </Text>
      }
    >
      <ol className={classes.steps}>
        <Step
          number={1}
          title="Add assets"
          advice="Upload a list from a spreadsheet, or print stickers and tag your equipment with the phone."
          isDone={hasAsset}
        >
          <Group gap="xs">
            <UploadListButton kind="assets" {...buttonFor(hasAsset)} />
            <Button size="xs" variant="default" component={Link} href="/labels">
              Print stickers
            </Button>
          </Group>
        </Step>
        <Step
          number={2}
          title="Add an account"
          advice="An account is a customer. If your list names none, add each here, with its sites."
          isDone={hasAccount}
        >
          <Button {...buttonFor(hasAccount)} onClick={() => setDialog('account')}>
            New account
          </Button>
        </Step>
        <Step
          number={3}
          title="Invite staff"
          advice="Whoever visits your customers gets a sign-in, and may do only what you allow."
          isDone={hasStaff}
        >
          <Button {...buttonFor(hasStaff)} component={Link} href="/users">
            Go to Users
          </Button>
        </Step>
        <Step
          number={4}
          title="Scan"
          advice="A scan records where an asset was seen, and turns its light green if it is in place."
          isDone={hasScan}
        >
          <Button {...buttonFor(hasScan)} onClick={() => setDialog('phone')}>
            Set up the phone
          </Button>
        </Step>
      </ol>
      {dialog === 'account' && <AccountFormDialog account={null} onClose={close} />}
      <Modal title="Set up the phone" opened={dialog === 'phone'} onClose={close}>
        <LazyPhoneSteps />
      </Modal>
    </Panel>
  );
}

interface StepProps {
  number: number;
  title: string;
  advice: string;
  isDone: boolean;
  children: ReactNode;
}

function Step({ number, title, advice, isDone, children }: StepProps): ReactNode {
  return (
    <li className={classes.step}>
      <Group gap="sm">
        <ThemeIcon variant={isDone ? 'filled' : 'light'} size={22} radius="50%" fz="xs" fw={600}>
          {isDone ? <Check size={14} strokeWidth={3} role="img" aria-label="Done" /> : number}
        </ThemeIcon>
        <Title order={3}>{title}</Title>
      </Group>
      <Text size="sm" c="dimmed" flex={1}>
        {advice}
      </Text>
      {children}
    </li>
  );
}

function buttonFor(isDone: boolean): { size: string; variant: string } {
  return { size: 'xs', variant: isDone ? 'default' : 'filled' };
}

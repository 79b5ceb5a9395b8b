import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode, SyntheticEvent } from 'react';
import { BusyButton } from '../../ui/busy-button.tsx';
import { Problem } from '../../ui/problem.tsx';

interface PrintFormProps {
  introduction: ReactNode;
  submitLabel: string;
  isSubmitting: boolean;
  /** Why the last attempt failed, where no field shows it. */
  problem: string | undefined;
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of the form on each tab of the page. */
export function PrintForm({
  introduction,
  submitLabel,
  isSubmitting,
  problem,
  onSubmit,
  children,
}: PrintFormProps): ReactNode {
  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    if (!isSubmitting) onSubmit();
  }

  return (
    <form noValidate autoComplete="off" onSubmit={submit}>
      <Stack gap="lg" maw={720}>
        <Text c="dimmed">{introduction}</Text>
        {children}
        <Problem message={problem} />
        <Group>
          <BusyButton type="submit" loading={isSubmitting}>
            {submitLabel}
          </BusyButton>
        </Group>
      </Stack>
    </form>
  );
}

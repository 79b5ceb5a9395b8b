import { Button, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { INVITE_DAYS, type SentInvite } from '@tracking/domain/schemas/auth';
import { useRef, useState, type ReactNode } from 'react';

interface InviteLinkDialogProps {
  invite: SentInvite;
  onClose: () => void;
}

export function InviteLinkDialog({ invite, onClose }: InviteLinkDialogProps): ReactNode {
  const field = useRef<HTMLInputElement>(null);
  const [outcome, setOutcome] = useState('');

  async function copy(): Promise<void> {
    const isCopied = field.current !== null && (await copyFrom(field.current));
    setOutcome(isCopied ? 'Copied' : 'Copy the selected link by hand.');
  }

  return (
    <Modal
      opened
      title={invite.mailed ? 'Invite created' : 'Pass on the invite'}
      onClose={onClose}
      closeOnClickOutside={false}
    >
      <Stack gap="md">
        <Text>{invite.message}</Text>
        <TextInput
          ref={field}
          label="Invite link"
          description={`For ${invite.member.email}. It works once, and for ${INVITE_DAYS} days.`}
          variant="filled"
          value={invite.link}
          readOnly
          onFocus={({ target }) => target.select()}
        />
        <Group gap="sm" mt="sm" wrap="nowrap">
          <Text role="status" size="sm" c="dimmed" flex={1}>
            {outcome}
          </Text>
          <Button
            variant={invite.mailed ? 'default' : 'filled'}
            data-autofocus
            onClick={() => void copy()}
          >
            Copy link
          </Button>
          <Button variant={invite.mailed ? 'filled' : 'default'} onClick={onClose}>
            Done
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}

async function copyFrom(field: HTMLInputElement): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(field.value);
    return true;
  } catch {
    // Over plain http there is no `navigator.clipboard`, but the older command still copies.
    field.focus();
    field.select();
    return document.execCommand('copy');
  }
}

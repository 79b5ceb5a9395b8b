import { Avatar, Menu, Text, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import CalendarDays from 'lucide-react/icons/calendar-days';
import ChevronDown from 'lucide-react/icons/chevron-down';
import KeyRound from 'lucide-react/icons/key-round';
import LogOut from 'lucide-react/icons/log-out';
import Mail from 'lucide-react/icons/mail';
import Smartphone from 'lucide-react/icons/smartphone';
import type { ReactNode } from 'react';
import { forgetSession } from '../../store/session.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIdentity } from '../../store/use-identity.ts';
import { Link } from '../../ui/link.tsx';
import classes from './shell.module.css';

export function MemberMenu(): ReactNode {
  const { member } = useIdentity();
  const { api } = useSignedIn();
  const signOut = useMutation({
    mutationFn: () => api.post('/auth/logout'),
    // Even if the request fails: the next person at this computer must find nobody signed in.
    onSettled: forgetSession,
  });
  const name = member.name ?? member.email;

  return (
    <Menu position="bottom-end" width={240}>
      <Menu.Target>
        <UnstyledButton className={classes.member}>
          <VisuallyHidden>Signed in as {name}</VisuallyHidden>
          <Avatar name={name} color="accent" size={28} aria-hidden />
          <Text span size="sm" fw={500} maw={180} truncate visibleFrom="sm" aria-hidden>
            {name}
          </Text>
          <ChevronDown size={14} color="var(--text-muted)" />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{member.email}</Menu.Label>
        <Menu.Item component={Link} href="/set-up-phone" leftSection={<Smartphone size={14} />}>
          Set up the phone
        </Menu.Item>
        <Menu.Item component={Link} href="/days" leftSection={<CalendarDays size={14} />}>
          My days
        </Menu.Item>
        <Menu.Item component={Link} href="/fault-mail" leftSection={<Mail size={14} />}>
          Mail about faults
        </Menu.Item>
        <Menu.Item component={Link} href="/password" leftSection={<KeyRound size={14} />}>
          Change password
        </Menu.Item>
        <Menu.Item
          leftSection={<LogOut size={14} />}
          closeMenuOnClick={false}
          disabled={signOut.isPending}
          onClick={() => signOut.mutate()}
        >
          {signOut.isPending ? 'Signing out…' : 'Sign out'}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}

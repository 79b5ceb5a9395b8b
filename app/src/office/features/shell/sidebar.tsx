import { Group, Text } from '@mantine/core';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { Link } from '../../ui/link.tsx';
import { Logo } from '../../ui/logo.tsx';
import { sectionsFor } from './sections.ts';
import classes from './shell.module.css';

export function CompanyName(): ReactNode {
  const { company } = useIdentity();
  return (
    <Group component="span" gap="sm" wrap="nowrap" miw={0}>
      <Logo />
      <Text span fw={600} lh={1.2} lineClamp={2}>
        {company.name}
      </Text>
    </Group>
  );
}

export function SectionLinks({ onFollow }: { onFollow?: () => void }): ReactNode {
  const { member } = useIdentity();
  const pathname = usePathname();

  return (
    <nav aria-label="Sections">
      {sectionsFor(member).map(({ label, href, icon: Icon }) => (
        <Link
          key={href}
          href={href}
          onClick={onFollow}
          className={classes.section}
          aria-current={pathname.startsWith(href) ? 'page' : undefined}
        >
          <Icon size={16} />
          {label}
        </Link>
      ))}
    </nav>
  );
}

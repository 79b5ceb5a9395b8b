import { Group, Text } from '@mantine/core';
import { usePathname } from 'expo-router';
import { useId, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { Link } from '../../ui/link.tsx';
import { Logo } from '../../ui/logo.tsx';
import { AttentionCount } from './attention-count.tsx';
import { ATTENTION_PATH, sectionGroupsFor } from './sections.ts';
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
  const countId = useId();

  return (
    <nav aria-label="Sections">
      {sectionGroupsFor(member).map(({ title, sections }) => (
        <div key={title} role="group" aria-label={title} className={classes.group}>
          <div aria-hidden className={classes.groupTitle}>
            {title}
          </div>
          {sections.map(({ label, href, icon: Icon }) => (
            <div key={href} className={classes.entry}>
              <Link
                href={href}
                onClick={onFollow}
                className={classes.section}
                aria-current={pathname.startsWith(href) ? 'page' : undefined}
                aria-describedby={href === ATTENTION_PATH ? countId : undefined}
              >
                <Icon size={16} />
                {label}
              </Link>
              {href === ATTENTION_PATH && <AttentionCount id={countId} />}
            </div>
          ))}
        </div>
      ))}
    </nav>
  );
}

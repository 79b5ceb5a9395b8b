import { ActionIcon, Button, Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import MenuIcon from 'lucide-react/icons/menu';
import { useRef, type ReactNode } from 'react';
import { FindBox } from './find-box.tsx';
import { LoadFailureBanner } from './load-failure-banner.tsx';
import { MemberMenu } from './member-menu.tsx';
import { RestoreBanner } from './restore-banner.tsx';
import classes from './shell.module.css';
import { CompanyName, SectionLinks } from './sidebar.tsx';
import { usePageScroll } from './use-page-scroll.ts';

export function Shell({ children }: { children: ReactNode }): ReactNode {
  const [isDrawerOpen, drawer] = useDisclosure();
  const main = useRef<HTMLElement>(null);

  usePageScroll();

  function focusContent(): void {
    main.current?.focus({ preventScroll: true });
  }

  return (
    <div className={classes.shell}>
      <aside className={classes.sidebar}>
        <Button className={classes.skip} onClick={focusContent}>
          Skip to content
        </Button>
        <div className={classes.company}>
          <CompanyName />
        </div>
        <SectionLinks />
      </aside>
      <Drawer opened={isDrawerOpen} onClose={drawer.close} size={280} title={<CompanyName />}>
        <SectionLinks onFollow={drawer.close} />
      </Drawer>

      <div className={classes.content}>
        <header className={classes.topBar}>
          <ActionIcon
            aria-label="Open the menu"
            variant="subtle"
            color="var(--text)"
            size={48}
            mx={-12}
            hiddenFrom="sm"
            onClick={drawer.open}
          >
            <MenuIcon size={22} />
          </ActionIcon>
          <FindBox />
          <MemberMenu />
        </header>
        <main ref={main} tabIndex={-1} className={classes.main}>
          <RestoreBanner onDismissed={focusContent} />
          <LoadFailureBanner />
          {children}
        </main>
      </div>
    </div>
  );
}

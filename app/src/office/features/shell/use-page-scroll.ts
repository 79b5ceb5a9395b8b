import { useWindowEvent } from '@mantine/hooks';
import { usePathname } from 'expo-router';
import { useLayoutEffect, useRef, useState } from 'react';

/** A link opens a page at its top, and Back where it was left. The router does neither. */
export function usePageScroll(): void {
  const pathname = usePathname();
  const [positions] = useState(() => new Map<string, number>());

  const returnedTo = useRef<string>(undefined);
  // Use the capture phase, to run before the router renders the page.
  useWindowEvent('popstate', () => (returnedTo.current = window.location.pathname), {
    capture: true,
  });

  useLayoutEffect(() => {
    const leftAt = returnedTo.current === pathname ? positions.get(pathname) : undefined;
    returnedTo.current = undefined;
    // The first page is at its top already, and scrolling would make the browser lay it out twice.
    if (positions.size > 0) window.scrollTo(0, leftAt ?? 0);
    positions.set(pathname, leftAt ?? 0);

    function remember(): void {
      positions.set(pathname, window.scrollY);
    }
    window.addEventListener('scroll', remember);
    return () => window.removeEventListener('scroll', remember);
  }, [pathname, positions]);
}

import type { ReactNode } from 'react';

export function Logo(): ReactNode {
  return (
    <svg width={24} height={24} viewBox="0 0 16 16" style={{ flex: 'none' }} aria-hidden>
      <rect width={16} height={16} rx={4} fill="var(--accent)" />
      <path d="M3 4h2v8H3zm3 0h1v8H6zm2 0h3v8H8zm4 0h1v8h-1z" fill="var(--on-accent)" />
    </svg>
  );
}

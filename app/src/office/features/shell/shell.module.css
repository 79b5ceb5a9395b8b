.shell {
  --top-bar-height: 3.25rem;

  display: flex;
  min-height: 100dvh;
}

.sidebar {
  position: sticky;
  top: 0;
  flex: none;
  width: 13.5rem;
  height: 100dvh;
  padding-inline: var(--mantine-spacing-md);
  overflow-y: auto;
  border-inline-end: 1px solid var(--border);
  background: var(--background);
}

.skip {
  position: absolute;
  inset: var(--mantine-spacing-sm) var(--mantine-spacing-md) auto;
}

.skip:not(:focus) {
  transform: translateY(-200%);
}

.company {
  display: flex;
  height: var(--top-bar-height);
  margin-bottom: var(--mantine-spacing-sm);
  padding-inline: var(--mantine-spacing-xs);
}

.group {
  margin-bottom: var(--mantine-spacing-md);
}

.groupTitle {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  color: var(--text-muted);
  font-size: var(--mantine-font-size-xs);
}

.entry {
  position: relative;
}

.count {
  position: absolute;
  inset: 50% var(--mantine-spacing-sm) auto auto;
  padding-inline: 6px;
  border-radius: 1rem;
  background: var(--border);
  font-size: var(--mantine-font-size-xs);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  transform: translateY(-50%);
  pointer-events: none;
}

.count:empty {
  display: none;
}

.section {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  height: 1.875rem;
  margin-bottom: 1px;
  padding-inline: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-sm);
  color: var(--text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-decoration: none;
}

.section:not([aria-current]) svg {
  color: var(--text-muted);
}

.section:hover,
.member:hover {
  background: var(--surface-muted);
  color: var(--text);
}

.section[aria-current] {
  background: var(--accent-soft);
  color: var(--accent);
  font-weight: 600;
}

.content {
  --gutter: var(--mantine-spacing-xl);

  flex: 1;
  min-width: 0;
}

.topBar {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  height: var(--top-bar-height);
  padding-inline: var(--gutter);
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.member {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  margin-inline: auto -4px;
  padding: var(--mantine-spacing-xs);
  border-radius: var(--mantine-radius-sm);
}

.main {
  padding: 1.25rem var(--gutter) 0;
  outline: none;
}

.loadFailure {
  margin-bottom: var(--mantine-spacing-lg);
}

/* The page says so itself, and offers its own Retry. */
.main:has([data-load-failed]) .loadFailure {
  display: none;
}

@media (width < 48em) {
  .sidebar {
    display: none;
  }

  .section {
    height: 2.75rem;
    font-size: var(--mantine-font-size-md);
  }

  .content {
    --gutter: var(--mantine-spacing-lg);
  }
}

@media print {
  .shell {
    display: block;
    min-height: 0;
  }

  .sidebar,
  .topBar {
    display: none;
  }

  .main {
    padding: 0;
  }
}

.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
  margin: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--border);
  font-variant-numeric: tabular-nums;
}

.tile {
  flex: 1 1 10rem;
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  background: var(--surface);
}

.tile dt {
  color: var(--text-muted);
  font-size: var(--mantine-font-size-sm);
}

.figure {
  margin: 0;
  font-size: var(--mantine-font-size-xl);
  font-weight: 600;
  letter-spacing: -0.01em;
}

.note {
  margin: 0;
  color: var(--text-muted);
  font-size: var(--mantine-font-size-xs);
}

.note a {
  white-space: nowrap;
}

.lights {
  display: flex;
  gap: var(--mantine-spacing-lg);
  white-space: nowrap;
}

.shares {
  display: flex;
  gap: 2px;
  margin-top: 6px;
}

.shares span {
  min-width: 4px;
  height: 6px;
  border-radius: 3px;
}

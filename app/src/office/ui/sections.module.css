.panel {
  min-width: 0;
  padding: var(--mantine-spacing-lg);
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-md);
}

.facts {
  display: grid;
  grid-template-columns: minmax(6rem, max-content) minmax(0, 1fr);
  gap: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  margin: 0;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
}

.facts dt {
  color: var(--text-muted);
}

.facts dd {
  margin: 0;
  white-space: pre-line;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--mantine-spacing-xl);
  box-shadow: inset 0 -1px var(--border);
}

.tabs a {
  padding-block: var(--mantine-spacing-sm);
  border-bottom: 2px solid transparent;
  color: var(--text-muted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-decoration: none;
}

.tabs a:hover {
  color: var(--text);
}

.tabs a[aria-current] {
  border-color: var(--accent);
  color: var(--accent);
}

@media (width < 48em) {
  .tabs {
    column-gap: var(--mantine-spacing-lg);
  }
}

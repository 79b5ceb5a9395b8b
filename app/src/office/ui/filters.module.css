.search {
  flex: 0 1 20rem;
}

.searchInput:not(:focus) {
  border-color: var(--border);
}

.chip {
  display: flex;
  align-items: center;
  max-width: min(20rem, 100%);
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-sm);
}

.chip > :first-child {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  min-width: 0;
  height: 1.75rem;
  padding-inline: 10px 6px;
  border-radius: inherit;
  font-size: var(--mantine-font-size-sm);
}

.chip:hover {
  background: var(--background);
}

.chip[data-set='true'] {
  border-color: transparent;
  background: var(--accent-soft);
  color: var(--accent);
}

.longList {
  max-height: 20rem;
  overflow-y: auto;
}

.detail {
  color: var(--text-muted);
  font-variant-numeric: tabular-nums;
}

[data-combobox-selected] .detail {
  color: inherit;
}

.option[data-combobox-selected] {
  background: var(--accent-soft);
  color: var(--accent);
}

@media (pointer: fine) {
  .searchInput {
    font-size: var(--mantine-font-size-sm);
  }
}

@media (width < 48em) {
  .search {
    flex-basis: 100%;
  }

  .searchInput,
  .chip > :first-child {
    height: 2.5rem;
  }
}

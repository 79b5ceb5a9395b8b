.pager {
  position: sticky;
  bottom: 0;
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  height: 3rem;
  border-top: 1px solid var(--border);
  background: var(--surface);
  font-variant-numeric: tabular-nums;
}

@media (width >= 48em) {
  .pager {
    padding-inline: var(--mantine-spacing-sm);
  }
}

.footer {
  position: sticky;
  bottom: 0;
  /* Above the table's sticky header, which the Export menu can open over. */
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: var(--mantine-spacing-sm);
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.pager {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  height: calc(3rem - 1px);
  font-variant-numeric: tabular-nums;
}

@media (width >= 48em) {
  .footer {
    padding-inline: var(--mantine-spacing-sm);
  }
}

@media print {
  .footer {
    position: static;
    break-before: avoid;
  }

  .pager {
    height: 1.5rem;
  }
}

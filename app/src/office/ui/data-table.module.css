.table {
  width: 100%;
  table-layout: fixed;
  border-collapse: collapse;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
}

/* The delay keeps a quick reply from flickering. */
.table[aria-busy='true'] tbody {
  opacity: 0.6;
  transition: opacity 100ms 200ms;
}

.table tbody tr:not(:last-child) {
  border-bottom: 1px solid var(--border);
}

.placeholder {
  height: 10px;
  margin-block: 5px;
  border-radius: var(--mantine-radius-sm);
  background: var(--surface-muted);
}

.table th {
  position: sticky;
  top: var(--top-bar-height);
  z-index: 1;
  background: var(--surface);
  box-shadow: inset 0 -1px var(--border);
  color: var(--text-muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  text-align: start;
}

/* Short enough for its sideways scrollbar to be in view. */
.scroller {
  position: relative;
  max-height: max(24rem, 100dvh - 19rem);
  overflow: auto;
  scroll-padding-top: 2.5rem;
  /* Some systems hide scrollbars, so a shadow says that more columns follow. At the end, it is covered. */
  background:
    linear-gradient(var(--surface) 0 0) right / 1rem 100% no-repeat local,
    linear-gradient(to left, var(--border), transparent) right / 1rem 100% no-repeat;
}

.scroller .table th {
  top: 0;
}

.table th a {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  color: inherit;
  text-decoration: none;
}

.table th[aria-sort],
.table th a:hover {
  color: var(--text);
}

.table :is(th, td) {
  padding: var(--mantine-spacing-sm);
  line-height: 1.25rem;
  vertical-align: top;
}

.table .groupHeading th {
  position: static;
  padding-inline: var(--mantine-spacing-sm);
  background: var(--background);
  box-shadow: none;
  font-size: inherit;
  font-weight: 400;
}

.table .groupHeading a {
  color: var(--text);
  font-weight: 600;
}

.table .groupHeading a:hover {
  text-decoration: underline;
}

.table [data-figure='true'] {
  text-align: end;
}

.table tfoot td {
  border-top: 1px solid var(--border-strong);
  font-weight: 600;
}

@media (hover: hover) {
  .table tbody tr:hover {
    background: var(--background);
  }
}

@media (width < 48em) {
  .table :is(th, td):first-child {
    padding-inline-start: 0;
  }

  .table :is(th, td):last-child {
    padding-inline: 0;
  }
}

@media print {
  .table th {
    position: static;
    border-bottom: 1px solid var(--border-strong);
    box-shadow: none;
  }

  .table tr {
    break-inside: avoid;
  }

  /* A footer is repeated on every sheet, where it would pass for that sheet's sum. */
  .table tfoot {
    display: table-row-group;
  }
}

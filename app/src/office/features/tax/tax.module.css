/* A figure never wraps, however large, so the columns take their widths from what they hold. */
.page table {
  table-layout: auto;
}

.page td {
  overflow-wrap: anywhere;
}

.page :is(time, td[data-figure='true']) {
  white-space: nowrap;
}

/* Its words go under its amount, where they would widen the table. */
.amountNote {
  white-space: normal;
  overflow-wrap: normal;
}

.partHeader {
  margin-bottom: var(--mantine-spacing-md);
  break-after: avoid;
}

.stacked {
  display: grid;
  grid-template-columns: max-content minmax(0, max-content);
  column-gap: var(--mantine-spacing-md);
  margin: var(--mantine-spacing-xs) 0 0;
  font-size: var(--mantine-font-size-xs);
}

.stacked dt {
  color: var(--text-muted);
  font-weight: 400;
}

.stacked dd {
  margin: 0;
  text-align: end;
}

.subtotals tr:has([data-level='state']) {
  background: var(--mantine-color-default-hover);
  font-weight: 600;
}

.subtotals tr:has([data-level='county']) {
  font-weight: 500;
}

.statement {
  max-width: 36rem;
  margin: 0;
  font-size: var(--mantine-font-size-sm);
}

.statement > div {
  display: flex;
  justify-content: space-between;
  gap: var(--mantine-spacing-md);
  padding-block: var(--mantine-spacing-xs);
}

.statement > [data-total='true'] {
  border-top: 1px solid var(--border);
  font-weight: 600;
}

.statement dd {
  margin: 0;
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}

.purchaseYear {
  display: grid;
  grid-template-columns: 4rem 11rem 8rem;
  justify-content: end;
  text-align: start;
}

.purchaseYear > :last-child {
  text-align: end;
}

@media screen and (width < 75em) {
  .purchaseYear {
    grid-template-columns: 4rem 8rem;
    justify-content: start;
    font-size: var(--mantine-font-size-xs);
  }

  .purchaseYear > :nth-child(2) {
    display: none;
  }
}

@media print {
  .page {
    --mantine-font-size-sm: 0.6875rem;
    --mantine-font-size-xs: 0.625rem;
  }

  .page table :is(th, td) {
    padding-block: 2px;
    line-height: 0.875rem;
  }

  .page a {
    color: inherit;
    text-decoration: none;
  }
}

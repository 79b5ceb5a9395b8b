.toDos {
  columns: 19rem;
  column-gap: 2rem;
  margin: -4px 0 -8px;
  padding: 0;
  list-style: none;
}

.toDos a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--mantine-spacing-md);
  min-height: 2.125rem;
  border-top: 1px solid var(--border);
  break-inside: avoid;
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  text-decoration: none;
}

.nextStep {
  display: flex;
  flex: none;
  align-items: center;
  color: var(--accent);
}

.toDos a:hover .nextStep {
  text-decoration: underline;
}

.accounts {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 7fr);
  gap: var(--mantine-spacing-lg);
}

@media (width < 75em) {
  .accounts {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 48em) {
  .toDos a {
    min-height: 2.75rem;
  }
}

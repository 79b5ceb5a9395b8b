.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-xl);
  padding-bottom: var(--mantine-spacing-xl);
}

.first,
.side {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-lg);
}

/* Down the side, a line between the panels is enough. */
.columns .side section {
  padding: 0 0 var(--mantine-spacing-lg);
  border-width: 0 0 1px;
  border-radius: 0;
}

.columns .side dl {
  grid-template-columns: minmax(4rem, max-content) minmax(0, 1fr);
}

@media (width >= 78em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) clamp(17rem, 27%, 24rem);
    grid-template-rows: auto 1fr;
  }

  .side {
    grid-area: 1 / 2 / span 2;
    padding-block-start: var(--mantine-spacing-xs);
    padding-inline-start: var(--mantine-spacing-xl);
    border-inline-start: 1px solid var(--border);
  }
}

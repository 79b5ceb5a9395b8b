.tiles {
  display: grid;
  grid-template-columns: repeat(6, minmax(max-content, 1fr));
  gap: var(--mantine-spacing-sm);
}

.tile {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-sm);
  color: var(--text-muted);
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  text-decoration: none;
}

.tile:hover {
  border-color: var(--border-strong);
}

.tile[aria-current='true'] {
  border-color: var(--accent);
  box-shadow: inset 0 0 0 1px var(--accent);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: var(--mantine-spacing-sm);
  text-align: end;
}

.count {
  color: var(--text);
  font-size: var(--mantine-font-size-lg);
  font-weight: 600;
}

.tile[aria-current='true'] .count {
  color: var(--accent);
}

/* Sets the fixes apart from the figures before them. */
.rows tr > :is(th, td):last-child:not(:only-child) {
  padding-inline-start: var(--mantine-spacing-xl);
}

.fixes {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

/* A fix that names a place takes a line of its own, and wraps as a long name needs. */
.suggestion {
  width: 100%;
  height: auto;
  min-height: var(--button-height);
  padding: 5px 10px;
}

.suggestionLabel {
  flex: 1;
  line-height: 1.125rem;
  overflow-wrap: anywhere;
  text-align: start;
  white-space: normal;
}

@media (width < 85em) {
  .tiles {
    grid-template-columns: repeat(3, 1fr);
  }
}

@media (width < 48em) {
  .tiles {
    grid-template-columns: repeat(2, 1fr);
  }
}

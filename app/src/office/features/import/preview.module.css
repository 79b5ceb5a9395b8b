.topics {
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-md);
}

.topic {
  display: grid;
  grid-template-columns: 12rem minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
}

.topic + .topic {
  border-top: 1px solid var(--border);
}

/* A control that takes the focus must not stay behind the commit bar. */
:global(html):has(.commitBar) {
  scroll-padding-bottom: 5rem;
}

.topic [role='switch']:not(:checked) + * {
  background: var(--border-strong);
}

.summary {
  flex: 1 1 14rem;
  min-width: 0;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(12rem, 1fr));
  align-items: end;
  gap: var(--mantine-spacing-lg);
  margin-top: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-sm);
  background: var(--background);
}

.examples {
  margin-block: -2px var(--mantine-spacing-xs);
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.places {
  margin: var(--mantine-spacing-md) 0 0;
  padding: 0;
  list-style: none;
}

.places > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  padding-block: var(--mantine-spacing-xs);
  border-top: 1px solid var(--border);
}

.match {
  flex: 0 1 20rem;
  min-width: 0;
}

/* The label stands beside its field, which keeps each place to one line. */
.match > :first-child {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  align-items: baseline;
  gap: var(--mantine-spacing-sm);
}

.match label {
  color: var(--text-muted);
  font-weight: 400;
}

.commitBar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  display: grid;
  gap: var(--mantine-spacing-sm);
  margin-inline: calc(-1 * var(--gutter));
  padding: var(--mantine-spacing-md) var(--gutter);
  border-block: 1px solid var(--border);
  background: var(--background);
}

:root:has(.commitBar) {
  --bottom-bars-height: 10rem;
}

@media (width < 62em) {
  .topic {
    grid-template-columns: minmax(0, 1fr);
  }
}

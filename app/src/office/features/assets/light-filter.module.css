.choices {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: var(--mantine-spacing-sm);
}

.choice {
  display: grid;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-sm);
  color: var(--text);
  text-decoration: none;
}

.choice:hover {
  border-color: var(--border-strong);
}

.choice[aria-current='true'] {
  border-color: var(--accent);
  box-shadow: inset 0 0 0 1px var(--accent);
  color: var(--accent);
}

.name {
  display: flex;
  align-items: center;
  gap: 5px;
  color: var(--text-muted);
  font-size: var(--mantine-font-size-sm);
}

.count {
  font-size: var(--mantine-font-size-lg);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

@media (width < 48em) {
  .choice {
    padding-inline: var(--mantine-spacing-sm);
  }
}

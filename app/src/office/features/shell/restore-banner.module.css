.banner {
  margin-bottom: var(--mantine-spacing-lg);
  padding: var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-sm);
  background: var(--accent-soft);
}

.steps {
  margin: 0;
  padding-inline-start: var(--mantine-spacing-lg);
  font-size: var(--mantine-font-size-sm);
}

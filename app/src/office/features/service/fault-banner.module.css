.banner {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  margin-bottom: var(--mantine-spacing-lg);
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-md);
  background: var(--red-soft);
  overflow-wrap: anywhere;
}

.banner > svg {
  margin-top: 2px;
  color: var(--red);
}

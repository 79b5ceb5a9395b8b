.steps {
  margin: 0;
  padding: 0;
  list-style: none;
}

.steps li {
  position: relative;
  padding-inline-start: var(--mantine-spacing-xxl);
}

.steps li + li {
  margin-top: var(--mantine-spacing-md);
}

.steps li::before {
  content: counter(list-item);
  position: absolute;
  inset-inline-start: 0;
  width: 1.375rem;
  border-radius: 50%;
  background: var(--accent-soft);
  color: var(--accent);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1.375rem;
  text-align: center;
}

.steps strong {
  font-weight: 600;
}

.address {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--mantine-spacing-sm);
  margin-top: var(--mantine-spacing-sm);
  padding: 6px 6px 6px var(--mantine-spacing-md);
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-sm);
  background: var(--background);
}

.code {
  display: block;
  width: 11.5rem;
  aspect-ratio: 1;
  margin-block: var(--mantine-spacing-sm);
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-sm);
}

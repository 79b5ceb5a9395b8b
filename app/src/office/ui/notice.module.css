.notice {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-sm);
  background: var(--yellow-soft);
  font-size: var(--mantine-font-size-sm);
  line-height: 1.5rem;
}

.notice > svg {
  margin-top: 4px;
  color: var(--yellow);
}

.notice a {
  color: inherit;
  text-underline-offset: 3px;
}

.notice[data-quiet='true'] {
  background: var(--background);
}

.notice[data-quiet='true'] > svg {
  color: var(--text-muted);
}

.notices {
  border-radius: var(--mantine-radius-sm);
  background: var(--yellow-soft);
}

.notices:empty {
  display: none;
}

.notices .notice + .notice {
  padding-top: 0;
}

@media print {
  .notice {
    padding-block: 0;
    border: 1px solid var(--border-strong);
  }
}

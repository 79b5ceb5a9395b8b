.tag {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 2px 7px 2px 6px;
  border-radius: var(--mantine-radius-sm);
  background: var(--surface-muted);
  color: var(--text-muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  line-height: 1rem;
  vertical-align: top;
  white-space: nowrap;
}

.tag[data-status='green'] {
  background: var(--green-soft);
  color: var(--green);
}

.tag[data-status='yellow'] {
  background: var(--yellow-soft);
  color: var(--yellow);
}

.tag[data-status='red'] {
  background: var(--red-soft);
  color: var(--red);
}

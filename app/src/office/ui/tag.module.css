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

.tag[data-wraps='true'] {
  align-items: flex-start;
  overflow-wrap: anywhere;
  text-align: start;
  white-space: normal;
}

/* One line high, so that it stays beside the first. */
.tag[data-wraps='true'] svg {
  flex: none;
  height: 1rem;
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

.tag[data-solid='true'] {
  background: var(--red);
  color: var(--surface);
  font-weight: 600;
}

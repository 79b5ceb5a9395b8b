/* Each light has an outline of its own as well: round, rounded and square. */
.pin {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 26px;
  height: 26px;
  padding: 0 4px;
  border: 1.5px solid;
  border-radius: 13px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%);
  color: var(--text-muted);
  cursor: pointer;
}

/* It takes no clicks, so that a long name never covers another mark. */
.name {
  position: absolute;
  top: calc(100% + 3px);
  display: grid;
  width: max-content;
  max-width: 100px;
  padding-inline: 4px;
  border-radius: 3px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.6875rem;
  font-weight: 500;
  line-height: 1.3;
  pointer-events: none;
}

.name span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.name small {
  color: var(--text-muted);
  font-size: inherit;
  font-weight: 400;
}

.pin:not([data-status])::before {
  content: '';
  width: 8px;
  border-top: 2px solid;
}

.pin[data-status='green'] {
  background: var(--green-soft);
  color: var(--green);
}

.pin[data-status='yellow'] {
  border-radius: 8px;
  background: var(--yellow-soft);
  color: var(--yellow);
}

.pin[data-status='red'] {
  border-color: var(--red);
  border-radius: 3px;
  background: var(--red);
  color: var(--surface);
}

.pin svg {
  stroke: currentcolor;
}

.pin:focus-visible,
.sighting:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.sighting {
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}

.sighting::before {
  content: '';
  width: 12px;
  height: 12px;
  border: 2.5px solid var(--red);
  border-radius: 50%;
  background: var(--surface);
}

.draft {
  display: grid;
  place-items: center;
  width: 34px;
  height: 34px;
  border: 2px solid var(--surface);
  border-radius: 50%;
  background: var(--accent);
  box-shadow: 0 2px 6px rgb(0 0 0 / 35%);
  color: var(--on-accent);
  cursor: move;
}

.line {
  stroke: var(--red);
  stroke-opacity: 0.6;
  stroke-width: 1.5;
}

.chosenLine {
  stroke: var(--accent);
  stroke-width: 3;
}

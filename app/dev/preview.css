body {
  background: var(--page);
  color: var(--text);
  color-scheme: light dark;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

/* A sheet is drawn in an element of its own under the body. The transform keeps it in the frame. */
.phone,
body > div:not(#root):has([aria-modal]) {
  position: fixed;
  top: 24px;
  left: 32px;
  width: var(--phone-width);
  height: min(var(--phone-height), 100vh - 48px);
  overflow: hidden;
  border-radius: 24px;
  transform: translateZ(0);
}

.phone {
  display: flex;
  box-shadow:
    0 0 0 7px #000,
    0 0 0 8px var(--border-strong);
}

.status-bar {
  position: absolute;
  inset: 0 24px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 12px;
  font-weight: 600;
}

.home-bar {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--border-strong);
}

.panel {
  position: fixed;
  inset: 0 0 0 calc(var(--phone-width) + 64px);
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  gap: 12px;
  padding: 16px 16px 16px 0;
  overflow: auto;

  > div {
    display: flex;
    flex: 1 1 340px;
    flex-direction: column;
    gap: 12px;
    min-width: 0;
    max-width: 520px;
  }

  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 12px 16px 16px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--surface);
  }

  h1,
  h2,
  p,
  ol,
  ul {
    margin: 0;
    padding: 0;
    font-size: inherit;
  }

  ol {
    padding-left: 20px;
  }

  p,
  small {
    color: var(--muted);
  }

  label {
    display: grid;
    flex: 1;
    gap: 2px;
  }

  label:has([type='checkbox']) {
    display: flex;
    align-items: center;
    gap: 6px;
  }

  input:not([type='checkbox']),
  select,
  button {
    box-sizing: border-box;
    min-width: 0;
    height: 32px;
    padding: 0 8px;
    border: 1px solid var(--border-strong);
    border-radius: 6px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }

  button {
    flex: none;
    border: 0;
    background: var(--accent-soft);
    color: var(--accent);
    font-weight: 600;
    cursor: pointer;
  }

  button:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }

  .row {
    display: flex;
    align-items: end;
    gap: 8px;
  }

  .sticker {
    display: flex;
    align-items: center;
    gap: 6px;
    padding: 6px 0;
    border-top: 1px solid var(--border);
  }

  .sticker span {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.drawn-camera {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* On a touch screen, the browser would otherwise take a stroke for scrolling. */
[aria-label='Signature pad'] {
  touch-action: none;
  user-select: none;
  cursor: crosshair;
}

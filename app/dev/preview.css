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

/* Brushed steel. The padding centers the sticker in the app's frame, above its buttons. */
.drawn-scanner {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding-bottom: 64px;
  background:
    repeating-linear-gradient(0deg, #ffffff08 0 1px, transparent 1px 3px),
    linear-gradient(105deg, #23272e, #4d555f 45%, #2a2f37);
  color: #fff;

  &[data-lit='true'] {
    filter: brightness(1.5);
  }

  p {
    display: grid;
    margin: 0;
    font-size: 13px;
    text-align: center;
  }
}

.drawn-sticker {
  max-width: 60%;
  padding: 8px 14px 2px;
  border-radius: 6px;
  background: #f6f4ee;
  color: #14181f;
  font: 600 13px/1.6 monospace;
  text-align: center;
  overflow-wrap: anywhere;
  rotate: -2deg;

  &::before {
    content: '';
    display: block;
    min-width: 130px;
    height: 32px;
    background:
      repeating-linear-gradient(90deg, #14181f 0 2px, transparent 2px 7px),
      repeating-linear-gradient(90deg, #14181f 0 3px, transparent 3px 11px);
  }
}

.drawn-date-picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding: 12px;
  border: 1px dashed var(--border-strong);
  border-radius: 10px;
  color: var(--muted);

  label {
    display: grid;
    grid-column: span 2;
    gap: 4px;
  }

  input,
  button {
    height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 10px;
    background: var(--surface);
    color: var(--text);
    font: inherit;
  }

  button {
    background: var(--accent-soft);
    color: var(--accent);
    font-weight: 600;
    cursor: pointer;
  }
}

/* A browser's switch has a teal thumb, which no phone's has. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* On a touch screen, the browser would otherwise take a stroke for scrolling. */
[aria-label='Signature pad'] {
  touch-action: none;
  user-select: none;
  cursor: crosshair;
}

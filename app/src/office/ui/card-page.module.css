.page {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--mantine-spacing-xl);
  min-height: 100dvh;
  padding: min(16vh, 12vw) var(--mantine-spacing-lg) var(--mantine-spacing-xxl);
  background: var(--background);
}

.card {
  width: 100%;
  max-width: 26rem;
  padding: clamp(var(--mantine-spacing-lg), 6vw, var(--mantine-spacing-xxl));
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--surface);
  box-shadow: 0 8px 24px -12px rgb(0 0 0 / 12%);
}

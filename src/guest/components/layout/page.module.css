.page {
  /* The padding that aligns a full-width bar's content with the centered column. */
  --column-inset: max(var(--space-lg), (100% - var(--column-width)) / 2 + var(--space-lg));
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  outline: none;

  &[data-wide='true'] > :is(.header, .main) { max-width: 1024px; }
}

.header, .main { display: flex; width: 100%; max-width: var(--column-width); margin: 0 auto; }
.header { align-items: center; gap: var(--space-xs); padding: var(--space-sm) var(--space-lg); }
.main { flex: 1; flex-direction: column; }
.dock { position: sticky; bottom: 0; z-index: 2; order: 1; padding-bottom: var(--safe-bottom); background: var(--color-background-chrome); }

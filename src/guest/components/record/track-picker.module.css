.heading { padding: var(--space-lg) var(--space-lg) var(--space-xs); }

.row {
  position: relative;
  display: flex;
  padding-right: var(--space-xs);
  border-bottom: 1px solid var(--color-divider);

  &:has(label:active) { background: var(--color-pressed); }
  &:has(input:focus-visible) { outline: 2px solid; outline-offset: -4px; }

  &[data-selected='true'] {
    --color-text: var(--color-on-selection);
    --color-text-muted: var(--color-on-selection);
    background: var(--color-selection);
    color: var(--color-on-selection);
  }

  /* The progress of the preview. */
  &::after {
    content: '';
    position: absolute;
    inset: auto 0 -1px;
    height: 3px;
    background: var(--color-accent);
    transform: scaleX(var(--progress));
    transform-origin: left;
    transition: transform var(--duration-position) linear;
  }
}

.choice {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-md);
  min-height: 48px;
  padding: var(--space-sm) var(--space-md) var(--space-sm) var(--space-lg);

  input { position: absolute; inset: 0; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
  &:not(:last-child) { padding-right: var(--space-xs); }
}

.title { flex: 1; }
.position, .duration { flex: none; min-width: 2ch; color: var(--color-text-muted); font-size: var(--font-size-secondary); }

.row { display: flex; align-items: center; gap: var(--space-md); padding: var(--space-sm) 0; font-size: var(--font-size-secondary); }
.row + .row { border-top: 1px solid var(--color-divider); }
.rowLabel { flex: none; color: var(--color-text-muted); }
.ownMark { flex: none; padding: 2px var(--space-sm); background: var(--color-selection); color: var(--color-on-selection); font-size: var(--font-size-label); }

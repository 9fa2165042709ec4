.chips { display: flex; gap: var(--space-sm); padding: 0 var(--space-lg) var(--space-sm); overflow-x: auto; scrollbar-width: none; }

.chip {
  flex: none;
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  font-size: var(--font-size-secondary);
  outline-offset: -2px;

  > span { display: block; padding: 6px var(--space-md); border: 1px solid var(--color-outline); }
  &:active > span { background: var(--color-pressed); }
  &[aria-pressed='true'] > span { border-color: var(--color-selection); background: var(--color-selection); color: var(--color-on-selection); }
}

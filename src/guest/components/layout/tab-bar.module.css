.tabBar { display: flex; padding: 0 calc(var(--column-inset) - var(--space-lg)); border-top: 1px solid var(--color-outline); }

.tab {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-sm) 0;
  color: var(--color-text-muted);
  font-size: var(--font-size-label);
  text-align: center;
  outline-offset: -2px;

  &:active { background: var(--color-pressed); }
  &[aria-current] { color: var(--color-text); font-weight: 600; }
}

.unread {
  position: absolute;
  top: var(--space-xs);
  left: calc(50% + var(--space-xs));
  min-width: 1.5em;
  border-radius: 1em;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-weight: 600;
  line-height: 1.5;
}

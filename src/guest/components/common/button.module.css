.button, .iconButton {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  outline-color: var(--color-text);
  transition: background-color var(--duration-color), color var(--duration-color), opacity var(--duration-color);
}

.iconButton:active { background: var(--color-pressed); }

.button {
  padding: var(--space-xs) var(--space-lg);
  border: 1px solid transparent;
  font-size: var(--font-size-secondary);
  font-weight: 600;
  letter-spacing: 0.04em;
  text-align: center;
  text-transform: uppercase;

  &:active { opacity: 0.7; }
  &[data-variant='outline'] { border-color: var(--color-outline); }
  &[data-variant='solid'] { background: var(--color-text); color: var(--color-background); }
  &[data-variant='accent'] { min-height: 52px; background: var(--color-accent); color: var(--color-on-accent); }
}

.label { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }

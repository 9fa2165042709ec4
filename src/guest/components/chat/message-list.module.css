.log { display: flex; flex-direction: column; gap: var(--space-lg); margin-top: auto; padding: var(--space-lg); }
.message { display: flex; flex-direction: column; align-items: start; gap: var(--space-xs); }
.bubble { max-width: 85%; padding: var(--space-sm) var(--space-md); overflow: hidden; border: 1px solid var(--color-outline); background: var(--color-background-raised); }

.message[data-from='guest'] {
  align-items: end;

  .bubble { border-color: var(--color-selection); background: var(--color-selection); color: var(--color-on-selection); }
}

.unreadMark {
  display: flex;
  align-items: center;
  align-self: stretch;
  gap: var(--space-sm);
  margin-bottom: var(--space-sm);
  color: var(--color-accent-text);
  font-size: var(--font-size-label);
  text-transform: uppercase;

  &::before, &::after { content: ''; flex: 1; border-top: 1px solid; }
}

.badges { display: flex; padding: var(--space-xs) 0; }

.badge {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  font-size: var(--font-size-secondary);
  text-align: center;

  &[data-earned='false'] { color: var(--color-text-muted); }
}

.goal { color: var(--color-text-muted); font-size: var(--font-size-secondary); }
.goal > strong { color: var(--color-text); }
.badges + .goal { padding-top: var(--space-md); border-top: 1px solid var(--color-divider); }

.name { flex: 1; text-transform: uppercase; }

.windowState {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  max-width: 45%;
  padding-left: var(--space-xs);
  color: var(--color-text-muted);
  font-size: var(--font-size-secondary);

  &::before { content: ''; flex: none; width: 7px; height: 7px; border: 1px solid; border-radius: 50%; }
  &[data-state='open'] { color: var(--color-success); }
  &[data-state='open']::before { background: currentcolor; }
}

.languageSwitch {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-size);
  height: var(--touch-size);
  margin: 0 calc(var(--space-md) * -1) 0 auto;

  select { position: absolute; width: 100%; height: 100%; background: var(--color-background); opacity: 0; cursor: pointer; }
  &:active { background: var(--color-pressed); }
  &:has(:focus-visible) { outline: 2px solid; outline-offset: -2px; }
}

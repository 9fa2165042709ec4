.cuesLeft { color: var(--color-text-muted); font-size: var(--font-size-secondary); text-align: center; }

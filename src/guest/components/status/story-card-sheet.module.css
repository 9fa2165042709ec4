.card { align-self: center; height: min(60dvh, 512px); aspect-ratio: 9 / 16; background: var(--color-divider); }
.hint { color: var(--color-text-muted); font-size: var(--font-size-secondary); text-align: center; }

.medal {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  aspect-ratio: 1;
  border-radius: 50%;

  &[data-state='locked'] { border: 1px dashed; color: var(--color-text-muted); }
  &[data-state='earned'] { background: var(--color-accent); color: var(--color-on-accent); }
  &[data-state='new'] { width: 64px; background: var(--color-on-accent); color: var(--color-accent); animation: stamp 0.7s cubic-bezier(0.3, 1.6, 0.5, 1); }

  /* Rays around a new badge. */
  &[data-state='new']::before {
    content: '';
    position: absolute;
    inset: -14px;
    border-radius: 50%;
    background: repeating-conic-gradient(var(--color-on-accent) 0 3deg, transparent 3.5deg 22.5deg);
    mask: radial-gradient(closest-side, transparent 80%, var(--color-backdrop) 82%);
    animation: shine 12s linear infinite;
  }
}

@keyframes stamp {
  from { transform: scale(0) rotate(-120deg); }
}

@keyframes shine {
  to { transform: rotate(1turn); }
}

.skeleton {
  display: grid;
  gap: var(--space-lg);
  animation: pulse 0.9s ease-in-out infinite alternate;

  > * { background: var(--color-divider); }

  &[data-shape='tile'] { grid-template-columns: repeat(auto-fill, minmax(min(160px, 40%), 1fr)); row-gap: 3.75rem; }
  &[data-shape='tile'] > * { aspect-ratio: 1; }
  &[data-shape='row'] { gap: var(--space-xxl); padding: var(--space-xl) var(--space-lg); }
  &[data-shape='row'] > * { height: 18px; }
  &[data-shape='row'] > :nth-child(even) { width: 70%; }
  &[data-shape='slip'] > * { height: 260px; }
  &[data-shape='message'] { margin-top: auto; padding: var(--space-lg); }
  &[data-shape='message'] > * { width: 60%; height: var(--touch-size); }
  &[data-shape='message'] > :nth-child(odd) { justify-self: end; }
}

@keyframes pulse {
  to { opacity: 0.45; }
}

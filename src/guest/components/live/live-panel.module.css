/* The dark, glowing surface for whatever is live. It remaps the color roles, so ordinary components work inside it. */

.panel {
  --color-text: var(--color-live-text);
  --color-text-muted: var(--color-live-text-muted);
  --color-outline: var(--color-live-outline);
  --color-divider: var(--color-live-outline);
  --color-pressed: var(--color-live-outline);
  position: relative;
  isolation: isolate;
  background: linear-gradient(170deg, var(--color-live-background-start), var(--color-live-background-end)) var(--color-live-background-start);
  color: var(--color-live-text);
  text-shadow: 0 0 0.5em var(--color-live-outline);

  &::before {
    content: '';
    position: absolute;
    inset: 0;
    z-index: -1;
    background: repeating-linear-gradient(var(--color-backdrop) 0 1px, transparent 1px 3px);
    opacity: 0.3;
  }
}

.label {
  display: flex;
  align-items: center;
  gap: 0.7em;
  color: var(--color-text-muted);
  font: var(--font-size-label) / 1.4 var(--font-display);
  letter-spacing: 0.1em;
  text-transform: uppercase;

  &::before { content: ''; width: 0.65em; height: 0.65em; border-radius: 50%; background: currentcolor; }
}

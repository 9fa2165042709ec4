.stack {
  position: fixed;
  /* Below the header, which holds the record page's Back button. */
  inset: calc(var(--touch-size) + var(--space-lg) + env(safe-area-inset-top, 0px)) var(--space-sm) auto;
  z-index: 3;
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  max-width: var(--column-width);
  margin: auto;
}

.card {
  position: relative;
  border: 1px solid var(--color-background);
  background: var(--color-selection);
  color: var(--color-on-selection);
  animation: drop var(--duration-position) ease-out;

  > button { position: absolute; top: 0; right: 0; outline-color: currentcolor; }
  > * { outline-offset: -4px; }
}

.body { display: flex; align-items: center; gap: var(--space-md); padding: var(--space-md) var(--touch-size) var(--space-md) var(--space-md); }
.art { display: flex; flex: none; gap: var(--space-xxl); }
.title { font-weight: 600; }
.text { display: -webkit-box; overflow: hidden; font-size: var(--font-size-secondary); -webkit-box-orient: vertical; -webkit-line-clamp: 4; }

.card:is([data-kind='playing'], [data-kind='badges']) {
  background: var(--color-accent);
  color: var(--color-on-accent);

  .title { font: var(--font-size-title) / 1.25 var(--font-display); }
  .body { flex-direction: column; padding: var(--space-lg); text-align: center; text-wrap: balance; }
  .text { margin-top: var(--space-xs); }
}

.card[data-kind='badges'] .art { margin: var(--space-md) 0; }

@keyframes drop {
  from { transform: translateY(-120%); }
}

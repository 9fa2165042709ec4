/* use-grid-layout.js computes the same columns and row height for the virtualizer. */
.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(160px, 40%), 1fr)); column-gap: var(--space-lg); overflow-anchor: none; }
.grid > li { box-sizing: content-box; aspect-ratio: 1; padding-bottom: 3.75rem; contain: layout size style; }

.tile {
  position: relative;
  display: block;
  font-size: var(--font-size-secondary);

  > strong { margin-top: var(--space-sm); }
  &:active { opacity: 0.7; }
}

.overlay { position: absolute; top: 0; display: flex; flex-direction: column; align-items: start; width: 100%; aspect-ratio: 1; }

.mark, .matchedTrack {
  max-width: 100%;
  padding: var(--space-xs) var(--space-sm);
  overflow: hidden;
  background: var(--color-slip);
  color: var(--color-on-slip);
  font-size: var(--font-size-label);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.mark[data-status='playing'] { background: var(--color-accent); color: var(--color-on-accent); }
.mark[data-status='played'], .matchedTrack { background: var(--color-on-slip); color: var(--color-slip); }
.matchedTrack { margin-top: auto; }

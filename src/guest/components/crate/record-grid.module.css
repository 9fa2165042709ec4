/* use-grid-layout.js computes the same columns and row height for the virtualizer. */
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(160px, 40%), 1fr));
  column-gap: var(--space-lg);
  overflow-anchor: none;

  > li { padding-bottom: var(--space-sm); }
}

/* Containment keeps the layout of a tile's new text from reaching the grid. */
.tile {
  --caption-height: calc(3.75rem - var(--space-sm));
  display: block;
  box-sizing: content-box;
  aspect-ratio: 1;
  padding-bottom: var(--caption-height);
  contain: strict;
  font-size: var(--font-size-secondary);
  text-rendering: optimizeSpeed;
  text-spacing-trim: space-all;

  > strong { margin-top: var(--space-sm); }
  &:active { opacity: 0.7; }
}

.mark, .matchedTrack {
  position: absolute;
  left: 0;
  max-width: 100%;
  padding: var(--space-xs) var(--space-sm);
  background: var(--color-slip);
  color: var(--color-on-slip);
  font-size: var(--font-size-label);
}

.mark { top: 0; }
.mark[data-status='playing'] { background: var(--color-accent); color: var(--color-on-accent); }
.mark[data-status='played'], .matchedTrack { background: var(--color-on-slip); color: var(--color-slip); }
.matchedTrack { bottom: var(--caption-height); }

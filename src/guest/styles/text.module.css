/* The type scale. */

.title { font: var(--font-size-title) / 1.25 var(--font-display); }
.muted { color: var(--color-text-muted); }
.secondary { color: var(--color-text-muted); font-size: var(--font-size-secondary); }
.label { color: var(--color-text-muted); font-size: var(--font-size-label); letter-spacing: 0.06em; text-transform: uppercase; }
.oneLine { display: block; min-width: 0; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }

/* Unlike `hidden`, this makes no scroll container, which is costly to lay out and paint. */
@supports (overflow: clip) {
  .oneLine { overflow: clip; }
}

.slip {
  --tooth-size: 14px;
  --slip-paper: var(--color-divider);
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-lg) var(--space-lg) var(--space-xl);
  background: var(--slip-paper);
  color: var(--color-text);
  /* The torn edge. */
  mask: conic-gradient(from -45deg at bottom, transparent, var(--color-backdrop) 1deg 89deg, transparent 90deg) 50% / var(--tooth-size) 100% repeat-x;
  animation: print 0.5s steps(10);

  &[data-status='waiting'] {
    --slip-paper: var(--color-slip);
    --color-background: var(--color-slip);
    --color-text: var(--color-on-slip);
    --color-text-muted: var(--color-on-slip-muted);
    --color-outline: var(--color-slip-outline);
  }

  &[data-status='playing'] {
    --slip-paper: var(--color-accent);
    --color-background: var(--color-accent);
    --color-text: var(--color-on-accent);
    --color-text-muted: var(--color-on-accent);
    --color-outline: var(--color-on-accent);
  }
}

.heading { display: flex; justify-content: space-between; gap: var(--space-md); white-space: nowrap; }
.waiting { display: flex; align-items: end; gap: var(--space-md); }
.waiting > p { display: flex; flex-direction: column; }
.position { flex: none; font: min(var(--font-size-poster), 28vw) / 0.84 var(--font-display); }
.outcome { font: var(--font-size-numeral) / 1.25 var(--font-display); text-transform: uppercase; }
.perforation { border: 0; border-top: 1px dashed var(--color-outline); }
.reply { font-size: var(--font-size-secondary); }
.actions { display: grid; grid-auto-columns: 1fr; grid-auto-flow: column; gap: var(--space-sm); }

/* A slip feeds out line by line, as from a receipt printer. */
@keyframes print {
  from { clip-path: inset(0 0 100%); }
  to { clip-path: inset(0); }
}

.back { display: flex; align-items: center; gap: var(--space-sm); min-height: var(--touch-size); padding-right: var(--space-lg); }
.back:active, .sourceLink:active { opacity: 0.7; }
.summary { --record-cover-size: 190px; padding: 0 var(--space-lg) var(--space-lg); }
.summary > h1 { margin-top: var(--space-md); }
.tracks { padding-bottom: var(--space-lg); }

.sourceLink {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--touch-size);
  margin-left: var(--space-lg);
  color: var(--color-text-muted);
  font-size: var(--font-size-secondary);
  text-decoration: underline;
}

@media (max-height: 680px) {
  .summary { --record-cover-size: 128px; }
}

@media (min-width: 768px) {
  .columns { display: flex; align-items: start; gap: var(--space-xl); padding-right: var(--space-lg); }
  .summary { --record-cover-size: min(280px, 40vh); position: sticky; top: var(--space-lg); flex: none; width: 392px; }
  .tracks { flex: 1; min-width: 0; }
}

.strip, .record, .heartRow { display: flex; align-items: center; }
.strip { gap: var(--space-md); padding: var(--space-xs) var(--column-inset); min-height: 56px; }
.panel { padding: var(--space-lg); }
.record { gap: var(--space-md); margin-top: var(--space-md); }
.lines { flex: 1; min-width: 0; font-size: var(--font-size-secondary); }
.title { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
.heartRow { gap: var(--space-xs); margin-bottom: calc(var(--space-sm) * -1); }

@media (min-width: 600px) {
  .panel { margin: 0 var(--space-lg); }
}

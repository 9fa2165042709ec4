.banner:not(:empty) { padding: 0 var(--space-lg) var(--space-md); }

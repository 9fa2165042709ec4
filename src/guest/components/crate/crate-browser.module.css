.results { display: flex; flex: 1; flex-direction: column; padding: 0 var(--space-lg); }

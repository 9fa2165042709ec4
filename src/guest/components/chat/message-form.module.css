.row { display: grid; grid-template-columns: 1fr auto; align-items: start; gap: var(--space-sm); }
.row > button { min-height: 52px; }

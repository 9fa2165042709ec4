.section { display: flex; flex-direction: column; gap: var(--space-sm); padding: 0 var(--space-md) var(--space-md); border: 1px solid var(--color-outline); }
.title { align-self: start; margin: -0.75em 0 0 calc(var(--space-xs) * -1); padding: 0 var(--space-xs); background: var(--color-background); }

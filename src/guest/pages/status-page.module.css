.actions { display: flex; gap: var(--space-xs); min-height: var(--touch-size); }
.sections { display: flex; flex: 1; flex-direction: column; gap: var(--space-xl); padding: var(--space-lg) var(--space-lg) var(--space-xl); }
.nickname { display: flex; align-items: center; justify-content: space-between; gap: var(--space-md); }

.emptyState {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-md);
  max-width: 400px;
  margin: auto;
  padding: var(--space-xl) var(--space-lg);
  text-align: center;

  > p { margin-bottom: var(--space-xs); }
}

.icon { padding: var(--space-lg); border: 1px dashed var(--color-text-muted); border-radius: 50%; color: var(--color-text-muted); }

.banner {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  background: var(--color-warning-background);
  color: var(--color-warning);
  font-size: var(--font-size-secondary);

  &[data-tone='error'] { background: var(--color-error-background); color: var(--color-error); }
}

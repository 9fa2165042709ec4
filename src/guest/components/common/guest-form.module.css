.form {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-md) var(--column-inset);
  border-top: 1px solid var(--color-outline);
}

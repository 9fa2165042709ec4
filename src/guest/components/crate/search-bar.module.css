.searchBar { position: sticky; top: 0; z-index: 2; margin-top: calc(var(--space-sm) * -1); padding: var(--space-sm) var(--space-lg); background: var(--color-background); }

.box {
  display: flex;
  align-items: center;
  padding-left: var(--space-md);
  border: 1px solid var(--color-outline);
  background: var(--color-background-raised);
  color: var(--color-text-muted);

  &:has(input:focus) { border-color: var(--color-text); }
  input { flex: 1; width: 0; padding: var(--space-md) 0 var(--space-md) var(--space-sm); outline: none; color: var(--color-text); text-overflow: ellipsis; appearance: none; }
  input::-webkit-search-cancel-button { display: none; }
}

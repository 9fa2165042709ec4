.searchBar { position: sticky; top: 0; z-index: 2; margin-top: calc(var(--space-sm) * -1); padding: var(--space-sm) var(--space-lg); background: var(--color-background); }

.box {
  display: flex;
  align-items: center;
  padding-left: var(--space-md);
  border: 1px solid var(--color-outline);
  background: var(--color-background-raised);
  color: var(--color-text-muted);

  &:focus-within { border-color: var(--color-text); }
  input { display: block; width: 100%; height: calc(1.4em + 2 * var(--space-md)); padding-left: var(--space-sm); contain: strict; outline: none; color: var(--color-text); text-overflow: ellipsis; appearance: none; }
  input::-webkit-search-cancel-button { display: none; }
}

/* As a flex item itself, the input would lay out the whole page on each keystroke, despite its containment. */
.field { flex: 1; }

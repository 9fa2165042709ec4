.field { position: relative; display: flex; flex-direction: column; gap: var(--space-xs); min-width: 0; }

.box {
  display: flex;
  align-items: center;
  border: 1px solid var(--color-outline);
  background: var(--color-background-raised);
  transition: border-color var(--duration-color);

  &:focus-within { border-color: var(--color-text); }
}

.control { flex: 1; width: 0; min-height: 50px; max-height: 7em; padding: 14px var(--space-md); outline: none; resize: none; field-sizing: content; }
.control:placeholder-shown { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.counter { flex: none; padding-right: var(--space-md); color: var(--color-text-muted); font-size: var(--font-size-secondary); }
.error { color: var(--color-error); font-size: var(--font-size-secondary); }

.field[data-invalid='true'] {
  .box { border-color: var(--color-error); }
  .counter { color: var(--color-error); }
}

.sheet {
  width: 100%;
  max-width: 480px;
  max-height: 100%;
  margin: auto auto 0;
  border: 1px solid var(--color-outline);
  background: var(--color-background-raised);
  color: var(--color-text);
  overscroll-behavior: contain;
  animation: rise var(--duration-position) ease-out;

  &::backdrop { background: var(--color-backdrop); opacity: 0.6; }

  @media (min-width: 768px) { margin: auto; }
}

.content { position: relative; display: flex; flex-direction: column; gap: var(--space-md); padding: var(--space-lg) var(--space-lg) calc(var(--space-lg) + var(--safe-bottom)); }
.content > form { display: contents; }
.title { padding-right: var(--touch-size); }
.close { position: absolute; top: var(--space-sm); right: var(--space-xs); }

@keyframes rise {
  from { transform: translateY(var(--space-xxxl)); }
}

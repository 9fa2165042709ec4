.cover {
  flex: none;
  aspect-ratio: 1;

  > * { width: 100%; aspect-ratio: 1; object-fit: cover; }
}

.withDisc {
  position: relative;
  flex: none;
  width: calc(var(--cover-size) * 1.28);

  > .cover { position: relative; }

  &::before {
    content: '';
    position: absolute;
    top: 2%;
    right: 0;
    width: calc(var(--cover-size) * 0.96);
    height: 96%;
    border: 1px solid var(--color-disc-groove);
    border-radius: 50%;
    background:
      repeating-radial-gradient(circle, transparent 0 5%, var(--color-disc-groove) 5.5%, transparent 6%),
      repeating-conic-gradient(var(--color-disc) 0 68deg, var(--color-disc-groove) 84deg, var(--color-disc) 100deg 180deg);
  }

  /* One turn in 1.8 s is 33 1/3 revolutions a minute. */
  &[data-spinning='true']::before { animation: spin 1.8s linear infinite; }
}

@keyframes spin {
  to { transform: rotate(1turn); }
}

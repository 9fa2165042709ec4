.panel { overflow-x: clip; touch-action: manipulation; user-select: none; }

.button {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  font-size: var(--font-size-secondary);

  &[aria-pressed='true'] svg { animation: beat var(--duration-position) ease-out; }
}

.burst { position: absolute; margin: -36px; opacity: 0; pointer-events: none; animation: burst 0.8s ease-out; }

@keyframes beat {
  50% { transform: scale(1.4); }
}

@keyframes burst {
  0% { opacity: 1; transform: scale(0.2); }
  30% { opacity: 1; transform: scale(1.2) rotate(-8deg); }
  100% { transform: translateY(-48px); }
}

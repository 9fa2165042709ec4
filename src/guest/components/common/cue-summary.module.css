.summary { display: flex; flex: 1; align-items: center; gap: 0.8em; min-width: 0; }
.lines { min-width: 0; }

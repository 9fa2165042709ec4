/* Every size follows the screen's shorter side, so that the page reads the same from across a room on any TV. */

.display {
  --font-size-label: max(11px, 2.2vmin);
  --font-size-secondary: max(13px, 2.3vmin);
  --font-size-title: max(16px, 4vmin);
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 3vmin 8vmin;
  min-height: 100vh;
  padding: 5vmin 6vmin;
  font-size: max(15px, 2.8vmin);
}

.boothName { grid-column: 1 / -1; text-transform: uppercase; }
.nowPlaying, .upNext { display: flex; flex-direction: column; gap: 2vmin; }
.title { display: -webkit-box; overflow: hidden; font: 7vmin / 1.2 var(--font-display); -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
.artist { margin-top: -1vmin; font-size: max(15px, 3.4vmin); }
.upNext > ol { margin-top: -1.2vmin; }
.upNext li { display: flex; align-items: center; gap: 2.4vmin; padding: 1.2vmin 0; border-bottom: 1px solid var(--color-divider); }
.invitation { --font-size-title: max(16px, 3vmin); display: flex; align-items: center; align-self: end; gap: 3vmin; }
.qrCode { flex: none; width: max(112px, 26vmin); }
.connection { position: absolute; top: 0; right: 0; text-shadow: none; }

@media (orientation: landscape) {
  .display { grid-template: auto 1fr auto / minmax(0, 4fr) minmax(0, 3fr); }
  .nowPlaying { grid-row: span 2; }
}

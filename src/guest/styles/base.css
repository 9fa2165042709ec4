/* Fonts and element defaults. The custom properties come from shared/theme/theme-css.js. */

@font-face {
  font-family: 'Commit Mono';
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/commit-mono/files/commit-mono-latin-400-normal.woff2') format('woff2');
}

@font-face {
  font-family: 'Commit Mono';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/commit-mono/files/commit-mono-latin-600-normal.woff2') format('woff2');
}

@font-face {
  font-family: 'Departure Mono';
  font-display: swap;
  src: url('@proj-airi/font-departure-mono/files/DepartureMono-Regular.woff2') format('woff2');
}

:root {
  --font-body: ui-monospace, monospace;
  --font-display: var(--font-body);
  --column-width: 560px;
  --safe-bottom: env(safe-area-inset-bottom, 0px);
  color-scheme: light dark;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

/* The app sets this class once its code has loaded, so that 118 KB of fonts never delay that. */
:root.has-web-fonts {
  /* Naming these spares a system font search for each new character, and gives kanji their Japanese forms. */
  --font-cjk: 'Hiragino Sans', 'Apple SD Gothic Neo', 'Noto Sans CJK JP';
  --font-body: 'Commit Mono', ui-monospace, monospace, var(--font-cjk);
  --font-display: 'Departure Mono', ui-monospace, monospace, var(--font-cjk);
}

*, ::before, ::after { box-sizing: border-box; margin: 0; padding: 0; }

body {
  padding: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-size-body) / 1.4 var(--font-body);
  overflow-wrap: anywhere;
}

body:lang(ko) { word-break: keep-all; }
body:lang(ja) { line-break: strict; word-break: auto-phrase; }

h1, h2, h3 { font: inherit; }
strong { font-weight: 600; }
ul, ol { list-style: none; }
fieldset { min-width: 0; border: 0; }
svg, img { display: block; }
a { color: inherit; text-decoration: none; }
a, button, label { cursor: pointer; touch-action: manipulation; }
button, input, textarea, select { border: 0; border-radius: 0; background: none; color: inherit; font: inherit; }

/* iOS zooms in on a field whose text is under 16 px. */
input, textarea, select { font-size: max(16px, 1rem); }
::placeholder { color: var(--color-text-muted); opacity: 1; }
:focus-visible { outline: 2px solid currentcolor; outline-offset: 2px; }

/* Keeps a focused control clear of the sticky search field and the dock. */
main :is(a, button, input):not([role='search'] *) { scroll-margin: 80px 0 200px; }

.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }

/* Global, because the guest server renders this page too. */
.message-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  max-width: 420px;
  min-height: 100dvh;
  margin: auto;
  padding: var(--space-xl);
  text-align: center;

  &::before {
    content: '';
    width: 144px;
    height: 144px;
    margin-bottom: var(--space-sm);
    border: 1px solid var(--color-disc-groove);
    border-radius: 50%;
    background:
      radial-gradient(circle, var(--color-background) 3px, var(--color-accent) 4px 24px, transparent 25px),
      repeating-radial-gradient(circle, var(--color-disc) 0 6px, var(--color-disc-groove) 7px, var(--color-disc) 8px);
  }

  h1 { font: var(--font-size-title) / 1.25 var(--font-display); }
  p { color: var(--color-text-muted); }
  a { padding: var(--space-md) var(--space-xl); background: var(--color-accent); color: var(--color-on-accent); font-weight: 600; }
}

@media (prefers-reduced-motion: reduce) {
  *, ::before, ::after { animation: none !important; transition: none !important; }
}

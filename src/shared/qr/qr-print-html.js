// The printable QR code: one poster, or four table cards, on a page.

import escapeHtml from 'escape-html'

import { getQrPath } from './qr-path.js'

/** In points, 72 to the inch. */
export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } }

const COLUMN_COUNTS = { poster: 1, tableCards: 2 }

export const PRINT_LAYOUTS = Object.keys(COLUMN_COUNTS)

function formatFontFaces (fontsByFamily) {
  return Object.entries(fontsByFamily)
    .map(([family, base64]) => `@font-face { font-family: ${family}; src: url(data:font/otf;base64,${base64}); }`)
    .join('\n')
}

// Every length is relative to the page's width, since iOS and Android print at different pixel densities.
function formatStyles ({ paper, columnCount, colors }) {
  return `
    @page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { display: grid; grid: repeat(${columnCount}, minmax(0, 1fr)) / repeat(${columnCount}, minmax(0, 1fr));
      height: ${Math.floor(100 * paper.height / paper.width)}vw; color: ${colors.onPaper};
      font: ${2.6 / columnCount}vw/1.4 BodyFont, sans-serif; text-align: center; word-break: keep-all; overflow-wrap: anywhere; }
    section { display: flex; flex-direction: column; align-items: center; justify-content: space-between; padding: 3em; overflow: hidden;
      outline: ${columnCount > 1 ? `0.5pt dashed ${colors.slipOutline}` : 'none'}; }
    h1 { font: 3.2em/1.15 DisplayFont, sans-serif; text-transform: uppercase; }
    h2 { padding: 0.3em 0.9em; background: ${colors.accent}; color: ${colors.onAccent}; font: 1.4em/1.3 DisplayFont, sans-serif; text-transform: uppercase; }
    svg { flex: none; width: 21em; height: 21em; border: 0.15em solid; }
    p { font-size: 1.15em; }
    footer { width: 100%; padding-top: 1em; border-top: 0.08em dashed; color: ${colors.onSlipMuted}; font-size: 0.9em; }`
}

/**
 * Returns a complete HTML page. texts is `{ headline, instructions, reassurance }` in language, and fontsByFamily has
 * the base64 OpenType files of BodyFont and DisplayFont.
 */
export function formatQrPrintHtml ({ boothName, guestUrl, layout, paperSize, language, texts, colors, fontsByFamily }) {
  const columnCount = COLUMN_COUNTS[layout]
  const { size, path } = getQrPath(guestUrl)
  const card = `
    <section>
      <h2>${escapeHtml(boothName)}</h2>
      <h1>${escapeHtml(texts.headline)}</h1>
      <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>
      <p>${escapeHtml(texts.instructions)}<br>${escapeHtml(texts.reassurance)}</p>
      <footer>${escapeHtml(guestUrl)}<br>CUESLIP</footer>
    </section>`
  const styles = formatFontFaces(fontsByFamily) + formatStyles({ paper: PAPER_SIZES[paperSize], columnCount, colors })
  return `<!doctype html><html lang="${language}"><meta charset="utf-8"><style>${styles}</style><body>${card.repeat(columnCount ** 2)}</body></html>`
}

// The two HTML documents of the guest server: the app's shell, and a page that only shows a message.

import escapeHtml from 'escape-html'

import { formatThemeCss } from '#shared/theme/theme-css.js'
import { DEFAULT_ACCENT_COLOR, SCHEME_COLORS } from '#shared/theme/tokens.js'

const ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="${DEFAULT_ACCENT_COLOR}" fill-rule="evenodd" d="M3 1h18v22l-3-3-3 3-3-3-3 3-3-3-3 3zM7 10a5 5 0 1 0 10 0a5 5 0 1 0-10 0"/></svg>`
const ICON_URL = `data:image/svg+xml,${encodeURIComponent(ICON_SVG)}`

/** Escapes every "<", so that a `</script>` or `<!--` in a name cannot end the element that holds the JSON. */
function formatInlineJson (value) {
  return JSON.stringify(value).replaceAll('<', '\\u003c')
}

function formatDocument ({ guestPage, language, title, accentColor, headHtml = '', bodyHtml }) {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
${headHtml}
<link rel="stylesheet" href="/${guestPage.styleFile}">
<title>${escapeHtml(title)}</title>
<meta name="theme-color" media="(prefers-color-scheme: light)" content="${SCHEME_COLORS.light.background}">
<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${SCHEME_COLORS.dark.background}">
<link rel="icon" href="${ICON_URL}">
<style id="theme">${formatThemeCss({ accentColor })}</style>
</head>
<body>${bodyHtml}</body>
</html>`
}

/** pageData is everything that the app needs to start without a request. rootHtml is its server-rendered markup. */
export function formatAppHtml ({ guestPage, pageData, rootHtml }) {
  const preloadLinks = guestPage.preloadFiles.map((file) => `<link rel="modulepreload" href="/${file}">`)
  return formatDocument({
    guestPage,
    language: pageData.language,
    title: `${pageData.booth.name} · Cueslip`,
    accentColor: pageData.booth.accentColor,
    headHtml: `<script type="module" src="/${guestPage.scriptFile}"></script>${preloadLinks.join('')}`,
    bodyHtml: `<div id="root">${rootHtml}</div><script id="page-data" type="application/json">${formatInlineJson(pageData)}</script>`
  })
}

/** message is `{ title, text, action? }`. The action is a link that loads the same address again. */
export function formatMessageHtml ({ guestPage, language, message }) {
  const actionHtml = message.action ? `<a href="">${escapeHtml(message.action)}</a>` : ''
  return formatDocument({
    guestPage,
    language,
    title: `${message.title} · Cueslip`,
    accentColor: null,
    bodyHtml: `<main class="message-page"><h1>${escapeHtml(message.title)}</h1><p>${escapeHtml(message.text)}</p>${actionHtml}</main>`
  })
}

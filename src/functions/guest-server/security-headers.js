// The response headers that confine the guest page.

const FIREBASE_SOURCES = ['https://*.googleapis.com', 'https://*.cloudfunctions.net']

function formatContentSecurityPolicy (extraSources) {
  const sourcesByDirective = {
    'default-src': ["'self'"],
    // The booth's accent color is an inline style element.
    'style-src': ["'self'", "'unsafe-inline'"],
    // Covers and previews stay on their providers' hosts. The story card is a data: URL.
    'img-src': ["'self'", 'https:', 'data:', ...extraSources],
    'media-src': ["'self'", 'https:', ...extraSources],
    'connect-src': ["'self'", ...FIREBASE_SOURCES, ...extraSources],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"]
  }
  return Object.entries(sourcesByDirective).map(([directive, sources]) => `${directive} ${sources.join(' ')}`).join('; ')
}

export function createSecurityMiddleware ({ extraSources }) {
  const headers = {
    'Content-Security-Policy': formatContentSecurityPolicy(extraSources),
    // Whoever has the URL can cue, so it must not reach cover hosts, the tip link's site or a search engine.
    'Referrer-Policy': 'strict-origin',
    'X-Robots-Tag': 'noindex',
    'X-Content-Type-Options': 'nosniff'
  }
  return (request, response, next) => {
    response.set(headers)
    next()
  }
}

// The HTTP function behind every booth's QR code.

import compression from 'compression'
import express from 'express'

import { createCatalogReader } from './catalog-reader.js'
import { createDataRouter } from './data-router.js'
import { createPageRouter } from './page-router.js'
import { createSecurityMiddleware } from './security-headers.js'

/** guestPage comes from loadGuestPage. Without it, the server has only its data routes. */
export function createGuestServer ({ context, guestPage }) {
  const catalogReader = createCatalogReader({ context })
  const app = express()
  app.disable('x-powered-by')
  app.use(compression())
  app.use(createSecurityMiddleware({ extraSources: guestPage?.extraSources ?? [] }))
  app.use(createDataRouter({ context, catalogReader }))
  if (guestPage) {
    app.use('/assets', express.static(guestPage.assetDirectory, { immutable: true, maxAge: '1y' }))
    app.use(createPageRouter({ context, guestPage, catalogReader }))
  }
  return app
}

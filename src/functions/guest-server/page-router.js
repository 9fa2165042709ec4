// Serves the HTML of every address under /b/{qrSlug}, and a message page for any other address or a server fault.

import { Router } from 'express'
import * as logger from 'firebase-functions/logger'

import { getCatalogFacets } from '#shared/guest-page/catalog-facets.js'
import { createCatalogRow } from '#shared/guest-page/catalog-rows.js'
import { getPublicBooth } from '#shared/guest-page/public-booth.js'
import { getGuestUrl } from '#shared/guest-url.js'
import en from '#shared/locales/en/guest.js'
import ja from '#shared/locales/ja/guest.js'
import ko from '#shared/locales/ko/guest.js'
import { getPreferredLanguage } from '#shared/locales/languages.js'

import { FIRST_RECORD_COUNT } from './catalog-reader.js'
import { requireIdParams } from './id-params.js'
import { formatAppHtml, formatMessageHtml } from './page-html.js'

const TEXTS_BY_LANGUAGE = { en, ko, ja }

function getRequestLanguage ({ request, fallbackLanguage }) {
  return getPreferredLanguage({ languageTags: request.acceptsLanguages(), fallbackLanguage })
}

/** recordCount is null when this instance has not loaded the catalog, since the first paint must not wait for that. */
async function fetchInlineCatalog ({ catalogReader, booth }) {
  if (!catalogReader.isCatalogCached(booth)) {
    const firstRecords = await catalogReader.fetchFirstOpenRecords(booth)
    return { rows: firstRecords.map(createCatalogRow), recordCount: null, facets: getCatalogFacets([]) }
  }
  const records = await catalogReader.fetchOpenRecords({ booth, forceRefresh: true })
  return { rows: records.slice(0, FIRST_RECORD_COUNT).map(createCatalogRow), recordCount: records.length, facets: getCatalogFacets(records) }
}

export function createPageRouter ({ context, guestPage, catalogReader }) {
  function sendMessagePage ({ request, response, status, messageName }) {
    const language = getRequestLanguage({ request })
    response.status(status).send(formatMessageHtml({ guestPage, language, message: TEXTS_BY_LANGUAGE[language][messageName] }))
  }

  const router = Router()

  router.use((request, response, next) => {
    response.set('Cache-Control', 'no-cache').vary('Accept-Language')
    next()
  })

  router.get('/b/:qrSlug{/*pageSegments}', requireIdParams(['qrSlug']), async (request, response, next) => {
    // The address is also printed for typing, and a phone's keyboard may capitalize it.
    const booth = await catalogReader.fetchBooth({ qrSlug: request.params.qrSlug.toLowerCase(), forceRefresh: true })
    if (!booth) return next()

    const language = getRequestLanguage({ request, fallbackLanguage: booth.language })
    const pageData = {
      booth: getPublicBooth({ booth, nowMs: context.getNowMs() }),
      catalog: await fetchInlineCatalog({ catalogReader, booth }),
      language,
      texts: TEXTS_BY_LANGUAGE[language],
      firebaseConfig: guestPage.firebaseConfig
    }
    const isQrAddress = request.url === getGuestUrl({ guestBaseUrl: '', qrSlug: booth.qrSlug })
    const rootHtml = isQrAddress ? await guestPage.renderCratePage(pageData) : ''
    response.send(formatAppHtml({ guestPage, pageData, rootHtml }))
  })

  router.use((request, response) => sendMessagePage({ request, response, status: 404, messageName: 'boothNotFound' }))

  router.use((error, request, response, next) => {
    logger.error('serving the guest page failed', error)
    sendMessagePage({ request, response, status: error.status ?? 503, messageName: 'pageFailed' })
  })

  return router
}

// A local stand-in for Apple Music, Deezer, Discogs and YouTube. The real clients talk to it over HTTP.

import { generateKeyPairSync } from 'node:crypto'
import { once } from 'node:events'

import express from 'express'

import { PROVIDER_TIMEOUT_MS } from '#functions/providers/provider-request.js'

import { createAppleRouter } from './apple-router.js'
import { createDeezerRouter } from './deezer-router.js'
import { createDiscogsRouter } from './discogs-router.js'
import { FAULT_HANDLERS } from './faults.js'
import { createMediaRouter } from './media-router.js'
import { createYoutubeRouter } from './youtube-router.js'

const DISCOGS_TOKEN = 'local-discogs-token'
// High enough that the demo seed and large test imports never wait.
const RATE_LIMIT = { maxCount: 1000, windowMs: 100 }

function createProviderSettings ({ baseUrl, privateKey }) {
  const getCommonSettings = (provider) => ({ isEnabled: true, baseUrl: `${baseUrl}/${provider}`, rateLimit: RATE_LIMIT })
  return {
    timeoutMs: PROVIDER_TIMEOUT_MS,
    apple: { ...getCommonSettings('apple'), teamId: 'LOCALTEAM1', keyId: 'LOCALKEY01', privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }) },
    deezer: getCommonSettings('deezer'),
    discogs: { ...getCommonSettings('discogs'), token: DISCOGS_TOKEN, contactUrl: baseUrl },
    youtube: { ...getCommonSettings('youtube'), apiKey: 'local-youtube-key' }
  }
}

/**
 * Returns `{ baseUrl, providerSettings, setFault, close }`. The server does not keep its process alive.
 * setFault({ provider, fault }) takes a name from FAULT_HANDLERS, or null to recover; with no provider it sets all four.
 */
export async function startCatalogServer ({ host, port }) {
  const app = express()
  const server = app.listen(port, host).unref()
  server.on('connection', (socket) => socket.unref())
  await once(server, 'listening')

  const baseUrl = `http://${host}:${server.address().port}`
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const routersByProvider = {
    apple: createAppleRouter({ baseUrl, publicKey }),
    deezer: createDeezerRouter({ baseUrl }),
    discogs: createDiscogsRouter({ baseUrl, token: DISCOGS_TOKEN }),
    youtube: createYoutubeRouter()
  }
  const faultsByProvider = {}

  app.use('/media', createMediaRouter())
  for (const [provider, router] of Object.entries(routersByProvider)) {
    app.use(`/${provider}`, (request, response, next) => {
      const fault = faultsByProvider[provider]
      return fault ? FAULT_HANDLERS[fault]({ response, provider }) : router(request, response, next)
    })
  }

  return {
    baseUrl,
    providerSettings: createProviderSettings({ baseUrl, privateKey }),
    setFault ({ provider, fault }) {
      for (const name of provider ? [provider] : Object.keys(routersByProvider)) faultsByProvider[name] = fault
    },
    async close () {
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
    }
  }
}

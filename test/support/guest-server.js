// A guest server for one test, with empty caches.

import { once } from 'node:events'

import { onTestFinished } from 'vitest'

import { host } from '#dev/environment.js'
import { createGuestServer } from '#functions/guest-server/create-guest-server.js'

import { context } from './backend.js'

/** Returns `{ fetchPath, fetchJson, fetchPageData }`, which each take a path and the options of fetch. */
export async function startGuestServer ({ guestPage } = {}) {
  const server = createGuestServer({ context, guestPage }).listen(0, host)
  await once(server, 'listening')
  onTestFinished(() => { server.close() })

  const fetchPath = (path, options) => fetch(`http://${host}:${server.address().port}${path}`, options)
  return {
    fetchPath,
    fetchJson: async (path, options) => (await fetchPath(path, options)).json(),
    async fetchPageData (path, options) {
      const html = await (await fetchPath(path, options)).text()
      return JSON.parse(html.match(/type="application\/json">(.*?)<\/script>/s)[1])
    }
  }
}

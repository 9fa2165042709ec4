// Starts everything that follows the first paint, in the order that suits a slow connection.

import { matchPath } from 'react-router-dom'

import { createChime } from '#guest/audio/chime.js'
import { loadModule } from '#guest/backend/load-module.js'
import { PATHS } from '#guest/routes.js'
import { waitForMs } from '#shared/retry/delay.js'

import { startCatalogSync } from './catalog-sync.js'

const MAX_CATALOG_WAIT_MS = 2000

function isCurrentPath (path) {
  return matchPath(`/b/:qrSlug${path}`, location.pathname) !== null
}

export async function startSync ({ store, loadBackend }) {
  const chime = createChime()

  if (!isCurrentPath(PATHS.display)) {
    const recordsPromise = startCatalogSync({ store })
    // The crate page is useful without live data, so its records get the whole connection first.
    if (isCurrentPath(PATHS.crate)) await Promise.race([recordsPromise, waitForMs(MAX_CATALOG_WAIT_MS)])
  }

  const [{ startLiveSync }, backend] = await Promise.all([loadModule(() => import('./live-sync.js')), loadBackend()])
  startLiveSync({ store, backend, chime })
}

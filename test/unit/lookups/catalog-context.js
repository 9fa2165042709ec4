import { onTestFinished } from 'vitest'

import { startCatalogServer } from '#dev/catalog/start-catalog-server.js'
import { createProviders } from '#functions/providers/create-providers.js'

/** Returns the `{ context, booth }` of a lookup on a new local catalog. A fault is a catalog's fault name, or 'disabled'. */
export async function createCatalogLookup (faultsByProvider = {}) {
  const { providerSettings, setFault, close } = await startCatalogServer({ host: '127.0.0.1', port: 0 })
  onTestFinished(close)

  for (const [provider, fault] of Object.entries(faultsByProvider)) {
    if (fault === 'slow') providerSettings.timeoutMs = 1500
    if (fault === 'disabled') providerSettings[provider].isEnabled = false
    else setFault({ provider, fault })
  }
  return { context: { providers: createProviders({ getSettings: () => providerSettings }) }, booth: { language: 'en' } }
}

export function getSourceProviders (album) {
  return album.sourceLinks.map((link) => link.provider)
}

import { syncCatalog } from './sync-catalog.js'

export const guestServerFunctions = {
  triggers: {
    // Brings the stored catalog up to date as a night starts, so that the first guest after an import does not wait for it.
    prepareGuestCatalog: {
      documentPattern: 'booths/{boothId}/sessions/{sessionId}',
      options: { memory: '512MiB' },
      async handler ({ context, params }) {
        await syncCatalog({ context, boothId: params.boothId })
      }
    }
  }
}

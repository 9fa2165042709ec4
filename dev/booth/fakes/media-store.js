import { createMediaStore } from '#booth/adapters/media-store.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { getImageUrl } from '#shared/images/image-url.js'

/**
 * Keeps files in memory, and fails on command. Until setServerEnabled(false), it also sends them to the server, which
 * is what recognizes a shelf photo and serves a cover.
 */
export function createFakeMediaStore ({ firebase }) {
  const serverStore = createMediaStore({ firebase })
  const filesByUrl = new Map()
  let isServerEnabled = true
  let isFailing = false

  function assertNotFailing () {
    if (isFailing) throw createCodedError({ code: ERROR_CODES.NETWORK_UNAVAILABLE, message: 'fake media store has isFailing=true' })
  }

  return {
    async upload (file) {
      assertNotFailing()
      const { url } = isServerEnabled ? await serverStore.upload(file) : { url: getImageUrl({ boothId: 'memory', imageId: file.imageId }) }
      filesByUrl.set(url, file)
      return { url }
    },

    async remove (url) {
      assertNotFailing()
      if (isServerEnabled) await serverStore.remove(url)
      filesByUrl.delete(url)
    },

    setFailing (value) { isFailing = value },
    setServerEnabled (value) { isServerEnabled = value },
    getUrls: () => [...filesByUrl.keys()]
  }
}

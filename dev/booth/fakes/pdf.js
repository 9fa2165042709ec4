import { fromByteArray } from 'base64-js'
import { Asset } from 'expo-asset'

/** Returns the page itself as a data URI, which a browser can print. */
export function createFakePdf () {
  return {
    async fetchAssetBase64 (assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri)
      return fromByteArray(new Uint8Array(await response.arrayBuffer()))
    },
    createPdf: async ({ html }) => `data:text/html;charset=utf-8,${encodeURIComponent(html)}`
  }
}

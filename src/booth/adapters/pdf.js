import { Asset } from 'expo-asset'
import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'

/** iOS prints from a web view that cannot load local files, so fonts are embedded in the page. */
async function fetchAssetBase64 (assetModule) {
  const asset = await Asset.fromModule(assetModule).downloadAsync()
  return new File(asset.localUri).base64()
}

/** width and height are in points. Returns the file's URI. */
async function createPdf ({ html, width, height, fileName }) {
  const { uri } = await printToFileAsync({ html, width, height, textZoom: 100, margins: { top: 0, right: 0, bottom: 0, left: 0 } })
  const namedFile = new File(Paths.cache, fileName)
  await new File(uri).move(namedFile, { overwrite: true })
  return namedFile.uri
}

export const pdf = { fetchAssetBase64, createPdf }

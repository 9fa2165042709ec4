// Describes a built guest page to the guest server.

import { readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { pathToFileURL } from 'node:url'

/** Returns chunk's file and the files of everything that it imports statically. */
function getChunkFiles ({ manifest, chunk }) {
  const importedChunks = (chunk.imports ?? []).map((key) => manifest[key])
  return [chunk.file, ...importedChunks.flatMap((importedChunk) => getChunkFiles({ manifest, chunk: importedChunk }))]
}

/**
 * Returns the `guestPage` argument of createFunctions. directory is the output of buildGuestPage. extraSources are
 * Content-Security-Policy sources from which the page may load data, images and audio, besides the default ones.
 */
export function loadGuestPage ({ directory, firebaseConfig, extraSources = [] }) {
  const manifest = JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8'))
  const chunks = Object.values(manifest)
  const [scriptFile, ...preloadFiles] = new Set(getChunkFiles({ manifest, chunk: chunks.find((chunk) => chunk.isEntry) }))
  return {
    assetDirectory: resolve(directory, 'assets'),
    scriptFile,
    preloadFiles,
    styleFile: chunks.find((chunk) => chunk.file.endsWith('.css')).file,
    firebaseConfig,
    extraSources,
    // Imported on first use, since every function loads this module on a cold start.
    async renderCratePage (pageData) {
      const serverEntry = await import(pathToFileURL(join(directory, 'server', 'server-entry.mjs')))
      return serverEntry.renderCratePage(pageData)
    }
  }
}

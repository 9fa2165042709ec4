// Builds the guest page into a directory that loadGuestPage reads.

import { resolve } from 'node:path'

import { build } from 'vite'

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '..')
const VITE_OPTIONS = { configFile: resolve(PROJECT_DIRECTORY, 'vite.config.js'), configLoader: 'native', logLevel: 'warn' }

export async function buildBrowserBundle ({ outputDirectory, entryFile }) {
  await build({ ...VITE_OPTIONS, build: { outDir: resolve(outputDirectory), rolldownOptions: { input: resolve(PROJECT_DIRECTORY, entryFile) } } })
}

/** The bundle includes React, so that the deployed functions do not depend on it. */
async function buildServerBundle ({ outputDirectory }) {
  await build({
    ...VITE_OPTIONS,
    ssr: { noExternal: true },
    build: {
      ssr: 'src/guest/server-entry.jsx',
      outDir: resolve(outputDirectory),
      rolldownOptions: { output: { entryFileNames: '[name].mjs', chunkFileNames: '[name]-[hash].mjs' } }
    }
  })
}

export async function buildGuestPage ({ outputDirectory, entryFile = 'src/guest/main.js' }) {
  await buildBrowserBundle({ outputDirectory, entryFile })
  await buildServerBundle({ outputDirectory: resolve(outputDirectory, 'server') })
}

// Builds the guest page into a directory that loadGuestPage reads.

import { resolve } from 'node:path'

import { build } from 'vite'

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '..')

export async function buildGuestPage ({ outputDirectory, entryFile = 'src/guest/main.js' }) {
  await build({
    configFile: resolve(PROJECT_DIRECTORY, 'vite.config.js'),
    configLoader: 'native',
    logLevel: 'warn',
    build: { outDir: resolve(outputDirectory), rolldownOptions: { input: resolve(PROJECT_DIRECTORY, entryFile) } }
  })
}

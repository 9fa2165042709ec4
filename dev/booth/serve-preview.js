// Usage: node dev/booth/serve-preview.js BASE_PORT
// Compiles the browser preview once and serves it at Metro's paths, for browser tests.

import { execFileSync } from 'node:child_process'

import express from 'express'

import { getPorts } from '#dev/addresses.js'
import { host } from '#dev/environment.js'

const OUTPUT_DIRECTORY = 'build/preview'

execFileSync('expo', [
  'export:embed', '--platform', 'web', '--dev', 'false', '--minify', 'false', '--entry-file', 'dev/booth/preview-entry.js',
  '--bundle-output', `${OUTPUT_DIRECTORY}/preview-entry.js`, '--assets-dest', OUTPUT_DIRECTORY
], { stdio: 'inherit' })

express()
  .get('/dev/booth/preview-entry.bundle', (request, response) => response.sendFile('preview-entry.js', { root: OUTPUT_DIRECTORY }))
  .use(express.static('dev/booth/public'), express.static(OUTPUT_DIRECTORY))
  .listen(getPorts(Number(process.argv[2])).metro, host)

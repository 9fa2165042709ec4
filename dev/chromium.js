// Finds the Chromium that browser tests and benchmarks drive.

import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromiumOnPath () {
  const directories = process.env.PATH.split(delimiter)
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))).find(existsSync)
}

export function getChromiumLaunchOptions () {
  const executablePath = process.env.CUESLIP_CHROMIUM_PATH ?? findChromiumOnPath()
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it, or set CUESLIP_CHROMIUM_PATH.')
  return { executablePath, args: ['--disable-quic', '--disable-gpu'] }
}

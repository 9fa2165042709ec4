// Builds the iOS and Android release bundles the way Xcode and Gradle do, with neither SDK.

import { execFileSync } from 'node:child_process'
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '..')
const PLATFORMS = ['ios', 'android']
const EXPO_CLI_PATH = join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli')
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }
const HERMESC_PATH = join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMESC_DIRECTORIES[process.platform], 'hermesc')

/** sourcePaths come from a bundle's source map, where "/" is the project's root. */
export function assertNoDevSources (sourcePaths) {
  if (!sourcePaths.includes('/index.js')) throw new Error('sourcePaths lacks /index.js, so dev sources cannot be recognized')
  const devPaths = sourcePaths.filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath))
  if (devPaths.length > 0) throw new Error(`The release bundle contains ${devPaths.join(', ')}`)
}

async function buildPlatformBundle ({ platform, platformDirectory, cacheDirectory }) {
  const bundlePath = join(platformDirectory, 'index.bundle')
  const sourceMapPath = `${bundlePath}.map`
  await mkdir(platformDirectory, { recursive: true })

  execFileSync(process.execPath, [
    EXPO_CLI_PATH, 'export:embed', '--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js',
    '--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath, '--assets-dest', platformDirectory
  ], { cwd: PROJECT_DIRECTORY, stdio: 'inherit', env: { ...process.env, TMPDIR: cacheDirectory, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } })

  assertNoDevSources(JSON.parse(await readFile(sourceMapPath, 'utf8')).sources)
  // This bytecode only proves that Hermes accepts the bundle, so it skips the slow optimizer.
  execFileSync(HERMESC_PATH, ['-O0', '-w', '-emit-binary', '-out', join(platformDirectory, 'index.hbc'), bundlePath], { stdio: 'inherit' })
}

/** Writes the bundle, its source map, its Hermes bytecode and its assets to ios/ and android/ in outputDirectory. */
export async function buildPhoneBundles ({ outputDirectory }) {
  // Metro's cache, in TMPDIR, holds modules with the settings inlined. A new one cannot ship an earlier build's values.
  const cacheDirectory = await mkdtemp(join(tmpdir(), 'cueslip-metro-'))
  try {
    for (const platform of PLATFORMS) await buildPlatformBundle({ platform, platformDirectory: resolve(outputDirectory, platform), cacheDirectory })
  } finally {
    await rm(cacheDirectory, { recursive: true })
  }
}

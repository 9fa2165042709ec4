// Renders the Live Activity as the widget extension does: the layout string that Babel produces, evaluated in
// expo-widgets' own JavaScript runtime, with nothing of the app in scope.

import { readFile } from 'node:fs/promises'
import { createContext, runInContext, runInNewContext } from 'node:vm'

import { transformFileAsync } from '@babel/core'
import { build, transform } from 'esbuild'

const RUNTIME_DIRECTORY = `${process.cwd()}/node_modules/expo-widgets/bundle`

/** The module resolution of expo-widgets' metro.config.js. */
const runtimeStubsPlugin = {
  name: 'runtime-stubs',
  setup ({ onResolve, onLoad }) {
    onResolve({ filter: /^(expo|expo-modules-core|react|react-native|react\/jsx-runtime)$/ }, ({ path }) => (
      { path: `${RUNTIME_DIRECTORY}/${path.replace('react/', '')}-stub.ts` }
    ))
    onResolve({ filter: /^react-native[/-]/ }, ({ path }) => ({ path, namespace: 'empty' }))
    onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {}' }))
    // As CommonJS, a stub may lack a name that an unused component imports, which Metro also allows.
    onLoad({ filter: /(expo|core|react|native)-stub\.ts$/ }, async ({ path }) => (
      { contents: (await transform(await readFile(path), { loader: 'ts', format: 'cjs' })).code }
    ))
  }
}

async function compileLayout () {
  const { code } = await transformFileAsync('src/booth/adapters/live-activity-layout.jsx', {
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false }
  })
  const moduleScope = { exports: {}, require: () => ({}) }
  runInNewContext(code, moduleScope)
  return moduleScope.exports.getLiveActivityLayout
}

/** Returns a function from `(content, environment)` to the JSON tree of each presentation. */
export async function createLayoutRenderer () {
  const { outputFiles: [runtime] } = await build({
    entryPoints: [`${RUNTIME_DIRECTORY}/index.ts`], bundle: true, write: false, jsx: 'automatic', logLevel: 'error', plugins: [runtimeStubsPlugin]
  })
  const widgetScope = createContext({ __DEV__: false, process: { env: {} } })
  runInContext(`${runtime.text}\n__expoWidgetLayout = ${await compileLayout()}`, widgetScope)
  return (content, environment) => JSON.parse(JSON.stringify(widgetScope.__expoWidgetRender(content, environment)))
}

import { createNodeResolver, importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const DEV_IMPORTS = { regex: '^#(dev|test)/', message: 'Production code must not import dev/ or test/.' }
const PARENT_IMPORTS = { regex: '^\\.\\./', message: 'Import from another directory through its # alias.' }
const ADAPTER_IMPORTS = { regex: '/adapters/', message: 'Only entry points import booth/adapters/.' }
const FRAMEWORK_IMPORTS = { regex: '^(react|firebase|expo)', message: 'shared/ holds pure functions only.' }

function createImportBoundary ({ files, ignores = [], deniedPrograms, patterns = [] }) {
  const programImports = { regex: `^#(${deniedPrograms.join('|')})/`, message: 'Programs share code only through shared/.' }
  return {
    files,
    ignores,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, PARENT_IMPORTS, programImports, ...patterns] }] }
  }
}

export default [
  ...neostandard({ ignores: ['build/', 'ios/', 'android/', '.expo/', 'test-results/'] }),
  {
    // Metro bundles an import of a missing export without complaint, and the app then crashes when it is used.
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver()], 'import-x/extensions': ['.js', '.jsx'], 'import-x/ignore': ['node_modules'] },
    rules: { 'import-x/named': 'error' }
  },
  { files: ['src/{booth,guest}/**', 'dev/{booth,guest}/**'].map((directory) => `${directory}/*.{js,jsx}`), ...reactHooks.configs.flat.recommended },
  { files: ['{src/guest,dev/guest,dev/booth,test/e2e,test/screenshots}/**/*.{js,jsx}'], languageOptions: { globals: globals.browser } },
  { files: ['test/booth/**/*.{js,jsx,cjs}'], languageOptions: { globals: globals.jest } },
  createImportBoundary({ files: ['src/shared/**/*.js'], deniedPrograms: ['booth', 'guest', 'functions'], patterns: [FRAMEWORK_IMPORTS] }),
  createImportBoundary({ files: ['src/functions/**/*.js'], deniedPrograms: ['booth', 'guest'] }),
  createImportBoundary({ files: ['src/guest/**/*.{js,jsx}'], deniedPrograms: ['booth', 'functions'] }),
  createImportBoundary({ files: ['index.js', 'src/booth/adapters/**/*.{js,jsx}'], deniedPrograms: ['guest', 'functions'] }),
  createImportBoundary({
    files: ['src/booth/**/*.{js,jsx}'],
    ignores: ['src/booth/adapters/**'],
    deniedPrograms: ['guest', 'functions'],
    patterns: [ADAPTER_IMPORTS]
  })
]

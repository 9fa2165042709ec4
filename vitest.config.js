import { defineConfig } from 'vitest/config'

const EMULATOR_TIMEOUT_MS = 60_000

function createProject (name) {
  return { test: { name, include: [`test/${name}/**/*.test.js`], testTimeout: EMULATOR_TIMEOUT_MS, hookTimeout: EMULATOR_TIMEOUT_MS } }
}

export default defineConfig({ test: { maxWorkers: 2, projects: ['unit', 'rules', 'functions', 'bundle'].map(createProject) } })

import baseConfig from '../../playwright.config.js'

export default {
  ...baseConfig,
  testDir: '.',
  timeout: 600_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } }
}

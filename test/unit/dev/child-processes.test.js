import { spawnSync } from 'node:child_process'

import { expect, test } from 'vitest'

// The second service would be started while the first is still stopping.
const INTERRUPTED_STARTUP_SCRIPT = `
  import { once } from 'node:events'
  import { startService, superviseChildren } from '#dev/processes/child-processes.js'

  await superviseChildren(async () => {
    startService({ name: 'First', command: 'sleep', args: ['10'] })
    process.kill(process.pid, 'SIGINT')
    await once(process, 'SIGINT')
    startService({ name: 'Second', command: 'echo', args: ['started'] })
  })
`

test('no service is started after SIGINT', () => {
  const result = spawnSync(process.execPath, ['--input-type=module', '--eval', INTERRUPTED_STARTUP_SCRIPT], { encoding: 'utf8' })

  expect(result).toMatchObject({ status: 130, stdout: '', stderr: '' })
})

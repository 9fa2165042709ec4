// Serves callables at the Functions emulator's paths, all in one process. The emulator itself starts a process for
// each function and each concurrent call.

import express from 'express'

/** Returns an Express app. Tokens are verified by the functions' own firebase-functions wrappers. */
export function createFunctionHost (functions) {
  const app = express()
  app.use(express.json({ limit: '32mb' }))
  app.all('/:projectId/:region/:functionName', (request, response) => {
    const { functionName } = request.params
    if (!Object.hasOwn(functions, functionName)) return response.sendStatus(404)
    return functions[functionName](request, response)
  })
  return app
}

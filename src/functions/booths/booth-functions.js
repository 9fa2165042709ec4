import { createBoothSchema } from '#shared/schemas/booth.js'

import { createBooth } from './create-booth.js'

export const boothFunctions = {
  callables: {
    createBooth: { access: 'account', schema: createBoothSchema, handler: createBooth }
  }
}

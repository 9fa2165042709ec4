import { z } from 'zod'

import { createBoothSchema } from '#shared/schemas/booth.js'

import { resumeBoothDeletions } from './booth-deletion.js'
import { createBooth } from './create-booth.js'
import { deleteAccount } from './delete-account.js'

export const boothFunctions = {
  callables: {
    createBooth: { access: 'account', schema: createBoothSchema, handler: createBooth },
    deleteAccount: { access: 'account', schema: z.object({}), handler: deleteAccount }
  },
  scheduledJobs: [resumeBoothDeletions]
}

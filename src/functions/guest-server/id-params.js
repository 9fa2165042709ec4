import { idSchema } from '#shared/schemas/fields.js'

/** Returns middleware that skips the route unless every named path parameter is a valid document id. */
export function requireIdParams (paramNames) {
  return (request, response, next) => {
    const areValid = paramNames.every((paramName) => idSchema.safeParse(request.params[paramName]).success)
    next(areValid ? undefined : 'route')
  }
}

// One-time requests of the account screens, as RTK Query hooks.

import { getQueryResult, liveDataApi } from './live-data.js'

/** The result is dropped with its last subscriber, since it depends on who is signed in. */
function defineRequestEndpoint (build, fetchData) {
  return build.query({
    keepUnusedDataFor: 0,
    queryFn: (argument, { extra: services }) => getQueryResult(fetchData(services))
  })
}

export const { useProductsQuery, useStaffInvitesQuery } = liveDataApi.injectEndpoints({
  endpoints: (build) => ({
    products: defineRequestEndpoint(build, ({ adapters }) => adapters.billing.getProducts()),
    staffInvites: defineRequestEndpoint(build, ({ backend }) => backend.callFunction('fetchStaffInvites'))
  })
})

// Requests to the guest server's data routes.

function getApiUrl ({ booth, path, params }) {
  const query = String(new URLSearchParams({ ...params, ...(booth.activeSetId && { set: booth.activeSetId }) }))
  return `/api/${booth.qrSlug}/${path}${query && '?'}${query}`
}

/** Returns null for a 404. */
async function fetchJson ({ booth, path, params, signal }) {
  const url = getApiUrl({ booth, path, params })
  const response = await fetch(url, { signal })
  if (response.status === 404) return null
  if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}`)
  return response.json()
}

/** Returns `{ version, lastChangeMs, facets, rows }`, or null when the booth does not exist. shouldRevalidate bypasses the server's cache. */
export function fetchCatalog ({ booth, shouldRevalidate, signal }) {
  return fetchJson({ booth, path: 'catalog', params: shouldRevalidate ? { revalidate: true } : {}, signal })
}

/** Returns `{ version, trackTitles }`, with one array of titles for each row of that version of the catalog. */
export function fetchTrackTitles ({ booth, signal }) {
  return fetchJson({ booth, path: 'track-titles', signal })
}

/** Returns the record with its tracks, or null when it is not open to guests. */
export function fetchRecordDetails ({ booth, recordId, signal }) {
  return fetchJson({ booth, path: `records/${encodeURIComponent(recordId)}`, signal })
}

export function getPreviewUrl ({ booth, recordId, position }) {
  return getApiUrl({ booth, path: `records/${recordId}/preview`, params: { position } })
}

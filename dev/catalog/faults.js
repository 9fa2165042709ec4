// The ways in which the local catalog can make a provider fail.

const THROTTLED_RESPONSES = {
  apple: { status: 429, body: { message: 'API capacity exceeded' } },
  deezer: { status: 200, body: { error: { type: 'Exception', message: 'Quota limit exceeded', code: 4 } } },
  discogs: { status: 429, body: { message: 'You are making requests too quickly.' } },
  youtube: { status: 403, body: { error: { code: 403, errors: [{ domain: 'youtube.quota', reason: 'quotaExceeded' }] } } }
}

export const FAULT_HANDLERS = {
  // Sends the headers and then stalls, which only a timeout over the whole response detects.
  slow: ({ response }) => response.type('json').write('{'),
  unavailable: ({ response }) => response.status(503).type('html').send('<h1>Service Unavailable</h1>'),
  malformed: ({ response }) => response.json({ data: 'unexpected', results: 'unexpected', items: 'unexpected' }),
  throttled: ({ response, provider }) => response.status(THROTTLED_RESPONSES[provider].status).json(THROTTLED_RESPONSES[provider].body)
}

// Removes everything from a crash report that could hold a note, a nickname or an email address.

const REPORTED_FIELDS = ['event_id', 'timestamp', 'level', 'platform', 'release', 'dist', 'environment', 'sdk', 'debug_meta']
// Messages put their values after one of these characters, or in quotes.
const VALUES_PATTERN = /\s*(?:[=:{["“‘「]|\B')[\s\S]*/
const EMAIL_PATTERN = /\S+@\S+/g

function scrubException ({ type, value = '', stacktrace, mechanism }) {
  return { type, value: value.replace(EMAIL_PATTERN, '(email)').replace(VALUES_PATTERN, ' …'), stacktrace, mechanism }
}

/** Keeps a list of known fields, so a field that a later SDK adds is left out. */
export function scrubEvent (event) {
  const { os, device } = event.contexts ?? {}
  return {
    ...Object.fromEntries(REPORTED_FIELDS.map((field) => [field, event[field]])),
    contexts: { os, device: { family: device?.family, model: device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) ?? [] }
  }
}

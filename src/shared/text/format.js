// Formats numbers and times for display.

const SECONDS_PER_MINUTE = 60

const dateFormatsByKey = new Map()

// Constructing an Intl.DateTimeFormat costs far more than using one, and lists format a time per row.
function getDateFormat (language, options) {
  const key = JSON.stringify([language, options])
  if (!dateFormatsByKey.has(key)) dateFormatsByKey.set(key, new Intl.DateTimeFormat(language, options))
  return dateFormatsByKey.get(key)
}

/** Formats 254 as "4:14". */
export function formatDuration (durationSec) {
  const totalSeconds = Math.round(durationSec)
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0')
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${seconds}`
}

/** Formats a 24-hour time, "22:41". timeZone defaults to the device's. */
export function formatClockTime ({ timeMs, timeZone }) {
  return getDateFormat('en-GB', { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone }).format(timeMs)
}

/** Formats a weekday, month and day in the order that language uses. */
export function formatDate ({ timeMs, language, timeZone, hasYear = false }) {
  const year = hasYear ? 'numeric' : undefined
  return getDateFormat(language, { weekday: 'short', year, month: 'short', day: 'numeric', timeZone }).format(timeMs)
}

/** Formats the month "2027-01" as "Jan". */
export function formatMonthName ({ month, language }) {
  return getDateFormat(language, { month: 'short', timeZone: 'UTC' }).format(Date.parse(`${month}-01T00:00:00Z`))
}

/** Formats 1284 as "1,284", which is the form of all three languages. Intl would delay the guest's first paint. */
export function formatCount (count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',')
}

/** Joins the non-empty parts with a middle dot. */
export function formatDetails (parts) {
  return parts.filter(Boolean).join(' · ')
}

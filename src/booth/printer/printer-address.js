// The address that the owner types: an IPv4 address or a host name, with an optional port.

import { z } from 'zod'

const DEFAULT_PORT = 9100
const MAX_PORT = 65535
const ADDRESS_PATTERN = /^([^:]+)(?::(\d+))?$/

// A host name needs a letter, or a mistyped "192.168.1" would pass as one.
const hostSchema = z.union([z.ipv4(), z.hostname().regex(/[a-z]/i)])

/** Returns `{ host, port }`, or null. NFKC accepts the full-width digits of a Japanese keyboard. */
export function parsePrinterAddress (text) {
  const [, host, portText = DEFAULT_PORT] = ADDRESS_PATTERN.exec(text.normalize('NFKC').trim()) ?? []
  const port = Number(portText)
  return hostSchema.safeParse(host).success && port >= 1 && port <= MAX_PORT ? { host, port } : null
}

export function formatPrinterAddress ({ host, port }) {
  return port === DEFAULT_PORT ? host : `${host}:${port}`
}

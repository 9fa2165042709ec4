// Versioned JSON values in the phone's key-value storage.

const STORAGE_SCHEMA_VERSION = 1

/** Keys of one booth share a prefix, so another account on this phone never loads them and sign-out can remove them. */
export function getBoothStorageKey ({ boothId, name }) {
  return `booths/${boothId}/${name}`
}

/** Returns null for a missing, unreadable or corrupt value. */
export async function fetchStoredValue ({ storage, key }) {
  try {
    return JSON.parse(await storage.getItem(key))?.value ?? null
  } catch {
    return null
  }
}

export function writeStoredValue ({ storage, key, value }) {
  return storage.setItem(key, JSON.stringify({ schemaVersion: STORAGE_SCHEMA_VERSION, value }))
}

export async function removeBoothValues ({ storage, boothId }) {
  const keyPrefix = getBoothStorageKey({ boothId, name: '' })
  const keys = await storage.getAllKeys()
  await storage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)))
}

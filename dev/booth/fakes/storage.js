/** The part of AsyncStorage that the app uses, in memory. Writes fail while isFull is set. */
export function createFakeStorage (initialEntries = []) {
  const valuesByKey = new Map(initialEntries)

  async function multiSet (entries) {
    if (storage.isFull) throw new Error('database or disk is full')
    for (const [key, value] of entries) valuesByKey.set(key, value)
  }

  const storage = {
    isFull: false,
    valuesByKey,
    getAllKeys: async () => [...valuesByKey.keys()],
    getItem: async (key) => valuesByKey.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    setItem: (key, value) => multiSet([[key, value]]),
    multiSet,
    multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key))
  }
  return storage
}

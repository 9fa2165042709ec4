/** The part of AsyncStorage that the app uses, in memory. Writes fail while isFull is set. */
export function createFakeStorage (initialEntries = []) {
  const valuesByKey = new Map(initialEntries)

  const storage = {
    isFull: false,
    valuesByKey,
    getAllKeys: async () => [...valuesByKey.keys()],
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem (key, value) {
      if (storage.isFull) throw new Error('database or disk is full')
      valuesByKey.set(key, value)
    },
    multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key))
  }
  return storage
}

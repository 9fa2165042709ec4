/**
 * Calls onValue with selectValue's result, now and after each change. onValue may return a cleanup function, which
 * runs before its next call.
 */
export function subscribeToValue ({ store, selectValue, onValue }) {
  let value = selectValue(store.getState())
  let cleanUp = onValue(value)
  return store.subscribe(() => {
    const nextValue = selectValue(store.getState())
    if (nextValue === value) return
    value = nextValue
    cleanUp?.()
    cleanUp = onValue(value)
  })
}

// Keeps store slices in localStorage, so that a reload or a second scan finds them. The page works without it.

const KEY_PREFIX = 'cueslip:1:'

/** Returns slice's initial state with the stored fields over it. Blocked storage and corrupt JSON count as empty. */
export function readStoredState ({ key, slice }) {
  try {
    return { ...slice.getInitialState(), ...JSON.parse(localStorage.getItem(KEY_PREFIX + key)) }
  } catch {
    return slice.getInitialState()
  }
}

/** Returns false when storage is blocked or full. */
export function writeStoredState ({ key, state }) {
  try {
    localStorage.setItem(KEY_PREFIX + key, JSON.stringify(state))
    return true
  } catch {
    return false
  }
}

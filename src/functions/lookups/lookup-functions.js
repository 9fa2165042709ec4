// SCAFFOLD(providers)
export const lookupFunctions = { callables: {} }

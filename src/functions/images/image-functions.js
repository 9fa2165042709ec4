// SCAFFOLD(shelf)
export const imageFunctions = { callables: {} }

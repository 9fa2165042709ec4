// SCAFFOLD(crate)
export const crateFunctions = { callables: {} }

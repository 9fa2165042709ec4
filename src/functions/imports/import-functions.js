// SCAFFOLD(imports)
export const importFunctions = { callables: {} }

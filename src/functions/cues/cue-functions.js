// SCAFFOLD(cues)
export const cueFunctions = { callables: {} }

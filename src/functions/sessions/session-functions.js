// SCAFFOLD(cues)
export const sessionFunctions = { callables: {} }

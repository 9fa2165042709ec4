// SCAFFOLD(account)
export const planFunctions = { callables: {} }

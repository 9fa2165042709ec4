// SCAFFOLD(account)
export const staffFunctions = { callables: {} }

// SCAFFOLD(crate)
export function useCrateSync () {}

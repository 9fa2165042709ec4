// SCAFFOLD(lead)
export function useQueueSync () {}

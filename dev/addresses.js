// Where the local services listen. Every port follows from one base port, which is Metro's.

export const DEV_PROJECT_ID = 'demo-cueslip'
export const DEFAULT_BASE_PORT = 8081

const SERVICE_NAMES = [
  'metro', 'guest', 'functions', 'catalog', 'auth', 'firestore', 'firestoreWebsocket', 'hub', 'logging', 'eventarc', 'tasks'
]

export function getPorts (basePort) {
  return Object.fromEntries(SERVICE_NAMES.map((serviceName, index) => [serviceName, basePort + index]))
}

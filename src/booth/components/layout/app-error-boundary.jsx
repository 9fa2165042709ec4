// SCAFFOLD(phone)
export function AppErrorBoundary ({ children }) {
  return children
}

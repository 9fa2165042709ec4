export function waitForMs (durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}

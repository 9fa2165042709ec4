export function createFakeCrashReporter () {
  return { captureError: (error) => console.error(error) }
}

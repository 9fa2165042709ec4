// SCAFFOLD(phone)
export function createFakeCrashReporter () {
  return { captureError: console.error }
}

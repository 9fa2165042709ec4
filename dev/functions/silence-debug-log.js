// firebase-functions logs a debug line for every call. It captures console.debug on load, so import this first.
console.debug = () => {}

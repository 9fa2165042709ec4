// Delivers document-created events to the triggers, as Eventarc does in production.

import { TRIGGERS } from '#functions/function-registry.js'

/** Returns the `{name}` values of documentPattern in documentPath, or null when the path does not match. */
function parsePathParams ({ documentPattern, documentPath }) {
  const pathPattern = new RegExp(`^${documentPattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`)
  return documentPath.match(pathPattern)?.groups ?? null
}

/** Existing documents are delivered again on each start. Triggers tolerate that, since delivery is at least once. */
export function subscribeToTriggers ({ context, functions }) {
  const unsubscribers = Object.entries(TRIGGERS).map(([functionName, { documentPattern }]) => {
    const collectionId = documentPattern.split('/').at(-2)
    return context.firestore.collectionGroup(collectionId).onSnapshot((snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        const params = parsePathParams({ documentPattern, documentPath: doc.ref.path })
        if (type === 'added' && params) functions[functionName].run({ params, data: doc }).catch(console.error)
      }
    })
  })
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
}

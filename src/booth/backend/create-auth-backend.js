// The account half of the backend interface.

import { onIdTokenChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth'

import { rethrowCodedError } from '#shared/retry/firebase-error.js'

async function fetchUser (firebaseUser) {
  const { claims } = await firebaseUser.getIdTokenResult()
  const { uid, email, emailVerified } = firebaseUser
  return { uid, email, isEmailVerified: emailVerified, boothId: claims.boothId ?? null, role: claims.role ?? null }
}

export function createAuthBackend (auth) {
  return {
    /** An expired token has no readable claims while offline. onUser is then called after the next refresh. */
    subscribeToUser (onUser) {
      return onIdTokenChanged(auth, async (firebaseUser) => {
        if (!firebaseUser) return onUser(null)
        const user = await fetchUser(firebaseUser).catch(() => null)
        if (user && auth.currentUser?.uid === user.uid) onUser(user)
      })
    },

    async signIn ({ email, password }) {
      await signInWithEmailAndPassword(auth, email, password).catch(rethrowCodedError)
    },

    async refreshToken () {
      await auth.currentUser.getIdToken(true).catch(rethrowCodedError)
    },

    signOut: () => signOut(auth)
  }
}

// The account half of the backend interface.

import {
  createUserWithEmailAndPassword, EmailAuthProvider, onIdTokenChanged, reauthenticateWithCredential, sendEmailVerification,
  sendPasswordResetEmail, signInWithEmailAndPassword, signOut
} from 'firebase/auth'

import { subscribeWithRetry } from '#shared/retry/backoff.js'
import { rethrowCodedError } from '#shared/retry/firebase-error.js'

async function fetchUser (firebaseUser) {
  const { claims } = await firebaseUser.getIdTokenResult()
  const { uid, email } = firebaseUser
  return { uid, email, isEmailVerified: claims.email_verified === true, boothId: claims.boothId ?? null, role: claims.role ?? null }
}

/** Ends on its first error, as subscribeWithRetry expects. */
function subscribeToToken ({ auth, onData, onError }) {
  const unsubscribe = onIdTokenChanged(auth, async (firebaseUser) => {
    try {
      const user = firebaseUser && await fetchUser(firebaseUser)
      if (auth.currentUser?.uid === user?.uid) onData(user)
    } catch (error) {
      unsubscribe()
      onError(error)
    }
  })
  return unsubscribe
}

export function createAuthBackend (auth) {
  return {
    /** An expired token has no readable claims while offline. onUser is then called once a refresh succeeds. */
    subscribeToUser (onUser) {
      return subscribeWithRetry({ subscribe: (handlers) => subscribeToToken({ auth, ...handlers }), onData: onUser })
    },

    async signIn ({ email, password }) {
      await signInWithEmailAndPassword(auth, email, password).catch(rethrowCodedError)
    },

    async signUp ({ email, password }) {
      await createUserWithEmailAndPassword(auth, email, password).catch(rethrowCodedError)
    },

    /** Also resolves for an unknown email, so that the form does not reveal who has an account. */
    async sendPasswordReset ({ email, language }) {
      auth.languageCode = language
      await sendPasswordResetEmail(auth, email).catch((error) => {
        if (error.code !== 'auth/user-not-found') rethrowCodedError(error)
      })
    },

    async sendVerificationEmail ({ language }) {
      auth.languageCode = language
      await sendEmailVerification(auth.currentUser).catch(rethrowCodedError)
    },

    async reauthenticateUser ({ password }) {
      const credential = EmailAuthProvider.credential(auth.currentUser.email, password)
      await reauthenticateWithCredential(auth.currentUser, credential).catch(rethrowCodedError)
    },

    /** Returns the user with their current claims, or null when nobody is signed in by then. */
    async refreshToken () {
      await auth.authStateReady()
      await auth.currentUser?.getIdToken(true).catch(rethrowCodedError)
      return auth.currentUser && fetchUser(auth.currentUser)
    },

    signOut: () => signOut(auth)
  }
}

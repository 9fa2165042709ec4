// Starts the guest page. The first paint needs only this bundle and the data that the server inlined; the catalog,
// the other pages and the Firebase SDK load after it.

import './styles/base.css'

import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'
import { Provider } from 'react-redux'
import { BrowserRouter } from 'react-router-dom'

import { getGuestUrl } from '#shared/guest-url.js'

import { loadModule } from './backend/load-module.js'
import { AppShell } from './components/layout/app-shell.jsx'
import { connectionChanged } from './store/connection.js'
import { createStore } from './store/create-store.js'
import { loadLanguage } from './store/locale.js'
import { selectChosenLanguage } from './store/preferences.js'
import { subscribeToConnection } from './sync/page-lifecycle.js'

// With v7_startTransition, the current page stays on screen while the next one's code loads.
const ROUTER_FLAGS = { v7_startTransition: true, v7_relativeSplatPath: true }

/** loadFirebase(firebaseConfig) resolves to `{ auth, firestore, functions }`. */
export async function createGuestApp ({ loadFirebase }) {
  const pageData = JSON.parse(document.getElementById('page-data').textContent)

  let backendPromise
  function loadBackend () {
    backendPromise ??= loadModule(() => Promise.all([import('./backend/create-backend.js'), loadFirebase(pageData.firebaseConfig)]))
      .then(([{ createBackend }, firebase]) => createBackend(firebase))
    return backendPromise
  }

  const store = createStore({ pageData, services: { loadBackend } })
  subscribeToConnection((connection) => store.dispatch(connectionChanged(connection)))
  const chosenLanguage = selectChosenLanguage(store.getState())
  if (chosenLanguage && chosenLanguage !== pageData.language) await store.dispatch(loadLanguage(chosenLanguage))

  const root = createRoot(document.getElementById('root'))
  flushSync(() => root.render(
    <Provider store={store}>
      <BrowserRouter basename={getGuestUrl({ guestBaseUrl: '', qrSlug: pageData.booth.qrSlug })} future={ROUTER_FLAGS}>
        <AppShell />
      </BrowserRouter>
    </Provider>
  ))

  const { startSync } = await loadModule(() => import('./sync/start-sync.js'))
  await startSync({ store, loadBackend })
}

// Starts the guest page. The server has already rendered the first records; this bundle makes that page interactive,
// and the other pages, the catalog and the Firebase SDK load after it.

import './styles/base.css'

import { createRoot, hydrateRoot } from 'react-dom/client'
import { Provider } from 'react-redux'
import { BrowserRouter } from 'react-router-dom'

import { loadDeferredModule, loadModule } from './backend/load-module.js'
import { AppShell } from './components/layout/app-shell.jsx'
import { getBasename } from './routes.js'
import { persistStoredState, readStoredState } from './storage/stored-slices.js'
import { connectionChanged } from './store/connection.js'
import { createStore } from './store/create-store.js'
import { loadLanguage } from './store/locale.js'
import { selectChosenLanguage } from './store/preferences.js'
import { subscribeToConnection } from './sync/page-lifecycle.js'

function renderApp ({ store, booth }) {
  const container = document.getElementById('root')
  const app = (
    <Provider store={store} serverState={store.getState()}>
      <BrowserRouter basename={getBasename(booth)}><AppShell /></BrowserRouter>
    </Provider>
  )
  if (container.hasChildNodes()) hydrateRoot(container, app)
  else createRoot(container).render(app)
}

/** loadFirebase(firebaseConfig) resolves to `{ auth, firestore, functions }`. */
export async function createGuestApp ({ loadFirebase }) {
  const pageData = JSON.parse(document.getElementById('page-data').textContent)

  let backendPromise
  function loadBackend () {
    backendPromise ??= Promise.all([
      loadModule(() => import('./backend/create-backend.js')),
      loadModule(() => loadFirebase(pageData.firebaseConfig))
    ]).then(([{ createBackend }, firebase]) => createBackend(firebase))
    return backendPromise
  }

  const { booth } = pageData
  const store = createStore({ pageData, storedState: readStoredState({ boothId: booth.id }), services: { loadBackend } })
  renderApp({ store, booth })
  persistStoredState({ store, boothId: booth.id })
  subscribeToConnection((connection) => store.dispatch(connectionChanged(connection)))

  const chosenLanguage = selectChosenLanguage(store.getState())
  if (chosenLanguage && chosenLanguage !== pageData.language) store.dispatch(loadLanguage(chosenLanguage))

  const { startSync } = await loadDeferredModule()
  document.documentElement.classList.add('has-web-fonts')
  await startSync({ store, loadBackend })
}

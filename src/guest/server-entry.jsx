// Renders the crate page on the guest server, so that its first records are visible, as links, before any script loads.

import { renderToString } from 'react-dom/server'
import { Provider } from 'react-redux'
import { StaticRouter } from 'react-router-dom/server'

import { AppShell } from './components/layout/app-shell.jsx'
import { getBasename } from './routes.js'
import { createStore } from './store/create-store.js'

export function renderCratePage (pageData) {
  const basename = getBasename(pageData.booth)
  return renderToString(
    <Provider store={createStore({ pageData })}>
      <StaticRouter basename={basename} location={basename}><AppShell /></StaticRouter>
    </Provider>
  )
}

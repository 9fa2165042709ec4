// Builds the booth app from the parts that an entry point hands in.

import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { createBackend } from './backend/create-backend.js'
import { AppRoot } from './components/layout/app-root.jsx'
import { ServicesContext } from './hooks/use-services.js'
import { createI18n } from './i18n/create-i18n.js'
import { createStore } from './store/create-store.js'

/**
 * firebase is `{ auth, firestore, functions }`, adapters has one entry per native capability, and config is
 * `{ guestBaseUrl }`. Returns `{ App, store, i18n }`.
 */
export function createBoothApp ({ firebase, adapters, config }) {
  const services = { backend: createBackend(firebase), adapters, config, i18n: createI18n() }
  const store = createStore(services)

  function App () {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <StoreProvider store={store}>
                <I18nextProvider i18n={services.i18n}>
                  <AppRoot />
                </I18nextProvider>
              </StoreProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    )
  }

  return { App, store, i18n: services.i18n }
}

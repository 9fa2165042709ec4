// The entry of the one chunk that loads right after the first paint. On a slow connection, one request is much faster
// than a dozen that queue behind the covers, and every page then still opens if the network drops.

export { SearchResults } from './components/crate/search-results.jsx'
export { LiveAlerts } from './components/live/live-alerts.jsx'
export { NowPlayingStrip } from './components/live/now-playing-strip.jsx'
export { ChatPage } from './pages/chat-page.jsx'
export { RecordPage } from './pages/record-page.jsx'
export { StatusPage } from './pages/status-page.jsx'
export { startSync } from './sync/start-sync.js'

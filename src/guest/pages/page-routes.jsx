// The route table. Only the crate page is in the first bundle.

import { Navigate } from 'react-router-dom'

import { createLazyComponent, loadModule } from '#guest/backend/load-module.js'
import { PhoneLayout } from '#guest/components/layout/phone-layout.jsx'
import { PATHS } from '#guest/routes.js'

import { CratePage } from './crate-page.jsx'

const importRecordPage = () => import('./record-page.jsx')
const importStatusPage = () => import('./status-page.jsx')
const importChatPage = () => import('./chat-page.jsx')

const RecordPage = createLazyComponent(importRecordPage, 'RecordPage')
const StatusPage = createLazyComponent(importStatusPage, 'StatusPage')
const ChatPage = createLazyComponent(importChatPage, 'ChatPage')
const DisplayPage = createLazyComponent(() => import('./display-page.jsx'), 'DisplayPage')

export const PAGE_ROUTES = [
  {
    element: <PhoneLayout />,
    children: [
      { path: PATHS.crate, element: <CratePage /> },
      { path: PATHS.record, element: <RecordPage /> },
      { path: PATHS.status, element: <StatusPage /> },
      { path: PATHS.chat, element: <ChatPage /> }
    ]
  },
  { path: PATHS.display, element: <DisplayPage /> },
  { path: '*', element: <Navigate replace to={PATHS.crate} /> }
]

/** Downloads the other pages of a guest's phone, so that they open at once, and still open if the network drops. */
export function preloadPages () {
  for (const importPage of [importRecordPage, importStatusPage, importChatPage]) loadModule(importPage)
}

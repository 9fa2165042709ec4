// The route table. Only the crate page is in the first bundle.

import { lazy, Suspense } from 'react'
import { Navigate } from 'react-router-dom'

import { loadModule } from '#guest/backend/load-module.js'
import { Skeleton } from '#guest/components/common/skeleton.jsx'
import { createDeferredComponent } from '#guest/components/layout/deferred.jsx'
import { PhoneLayout } from '#guest/components/layout/phone-layout.jsx'
import { PATHS } from '#guest/routes.js'

import { CratePage } from './crate-page.jsx'

const RecordPage = createDeferredComponent('RecordPage')
const StatusPage = createDeferredComponent('StatusPage')
const ChatPage = createDeferredComponent('ChatPage')
const DisplayPage = lazy(async () => ({ default: (await loadModule(() => import('./display-page.jsx'))).DisplayPage }))

const PAGE_SKELETON = <Skeleton shape='row' itemCount={6} />

export const PAGE_ROUTES = [
  {
    element: <PhoneLayout />,
    children: [
      { path: PATHS.crate, element: <CratePage /> },
      { path: PATHS.record, element: <RecordPage fallback={PAGE_SKELETON} /> },
      { path: PATHS.status, element: <StatusPage fallback={PAGE_SKELETON} /> },
      { path: PATHS.chat, element: <ChatPage fallback={PAGE_SKELETON} /> }
    ]
  },
  { path: PATHS.display, element: <Suspense><DisplayPage /></Suspense> },
  { path: '*', element: <Navigate replace to={PATHS.crate} /> }
]

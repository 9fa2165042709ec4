import { Suspense } from 'react'
import { Outlet } from 'react-router-dom'

import { createLazyComponent } from '#guest/backend/load-module.js'

const LiveAlerts = createLazyComponent(() => import('#guest/components/live/live-alerts.jsx'), 'LiveAlerts')

/** The parent route of every page on a guest's phone, so that alerts outlast a change of page. */
export function PhoneLayout () {
  return (
    <>
      <Outlet />
      <Suspense><LiveAlerts /></Suspense>
    </>
  )
}

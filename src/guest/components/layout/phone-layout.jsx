import { Outlet } from 'react-router-dom'

import { createDeferredComponent } from './deferred.jsx'

const LiveAlerts = createDeferredComponent('LiveAlerts')

/** The parent route of every page on a guest's phone, so that alerts outlast a change of page. */
export function PhoneLayout () {
  return <><Outlet /><LiveAlerts /></>
}

import { ErrorBoundary } from 'react-error-boundary'
import { useSelector } from 'react-redux'
import { useRoutes } from 'react-router-dom'

import { PAGE_ROUTES } from '#guest/pages/page-routes.jsx'
import { selectBooth } from '#guest/store/booth.js'
import { selectTexts } from '#guest/store/locale.js'

import { DeferredProvider } from './deferred.jsx'

function MessagePage ({ messageName }) {
  const { title, text, action } = useSelector(selectTexts)[messageName]
  return <main className='message-page'><h1>{title}</h1><p>{text}</p>{action && <a href=''>{action}</a>}</main>
}

export function AppShell () {
  const isBoothDeleted = useSelector((state) => selectBooth(state).isDeleted)
  const page = useRoutes(PAGE_ROUTES)
  if (isBoothDeleted) return <MessagePage messageName='boothNotFound' />
  return (
    <ErrorBoundary fallback={<MessagePage messageName='pageFailed' />}>
      <DeferredProvider>{page}</DeferredProvider>
    </ErrorBoundary>
  )
}

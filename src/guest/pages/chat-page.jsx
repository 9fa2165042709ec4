import { mdiMessageOutline } from '@mdi/js'
import { useSelector } from 'react-redux'

import { MessageForm } from '#guest/components/chat/message-form.jsx'
import { MessageList } from '#guest/components/chat/message-list.jsx'
import { EmptyState } from '#guest/components/common/empty-state.jsx'
import { Skeleton } from '#guest/components/common/skeleton.jsx'
import { BoothHeader } from '#guest/components/layout/booth-header.jsx'
import { Page } from '#guest/components/layout/page.jsx'
import { TabBar } from '#guest/components/layout/tab-bar.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectMessages } from '#guest/store/guest.js'

export function ChatPage () {
  const t = useTranslator()
  const messages = useSelector(selectMessages)
  return (
    <Page header={<BoothHeader />} dock={<><MessageForm /><TabBar /></>}>
      {!messages && <Skeleton shape='message' itemCount={3} />}
      {messages?.length === 0 && <EmptyState icon={mdiMessageOutline} title={t('chat.emptyTitle')} text={t('chat.emptyText')} />}
      {messages?.length > 0 && <MessageList messages={messages} />}
    </Page>
  )
}

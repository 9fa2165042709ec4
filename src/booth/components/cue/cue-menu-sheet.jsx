import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { MenuSheet } from '#booth/components/common/menu-sheet.jsx'
import { PATHS } from '#booth/routes.js'
import { selectIsOwner } from '#booth/store/account.js'
import { moveCue } from '#booth/store/cue-actions.js'
import { selectWaitingCues } from '#booth/store/queue.js'
import { getCueTitle } from '#shared/queue/cue-text.js'

export function CueMenuSheet ({ cue, onMute, ...sheetProps }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const isOwner = useSelector(selectIsOwner)
  const waitingCues = useSelector(selectWaitingCues)
  const cueIndex = waitingCues.findIndex(({ id }) => id === cue.id)
  // The cue can be withdrawn, or played on another device, while its menu is open.
  const canMoveDown = cueIndex !== -1 && cueIndex < waitingCues.length - 1
  const { guestId, nickname, recordId } = cue

  function moveToIndex (targetIndex) {
    dispatch(moveCue({ cue, targetIndex }))
    AccessibilityInfo.announceForAccessibility(t('cue.movedAnnouncement', { position: targetIndex + 1 }))
  }

  const items = [
    cueIndex > 0 && { label: t('cue.moveToTop'), icon: 'arrow-collapse-up', onPress: () => moveToIndex(0) },
    cueIndex > 1 && { label: t('cue.moveUp'), icon: 'arrow-up', onPress: () => moveToIndex(cueIndex - 1) },
    canMoveDown && { label: t('cue.moveDown'), icon: 'arrow-down', onPress: () => moveToIndex(cueIndex + 1) },
    isOwner && { label: t('cue.openRecord'), icon: 'album', onPress: () => navigate(generatePath(PATHS.record, { recordId })) },
    guestId && {
      label: t('cue.messageGuest', { nickname }),
      icon: 'message-outline',
      onPress: () => navigate(generatePath(PATHS.thread, { guestId }))
    },
    guestId && isOwner && { label: t('inbox.muteGuest', { nickname }), icon: 'account-cancel-outline', color: 'error', onPress: onMute }
  ]
  return <MenuSheet eyebrow={cue.artist} title={getCueTitle(cue)} items={items} {...sheetProps} />
}

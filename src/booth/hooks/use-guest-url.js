import { useSelector } from 'react-redux'

import { selectBooth } from '#booth/store/account.js'
import { getGuestUrl } from '#shared/guest-url.js'

import { useServices } from './use-services.js'

export function useGuestUrl () {
  const { guestBaseUrl } = useServices().config
  const { qrSlug } = useSelector(selectBooth)
  return getGuestUrl({ guestBaseUrl, qrSlug })
}

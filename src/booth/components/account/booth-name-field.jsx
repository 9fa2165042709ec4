import { useTranslation } from 'react-i18next'

import { FormField } from '#booth/components/common/form-field.jsx'
import { TEXT_LIMITS } from '#shared/text/text-limits.js'

export function BoothNameField (fieldProps) {
  const { t } = useTranslation()
  return (
    <FormField
      name='name'
      label={t('account.boothName')}
      hintText={t('account.boothNameHint')}
      graphemeLimit={TEXT_LIMITS.boothName}
      autoCapitalize='words'
      {...fieldProps}
    />
  )
}

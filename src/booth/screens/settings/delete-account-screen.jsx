// Deletes the account after its password is entered again. An owner's booth is deleted with it.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { AccountPage } from '#booth/components/account/account-page.jsx'
import { PasswordField } from '#booth/components/account/credential-fields.jsx'
import { AppText } from '#booth/components/common/app-text.jsx'
import { ConfirmSheet } from '#booth/components/common/confirm-sheet.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useFormSubmit } from '#booth/hooks/use-form-submit.js'
import { deleteAccount } from '#booth/store/account-actions.js'
import { selectIsOwner, selectUser } from '#booth/store/account.js'
import { reauthenticateSchema } from '#shared/schemas/account.js'

const ICONS_BY_EFFECT = { data: 'album', qrCode: 'qrcode', staff: 'account-multiple-outline', plan: 'credit-card-outline' }

/** onBack is given only outside the router. */
export function DeleteAccountScreen ({ onBack }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { email } = useSelector(selectUser)
  const isOwner = useSelector(selectIsOwner)
  const [isConfirmOpen, setIsConfirmOpen] = useState(false)
  const keyPrefix = isOwner ? 'account.delete.owner' : 'account.delete.staff'
  const title = t(`${keyPrefix}.title`)

  const { form, submitForm, isPending, error } = useFormSubmit({
    schema: reauthenticateSchema,
    defaultValues: { password: '' },
    async onSubmit (credentials) {
      await dispatch(deleteAccount(credentials))
      showToast({ text: t(`${keyPrefix}.done`) })
    }
  })
  const openConfirmation = form.handleSubmit(() => setIsConfirmOpen(true))

  return (
    <AccountPage
      title={title}
      footer={<SubmitFooter label={title} variant='destructive' error={error} isPending={isPending} onPress={openConfirmation} />}
      onBack={onBack}
    >
      <AppText>{t(`${keyPrefix}.text`, { email })}</AppText>
      <PasswordField control={form.control} hintText={t('account.delete.passwordHint')} enterKeyHint='done' />
      {isOwner && (
        <FramedSection title={t('account.delete.effectsTitle')} hasRows>
          {Object.entries(ICONS_BY_EFFECT).map(([effectName, icon]) => (
            <ListRow key={effectName} icon={icon} label={t(`account.delete.effects.${effectName}`)} />
          ))}
        </FramedSection>
      )}
      <ConfirmSheet
        isOpen={isConfirmOpen}
        title={t('account.delete.confirmTitle')}
        text={t('account.delete.confirmText')}
        confirmLabel={t('account.delete.confirm')}
        isDestructive
        onConfirm={submitForm}
        onClose={() => setIsConfirmOpen(false)}
      />
    </AccountPage>
  )
}

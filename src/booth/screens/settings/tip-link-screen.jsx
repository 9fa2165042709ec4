// Sets the address behind the guest page's Tip button. An empty field removes the button.

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { z } from 'zod'

import { AppText } from '#booth/components/common/app-text.jsx'
import { FormField } from '#booth/components/common/form-field.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { ProFooter } from '#booth/components/plan/pro-footer.jsx'
import { GuestPagePreview } from '#booth/components/settings/guest-page-preview.jsx'
import { useFormSubmit } from '#booth/hooks/use-form-submit.js'
import { useDiscardGuard, useScreen } from '#booth/hooks/use-screen.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectBooth } from '#booth/store/account.js'
import { getActiveBranding, isProBooth } from '#shared/plans/plans.js'
import { setTipUrlSchema } from '#shared/schemas/booth.js'

const tipFormSchema = z.preprocess(({ tipUrl }) => ({ tipUrl: tipUrl.trim() || null }), setTipUrlSchema)

export function TipLinkScreen () {
  const { t } = useTranslation()
  const { closeScreen } = useScreen()
  const { backend } = useServices()
  const booth = useSelector(selectBooth)
  const { form, submitForm, isPending, error } = useFormSubmit({
    schema: tipFormSchema,
    defaultValues: { tipUrl: booth.tipUrl ?? '' },
    async onSubmit (input) {
      await backend.callFunction('setTipUrl', input)
      closeScreen()
    }
  })
  useDiscardGuard(form.formState.isDirty)

  const footer = isProBooth(booth)
    ? <SubmitFooter label={t('common.save')} error={error} isPending={isPending} onPress={submitForm} />
    : <ProFooter reason='tipLink' isSuspended={Boolean(booth.tipUrl)} />

  return (
    <Screen title={t('settings.tip.title')} footer={footer}>
      <ScreenScroll>
        <AppText color='textMuted'>{t('settings.tip.text')}</AppText>
        <FormField
          control={form.control}
          name='tipUrl'
          label={t('settings.tip.link')}
          placeholder='https://'
          hintText={t('settings.tip.hint')}
          invalidText={t('settings.tip.invalid')}
          inputMode='url'
          autoCapitalize='none'
          autoCorrect={false}
          enterKeyHint='done'
        />
        <GuestPagePreview accentColor={getActiveBranding(booth).accentColor} hasTipButton />
      </ScreenScroll>
    </Screen>
  )
}

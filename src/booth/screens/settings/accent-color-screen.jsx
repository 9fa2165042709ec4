// Picks the booth's accent color over a live preview. A free booth can try colors but not save one.

import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { FormField } from '#booth/components/common/form-field.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { ProFooter } from '#booth/components/plan/pro-footer.jsx'
import { AccentSwatches } from '#booth/components/settings/accent-swatches.jsx'
import { GuestPagePreview } from '#booth/components/settings/guest-page-preview.jsx'
import { useFormSubmit } from '#booth/hooks/use-form-submit.js'
import { useDiscardGuard, useScreen } from '#booth/hooks/use-screen.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectBooth } from '#booth/store/account.js'
import { isProBooth } from '#shared/plans/plans.js'
import { accentColorSchema, setAccentColorSchema } from '#shared/schemas/booth.js'
import { DEFAULT_ACCENT_COLOR } from '#shared/theme/tokens.js'

export function AccentColorScreen () {
  const { t } = useTranslation()
  const { closeScreen } = useScreen()
  const { backend } = useServices()
  const booth = useSelector(selectBooth)
  const { form, submitForm, isPending, error } = useFormSubmit({
    schema: setAccentColorSchema,
    defaultValues: { accentColor: booth.accentColor },
    async onSubmit (input) {
      await backend.callFunction('setAccentColor', input)
      closeScreen()
    }
  })
  const colorText = useWatch({ control: form.control, name: 'accentColor' })
  const previewColor = accentColorSchema.safeParse(colorText).data ?? booth.accentColor
  useDiscardGuard(isProBooth(booth) && previewColor !== booth.accentColor)

  const footer = isProBooth(booth)
    ? <SubmitFooter label={t('common.save')} error={error} isPending={isPending} onPress={submitForm} />
    : <ProFooter reason='accentColor' isSuspended={booth.accentColor !== DEFAULT_ACCENT_COLOR} />

  return (
    <Screen title={t('settings.accent.title')} footer={footer}>
      <ScreenScroll>
        <GuestPagePreview accentColor={previewColor} hasTipButton={Boolean(booth.tipUrl)} />
        <AccentSwatches selectedColor={previewColor} onChange={(color) => form.setValue('accentColor', color, { shouldValidate: true })} />
        <FormField
          control={form.control}
          name='accentColor'
          label={t('settings.accent.hex')}
          hintText={t('settings.accent.hint')}
          invalidText={t('settings.accent.invalid')}
          autoCapitalize='none'
          autoCorrect={false}
          enterKeyHint='done'
        />
      </ScreenScroll>
    </Screen>
  )
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getCountry } from 'react-native-localize'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { ChipGroup } from '#booth/components/common/chip.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { CheckRow } from '#booth/components/common/list-row.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { QrCard } from '#booth/components/qr/qr-card.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useGuestUrl } from '#booth/hooks/use-guest-url.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectBooth } from '#booth/store/account.js'
import { useColors } from '#booth/theme/theme.js'
import { FONT_SOURCES } from '#booth/theme/typography.js'
import { formatQrPrintHtml, PAPER_SIZES, PRINT_LAYOUTS } from '#shared/qr/qr-print-html.js'

const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH']

export function PrintQrScreen () {
  const { t } = useTranslation()
  const colors = useColors()
  const { pdf, share } = useServices().adapters
  const { name: boothName, language } = useSelector(selectBooth)
  const guestUrl = useGuestUrl()
  const [layout, setLayout] = useState('poster')
  const [paperSize, setPaperSize] = useState(() => LETTER_COUNTRIES.includes(getCountry()) ? 'letter' : 'a4')

  const [sharePdf, { isPending }] = useAsyncAction(async () => {
    const fontsByFamily = {
      BodyFont: await pdf.fetchAssetBase64(FONT_SOURCES['CommitMono-Regular']),
      DisplayFont: await pdf.fetchAssetBase64(FONT_SOURCES['DepartureMono-Regular'])
    }
    const texts = t('qr.poster', { lng: language, returnObjects: true })
    const html = formatQrPrintHtml({ boothName, guestUrl, layout, paperSize, language, texts, colors, fontsByFamily })
    const uri = await pdf.createPdf({ html, ...PAPER_SIZES[paperSize], fileName: 'cueslip-qr.pdf' })
    await share.shareFiles({ uris: [uri], mimeType: 'application/pdf' })
  })

  return (
    <Screen
      title={t('qr.print')}
      footer={<Button label={t('qr.createPdf')} variant='primary' size='large' isPending={isPending} onPress={sharePdf} />}
    >
      <ScreenScroll>
        <QrCard size={180} />
        <AppText variant='secondary' color='textMuted' isCentered>{t('qr.permanence')}</AppText>
        <FramedSection title={t('qr.layout')} hasRows>
          {PRINT_LAYOUTS.map((name) => (
            <CheckRow
              key={name}
              role='radio'
              label={t(`qr.layouts.${name}.label`)}
              detail={t(`qr.layouts.${name}.detail`)}
              isChecked={name === layout}
              onPress={() => setLayout(name)}
            />
          ))}
        </FramedSection>
        <ChipGroup
          label={t('qr.paper')}
          options={Object.keys(PAPER_SIZES).map((value) => ({ value, label: t(`qr.papers.${value}`) }))}
          value={paperSize}
          onChange={setPaperSize}
        />
      </ScreenScroll>
    </Screen>
  )
}

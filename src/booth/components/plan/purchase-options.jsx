// The products that a booth can buy, and every state of buying or restoring one.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Banner, ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { OptionCards } from '#booth/components/common/option-cards.jsx'
import { Spinner } from '#booth/components/common/spinner.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { useServices } from '#booth/hooks/use-services.js'
import { useProductsQuery } from '#booth/store/account-queries.js'
import { selectUpgrade } from '#booth/store/upgrade.js'
import { PRODUCTS } from '#shared/plans/plans.js'
import { SPACE } from '#shared/theme/tokens.js'

import { usePurchase } from './use-purchase.js'

function ProductPicker ({ products, onDismiss }) {
  const { t } = useTranslation()
  const { isPurchasePending } = useSelector(selectUpgrade)
  const { purchaseProduct, restorePurchase, lastStatus, isPending, error } = usePurchase()
  const [selectedId, setSelectedId] = useState(products[0].productId)
  const pricesById = Object.fromEntries(products.map(({ productId, priceText }) => [productId, priceText]))

  function renderCard ({ value: productId, color }) {
    return (
      <>
        <AppText variant='label' color='textMuted'>{t(`plan.products.${productId}.period`)}</AppText>
        <AppText variant='headline' color={color}>{pricesById[productId]}</AppText>
      </>
    )
  }

  return (
    <View style={styles.picker}>
      <OptionCards
        label={t('plan.title')}
        values={Object.keys(pricesById)}
        selectedValue={selectedId}
        onChange={setSelectedId}
        renderCard={renderCard}
      />
      <AppText variant='secondary' color='textMuted'>{t(`plan.products.${selectedId}.terms`)}</AppText>
      {isPurchasePending && <Banner icon='clock-outline' text={t('plan.purchase.pending')} />}
      {['cancelled', 'notFound'].includes(lastStatus) && <Banner icon='information-outline' text={t(`plan.purchase.${lastStatus}`)} />}
      <SubmitFooter
        label={t('plan.goPro')}
        error={error}
        isPending={isPending}
        isDisabled={isPurchasePending}
        onPress={() => purchaseProduct(selectedId)}
      />
      <ButtonRow style={styles.links}>
        <Button label={t('plan.restore')} variant='text' isDisabled={isPending} onPress={restorePurchase} />
        {onDismiss && <Button label={t('plan.notNow')} variant='text' onPress={onDismiss} />}
      </ButtonRow>
    </View>
  )
}

export function PurchaseOptions ({ boothType, onDismiss }) {
  const { t } = useTranslation()
  const { billing } = useServices().adapters
  const { data: storeProducts = [], error, isFetching, refetch } = useProductsQuery(undefined, { skip: !billing })
  const products = storeProducts.filter(({ productId }) => PRODUCTS[productId]?.boothType === boothType)

  if (isFetching) return <View style={styles.loading}><Spinner /></View>
  if (error) return <ErrorBanner error={error} onRetry={refetch} />
  if (products.length === 0) return <Banner icon='information-outline' text={t('plan.purchase.unavailable')} />
  return <ProductPicker products={products} onDismiss={onDismiss} />
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.md, paddingTop: SPACE.xs },
  links: { justifyContent: 'space-between', marginTop: -SPACE.sm },
  loading: { padding: SPACE.xxxl }
})

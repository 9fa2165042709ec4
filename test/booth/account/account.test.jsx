import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { PATHS } from '#booth/routes.js'
import { selectBooth } from '#booth/store/account.js'
import { addRecord } from '#booth/store/crate-edits.js'
import { selectIsCrateLoaded } from '#booth/store/crate.js'
import { fetchAuthMail } from '#dev/functions/auth-mail.js'
import { createClient, createOwnerClient, GUEST_BASE_URL } from '#test/booth/support/clients.js'
import { fillField, pressButton, pressControl } from '#test/booth/support/controls.js'
import { createTestAdapters, renderBooth } from '#test/booth/support/render-booth.jsx'

async function renderOwnerScreen ({ path, isPro = false, adapterOverrides }) {
  const client = await createOwnerClient()
  const adapters = { ...createTestAdapters(client), ...adapterOverrides }
  if (isPro) await adapters.billing.purchase('pro_yearly')
  const app = renderBooth({ client, adapters })
  await waitFor(() => expect(selectIsCrateLoaded(app.store.getState())).toBe(true))
  app.openPath(path)
  return { ...app, client }
}

function waitForBooth (store, expectedFields) {
  return waitFor(() => expect(selectBooth(store.getState())).toMatchObject(expectedFields))
}

test('a refused sign-in shows its error and keeps the form', async () => {
  renderBooth({ client: createClient() })
  await pressButton('Sign in')
  await fillField('Email', 'nobody@cueslip.test')
  await fillField('Password', 'wrong-password')

  await pressButton('Sign in')

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nobody@cueslip.test')
})

test('the password reset sends a link to the email typed for sign-in', async () => {
  const { email } = await createOwnerClient()
  renderBooth({ client: createClient() })
  await pressButton('Sign in')
  await fillField('Email', email)
  await pressButton('Forgot your password?')

  await pressButton('Send link')

  await screen.findByText('Check your inbox')
  expect(await fetchAuthMail()).toContainEqual(expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }))
})

test('choosing a cap stores it in the booth', async () => {
  const { store } = await renderOwnerScreen({ path: PATHS.settings })
  await pressButton(/Cues per guest/)

  await pressControl('radio', '3')

  await waitForBooth(store, { capPerGuest: 3 })
})

test('renaming the booth stores the trimmed name', async () => {
  const { store } = await renderOwnerScreen({ path: PATHS.settings })
  await pressButton(/Booth name/)
  await fillField('Booth name', ' 사이드 비 ')

  await pressButton('Save')

  await waitForBooth(store, { name: '사이드 비' })
})

test('the language that an owner chooses applies to the app and to the booth', async () => {
  const { store } = await renderOwnerScreen({ path: PATHS.settings })
  await pressButton(/Language/)

  await pressControl('radio', '日本語')

  expect(await screen.findByRole('tab', { name: '設定' })).toBeSelected()
  await waitForBooth(store, { language: 'ja' })
})

test('a pending purchase starts Pro when the store approves it', async () => {
  const { adapters: { billing } } = await renderOwnerScreen({ path: PATHS.plan })
  billing.outcome = 'pending'
  await pressControl('radio', /Monthly/)
  await pressButton('Go Pro')
  await screen.findByText(/waiting for approval/)

  await act(billing.approvePendingPurchase)

  expect(await screen.findByText(/Monthly · until/)).toBeOnTheScreen()
})

test('restoring an earlier purchase starts Pro', async () => {
  const { adapters, store } = await renderOwnerScreen({ path: PATHS.plan })
  adapters.billing.ownedProductId = 'pro_yearly'

  await pressButton('Restore purchase')

  await waitForBooth(store, { plan: 'pro' })
})

test('the plan screen says that purchases are unavailable when the app has no Billing', async () => {
  await renderOwnerScreen({ path: PATHS.plan, adapterOverrides: { billing: null } })

  expect(await screen.findByText(/Purchases aren’t available/)).toBeOnTheScreen()
})

test('saving an accent color stores it in the booth', async () => {
  const { store } = await renderOwnerScreen({ path: PATHS.accentColor, isPro: true })
  await fillField('Hex code', '2CC5C9')

  await pressButton('Save')

  await waitForBooth(store, { accentColor: '#2cc5c9' })
})

test('saving an empty tip link removes it from the booth', async () => {
  const { client, store, openPath } = await renderOwnerScreen({ path: PATHS.settings, isPro: true })
  await act(() => client.backend.callFunction('setTipUrl', { tipUrl: 'https://pay.example/side-b' }))
  await screen.findByText('pay.example')
  openPath(PATHS.tipLink)
  await fillField('Payment link', '')

  await pressButton('Save')

  await waitForBooth(store, { tipUrl: null })
})

test('inviting staff opens the share sheet with the invited email', async () => {
  const { adapters } = await renderOwnerScreen({ path: PATHS.staff, isPro: true })
  await pressButton('Invite staff')
  await fillField('Email', 'haru@cueslip.test')

  await pressButton('Invite and share')

  await waitFor(() => expect(adapters.share.sharedItems).toEqual([{ text: expect.stringContaining('haru@cueslip.test') }]))
})

test('exporting the crate opens the share sheet with a CSV file', async () => {
  const { adapters, store } = await renderOwnerScreen({ path: PATHS.settings, isPro: true })
  await act(() => store.dispatch(addRecord({ fields: { artist: 'Sade', title: 'Promise' } })))

  await pressButton(/Export crate/)

  expect(adapters.share.sharedItems).toMatchObject([{ mimeType: 'text/csv', text: expect.stringContaining('Sade,Promise') }])
})

test('signing out past the warning of an unsent edit removes the booth from the phone', async () => {
  const { adapters, store, client } = await renderOwnerScreen({ path: PATHS.settings })
  act(() => adapters.network.setHasNetwork(false))
  await act(() => store.dispatch(addRecord({ fields: { artist: 'Sade', title: 'Promise' } })))
  await pressButton(/Sign out/)
  await screen.findByText(/1 crate edit hasn’t been sent/)

  await userEvent.press(screen.getByLabelText('Sign out'))

  await screen.findByRole('button', { name: 'Create a booth' })
  await waitFor(() => expect([...adapters.storage.valuesByKey].flat().filter((text) => text.includes(client.boothId))).toEqual([]))
})

test.each([
  { passwordKind: 'the right', getPassword: (client) => client.password, expectedText: 'Create a booth' },
  { passwordKind: 'a wrong', getPassword: () => 'wrong-password', expectedText: 'That email and password don’t match.' }
])('deleting the booth with $passwordKind password shows "$expectedText"', async ({ getPassword, expectedText }) => {
  const { client } = await renderOwnerScreen({ path: PATHS.deleteAccount })
  await fillField('Password', getPassword(client))
  await pressButton('Delete booth')

  await pressButton('Delete for good')

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('Settings shows the link of the TV display', async () => {
  const { store } = await renderOwnerScreen({ path: PATHS.settings })

  await pressButton('TV display')

  expect(await screen.findByText(`${GUEST_BASE_URL}/b/${selectBooth(store.getState()).qrSlug}/display`)).toBeOnTheScreen()
})

import { screen, userEvent } from '@testing-library/react-native'

import { createOwnerClient } from '#test/booth/support/clients.js'
import { pressButton, pressControl } from '#test/booth/support/controls.js'
import { renderBooth } from '#test/booth/support/render-booth.jsx'

async function openScreen (path) {
  const booth = renderBooth({ client: await createOwnerClient() })
  await screen.findByRole('tab', { name: 'Crate' })
  booth.openPath(path)
  return booth
}

async function pickCsvFile (text) {
  const { adapters } = await openScreen('/add/csv')
  adapters.documentPicker.queuedResults.push({ name: 'crate.csv', base64: Buffer.from(text).toString('base64') })
  await pressButton('Choose a file')
}

test('a file with no header is imported once its columns are chosen', async () => {
  await pickCsvFile('LP;Fela Kuti;Zombie\nLP;Steely Dan;Aja')

  await pressButton(/^Artist/)
  await pressControl('radio', /Fela Kuti/)
  await pressButton(/^Album title/)
  await pressControl('radio', /Zombie/)
  await pressButton('Import 2 records')

  expect(await screen.findByRole('button', { name: /^Aja · Steely Dan/ })).toBeOnTheScreen()
})

test('a skipped row is added by hand', async () => {
  await pickCsvFile('artist,title\nFela Kuti,Zombie\n,Aja')
  await pressButton('Import 1 record')

  await pressButton(/No artist/)
  await userEvent.paste(await screen.findByLabelText('Artist'), 'Steely Dan')
  await pressButton('Add to crate')

  expect(await screen.findByRole('button', { name: /^Aja · Steely Dan/ })).toBeOnTheScreen()
})

test('a private playlist is imported from the operator’s YouTube account', async () => {
  await openScreen('/add/playlist/youtube')

  await pressButton('Connect YouTube')
  await pressControl('radio', /City Pop Drive/)
  await pressButton('Import playlist')

  expect(await screen.findByText('5 records')).toBeOnTheScreen()
})

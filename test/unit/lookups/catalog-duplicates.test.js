import { expect, onTestFinished, test } from 'vitest'

import { selectDuplicateRecordId } from '#booth/store/catalog.js'
import { documentsReceived } from '#booth/store/crate.js'
import { startCratePhone } from '#test/support/crate-phone.js'
import { createRecords } from '#test/unit/crate/support.js'

const SELF_TITLED = { artist: 'Weezer', title: 'Weezer' }

test.each([[1994, 'record-0'], [2001, 'record-1'], [2008, undefined]])('a self-titled result of %i duplicates %s', (year, expectedId) => {
  const phone = startCratePhone({ boothId: 'booth' })
  onTestFinished(phone.stopSync)
  const documents = createRecords([{ ...SELF_TITLED, year: 1994 }, { ...SELF_TITLED, year: 2001 }])
  phone.dispatch(documentsReceived({ collectionName: 'records', documents }))

  expect(phone.select((state) => selectDuplicateRecordId(state, { ...SELF_TITLED, year }))).toBe(expectedId)
})

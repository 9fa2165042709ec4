import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { TextEntrySheet } from '#booth/components/crate/text-entry-sheet.jsx'
import { createSet } from '#booth/store/crate-edits.js'
import { selectIsAtLimit } from '#booth/store/crate.js'
import { upgradeOpened } from '#booth/store/upgrade.js'
import { setNameSchema } from '#shared/schemas/crate-edits.js'

/**
 * Returns `{ startNewSet, newSetSheet }`. startNewSet asks for the name of a set of recordIds, or opens the upgrade
 * sheet at the plan's limit. onCreated gets the id of the new set.
 */
export function useNewSetSheet ({ recordIds, onCreated }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isAtLimit = useSelector((state) => selectIsAtLimit(state, 'sets'))
  const [isOpen, setIsOpen] = useState(false)

  const newSetSheet = (
    <TextEntrySheet
      isOpen={isOpen}
      title={t('crate.sets.new')}
      label={t('crate.sets.name')}
      hintText={t('crate.sets.nameHint')}
      schema={setNameSchema}
      submitLabel={t('crate.sets.create')}
      onSave={(name) => dispatch(createSet({ name, recordIds }))}
      onSaved={onCreated}
      onClose={() => setIsOpen(false)}
    />
  )
  return { startNewSet: () => isAtLimit ? dispatch(upgradeOpened('sets')) : setIsOpen(true), newSetSheet }
}

import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { MissingScreen } from '#booth/components/crate/missing-screen.jsx'
import { selectRecordById } from '#booth/store/crate.js'

/** Renders Content with the record that the route names, or says that it is gone. */
export function RouteRecord ({ Content }) {
  const { recordId } = useParams()
  const record = useSelector((state) => selectRecordById(state, recordId))
  return record ? <Content record={record} /> : <MissingScreen kind='record' />
}

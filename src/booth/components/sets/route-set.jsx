import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { MissingScreen } from '#booth/components/crate/missing-screen.jsx'
import { selectSetById } from '#booth/store/crate.js'

/** Renders Content with the set that the route names, or says that it is gone. */
export function RouteSet ({ Content }) {
  const { setId } = useParams()
  const set = useSelector((state) => selectSetById(state, setId))
  return set ? <Content set={set} /> : <MissingScreen kind='set' />
}

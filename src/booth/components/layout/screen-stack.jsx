// Renders every open screen, so that going back finds the list below with its scroll position and input.

import { memo, useCallback, useMemo, useState } from 'react'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useRoutes } from 'react-router-native'

import { DiscardSheet } from '#booth/components/common/discard-sheet.jsx'
import { NowPlayingStrip } from '#booth/components/cue/now-playing-strip.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { ScreenContext } from '#booth/hooks/use-screen.js'
import { useServices } from '#booth/hooks/use-services.js'
import { PATHS } from '#booth/routes.js'
import { getScreenRoutes } from '#booth/screens/screen-routes.js'
import { selectIsOwner } from '#booth/store/account.js'
import { dirtyStateChanged, screenClosed, screenOpened, selectIsScreenDirty, selectScreenEntries } from '#booth/store/navigation.js'
import { createStylesHook } from '#booth/theme/theme.js'

import { TabBar } from './tab-bar.jsx'

function RoutedScreen ({ entry }) {
  const isOwner = useSelector(selectIsOwner)
  const { hasTwoPanes } = useLayout()
  const routes = useMemo(() => getScreenRoutes({ isOwner, hasTwoPanes }), [isOwner, hasTwoPanes])
  return useRoutes(routes, entry)
}

const StackEntry = memo(function StackEntry ({ entry, isRoot, isFocused }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const { StackItem } = useServices().adapters.screenStack
  const hasTabBar = !useLayout().hasTwoPanes && isRoot
  const isDirty = useSelector((state) => selectIsScreenDirty(state, entry.key))
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const isCueTab = entry.pathname === PATHS.cue

  const setIsDirty = useCallback((value) => dispatch(dirtyStateChanged({ key: entry.key, isDirty: value })), [dispatch, entry.key])
  const closeScreen = useCallback(() => dispatch(screenClosed(entry.key)), [dispatch, entry.key])
  const goBack = useCallback(() => {
    if (isRoot) dispatch(screenOpened({ location: { pathname: PATHS.cue } }))
    else if (isDirty) setIsConfirmingDiscard(true)
    else closeScreen()
  }, [dispatch, isRoot, isDirty, closeScreen])

  const screen = useMemo(() => (
    { isFocused, isRoot, hasBottomInset: !hasTabBar, goBack: isCueTab ? null : goBack, closeScreen, setIsDirty }
  ), [isFocused, isRoot, hasTabBar, isCueTab, goBack, closeScreen, setIsDirty])

  return (
    <StackItem screenId={entry.key} isFocused={isFocused} isDismissPrevented={isDirty} onDismiss={closeScreen} onDismissPrevented={goBack}>
      <View style={styles.screen}>
        <ScreenContext value={screen}><RoutedScreen entry={entry} /></ScreenContext>
        {hasTabBar && !isCueTab && <NowPlayingStrip />}
        {hasTabBar && <TabBar />}
      </View>
      <DiscardSheet isOpen={isConfirmingDiscard} onConfirm={closeScreen} onClose={() => setIsConfirmingDiscard(false)} />
    </StackItem>
  )
})

export function ScreenStack () {
  const { Stack } = useServices().adapters.screenStack
  const entries = useSelector(selectScreenEntries)
  // Keying the stack by its root makes a change of tab immediate, where a push or a pop slides.
  return (
    <Stack key={entries[0].key}>
      {entries.map((entry, index) => (
        <StackEntry key={entry.key} entry={entry} isRoot={index === 0} isFocused={index === entries.length - 1} />
      ))}
    </Stack>
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background }
}))

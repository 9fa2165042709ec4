import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native'
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import Toast from 'react-native-toast-message'

import { AppText } from '#booth/components/common/app-text.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useSheetPresentation } from '#booth/components/common/use-sheet-presentation.js'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useAnnouncement } from '#booth/hooks/use-announcement.js'
import { useLiveQuery } from '#booth/hooks/use-live-data.js'
import { usePagedQuery } from '#booth/hooks/use-paged-query.js'
import { ScreenContext, useHardwareBack } from '#booth/hooks/use-screen.js'
import { ColorsContext } from '#booth/theme/theme.js'
import { getThemeColors } from '#shared/theme/theme-colors.js'

jest.mock('#booth/hooks/use-live-data.js', () => ({ useLiveQuery: jest.fn() }))

afterEach(() => {
  jest.clearAllMocks()
  jest.restoreAllMocks()
})

function CoveredScreen ({ children }) {
  return <ScreenContext value={{ isFocused: false }}>{children}</ScreenContext>
}

describe('useAnnouncement', () => {
  const getAnnouncedTexts = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text)

  test('announces each new text once on iOS', () => {
    const { rerender } = renderHook(useAnnouncement, { initialProps: '1 waiting' })

    for (const text of ['1 waiting', '2 waiting', null]) rerender(text)

    expect(getAnnouncedTexts()).toEqual(['1 waiting', '2 waiting'])
  })

  test('announces nothing from a covered screen', () => {
    renderHook(useAnnouncement, { initialProps: '1 waiting', wrapper: CoveredScreen })

    expect(getAnnouncedTexts()).toEqual([])
  })
})

test('useHardwareBack calls the latest onBack through its first subscription', () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  const latestOnBack = jest.fn()
  const { rerender } = renderHook(useHardwareBack, { initialProps: jest.fn() })
  rerender(latestOnBack)

  const [[, firstListener]] = addListener.mock.calls
  firstListener()

  expect(latestOnBack).toHaveBeenCalledTimes(1)
})

describe('useSheetPresentation', () => {
  function renderTwoSheets (initialProps) {
    const { result, rerender } = renderHook((openStates) => openStates.map(useSheetPresentation), { initialProps })
    return { result, rerender, getVisibilities: () => result.current.map((sheet) => sheet.isVisible) }
  }

  test('shows the later of two sheets that open in one render', () => {
    expect(renderTwoSheets([true, true]).getVisibilities()).toEqual([false, true])
  })

  test('does not show a reopened sheet while it is still leaving the screen', () => {
    const { rerender, getVisibilities } = renderTwoSheets([true, false])
    rerender([false, false])

    rerender([true, false])

    expect(getVisibilities()).toEqual([false, false])
  })

  test('shows a second sheet only after the first has left the screen', () => {
    const { result, rerender, getVisibilities } = renderTwoSheets([true, false])
    rerender([false, true])
    expect(getVisibilities()).toEqual([false, false])

    act(() => result.current[0].reportHidden())

    expect(getVisibilities()).toEqual([false, true])
  })
})

test('usePagedQuery continues past pages that have no listed document', () => {
  const documents = Array.from({ length: 100 }, (_, index) => ({ id: index }))
  useLiveQuery.mockImplementation(({ maxCount }) => ({ data: documents.slice(0, maxCount) }))

  const { result } = renderHook(() => usePagedQuery({ path: 'sessions' }, { isListed: ({ id }) => id === 99 }))

  expect(result.current.data).toEqual([{ id: 99 }])
})

test('showToast moves the toast to the top while the keyboard is open', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true)
  const showSpy = jest.spyOn(Toast, 'show')

  showToast({ text: 'Saved' })

  expect(showSpy).toHaveBeenCalledWith(expect.objectContaining({ position: 'top' }))
})

test('ScreenScroll keeps a focused field above the footer as well as the keyboard', () => {
  const footerHeight = 120
  render(
    <ColorsContext value={getThemeColors({ colorScheme: 'dark' })}>
      <Screen title='Form' footer={<AppText>Save</AppText>}><ScreenScroll /></Screen>
    </ColorsContext>
  )

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: footerHeight } } })

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(footerHeight)
})

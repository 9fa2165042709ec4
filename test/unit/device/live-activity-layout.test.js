import { expect, test } from 'vitest'

import { getLiveContent, getOngoingNotificationText } from '#booth/device/live-content.js'
import { SCHEME_COLORS } from '#shared/theme/tokens.js'

import { createTranslator } from './translations.js'
import { createLayoutRenderer } from './widget-runtime.js'

const renderLayout = await createLayoutRenderer()

function createContent ({ language, ...fields } = {}) {
  return getLiveContent({
    t: createTranslator(language),
    colors: SCHEME_COLORS.dark,
    boothName: 'Side B',
    playingCue: { title: 'Rumours', trackTitle: 'Dreams', artist: 'Fleetwood Mac' },
    waitingCount: 6,
    isOnline: true,
    updatedAtMs: new Date(2027, 0, 9, 22, 41).getTime(),
    ...fields
  })
}

function getNodes (node) {
  return node ? [node, ...[node.props.children].flat().flatMap(getNodes)] : []
}

function renderTexts ({ isStale = false, ...fields } = {}) {
  const trees = Object.entries(renderLayout(createContent(fields), { isStale }))
  return Object.fromEntries(trees.map(([name, tree]) => [name, getNodes(tree).flatMap((node) => node.props.text ?? node.props.systemName ?? [])]))
}

test('every presentation shows its part of the record now playing and the waiting count', () => {
  expect(renderTexts()).toEqual({
    banner: ['record.circle', 'NOW PLAYING', 'Dreams', 'Fleetwood Mac', '6', 'WAITING'],
    bannerSmall: ['record.circle', '6 waiting', 'Dreams', 'Fleetwood Mac'],
    compactLeading: ['record.circle'],
    compactTrailing: ['6'],
    minimal: ['6'],
    expandedLeading: ['record.circle'],
    expandedTrailing: ['6', 'WAITING'],
    expandedBottom: ['NOW PLAYING', 'Dreams', 'Fleetwood Mac']
  })
})

test.each([['ko', '6곡 대기'], ['ja', '6曲待ち']])('the watch shows the waiting count in %s', (language, expected) => {
  expect(renderTexts({ language }).bannerSmall).toContain(expected)
})

test('with nothing playing, the Lock Screen names the booth and shows a count of 0', () => {
  expect(renderTexts({ playingCue: null, waitingCount: 0 }).banner).toEqual(['record.circle', 'SIDE B', 'Nothing playing', '0', 'WAITING'])
})

test.each([{ isOnline: false }, { isStale: true }])('with %o, the larger presentations show the updated time', (fields) => {
  const withUpdatedTime = expect.arrayContaining(['Updated 22:41'])

  expect(renderTexts(fields)).toMatchObject({ banner: withUpdatedTime, bannerSmall: withUpdatedTime, expandedBottom: withUpdatedTime })
})

test('the longest texts stay within the 4 KB that ActivityKit accepts', () => {
  const longestText = '👩‍👩‍👧‍👦'.repeat(300)
  const content = createContent({ language: 'ja', playingCue: { title: longestText, trackTitle: null, artist: longestText } })

  expect(Buffer.byteLength(JSON.stringify({ props: JSON.stringify(content) }))).toBeLessThan(4096)
})

test('the Android notification shows the same values', () => {
  expect(getOngoingNotificationText(createContent({ isOnline: false }))).toEqual({
    title: 'Dreams · Fleetwood Mac',
    body: '6 waiting · Updated 22:41'
  })
})

test('markup in a title stays text in the Android notification', () => {
  const content = createContent({ playingCue: { title: '<b>Loud</b>', trackTitle: null, artist: 'Sam & Dave' } })

  expect(getOngoingNotificationText(content).title).toBe('&lt;b&gt;Loud&lt;/b&gt; · Sam &amp; Dave')
})

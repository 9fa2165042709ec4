import { beforeEach, expect, test, vi } from 'vitest'

import { createLiveActivityController, LIVE_REFRESH_INTERVAL_MS } from '#booth/device/live-activity-controller.js'

const HOUR_MS = 60 * 60_000

let liveActivity, onError, controller

beforeEach(() => {
  liveActivity = { startActivity: vi.fn(async () => true), updateActivity: vi.fn(), endActivity: vi.fn() }
  onError = vi.fn()
  controller = createLiveActivityController({ liveActivity, onError })
})

function showContent (options) {
  return controller.showContent({ getContent: (updatedAtMs) => ({ updatedAtMs }), isOnline: true, isForeground: true, nowMs: 0, ...options })
}

test('the first content starts the activity and the next updates it', async () => {
  await Promise.all([showContent(), showContent()])

  expect(liveActivity.startActivity).toHaveBeenCalledOnce()
  expect(liveActivity.updateActivity).toHaveBeenCalledOnce()
})

test('the activity is not started from the background', async () => {
  await showContent({ isForeground: false })

  expect(liveActivity.startActivity).not.toHaveBeenCalled()
  expect(liveActivity.updateActivity).not.toHaveBeenCalled()
})

test('an old activity is restarted in the foreground, before the 8-hour limit', async () => {
  await showContent()
  await showContent({ nowMs: 3 * HOUR_MS })

  expect(liveActivity.startActivity).toHaveBeenCalledTimes(2)
})

test('an old activity is only updated in the background', async () => {
  await showContent()
  await showContent({ nowMs: 3 * HOUR_MS, isForeground: false })

  expect(liveActivity.updateActivity).toHaveBeenCalledOnce()
})

test('the content becomes stale after one missed refresh', async () => {
  await showContent()

  const { staleAtMs } = liveActivity.startActivity.mock.lastCall[0]
  expect(staleAtMs).toBeGreaterThan(LIVE_REFRESH_INTERVAL_MS)
  expect(staleAtMs).toBeLessThan(2 * LIVE_REFRESH_INTERVAL_MS)
})

test('offline, the updated time stays at the last time online', async () => {
  await showContent({ nowMs: 1000 })
  await showContent({ nowMs: HOUR_MS, isOnline: false })

  expect(liveActivity.updateActivity.mock.lastCall[0].content).toEqual({ updatedAtMs: 1000 })
})

test('a start that the system refused is tried again', async () => {
  liveActivity.startActivity.mockResolvedValueOnce(false)

  await showContent()
  await showContent()

  expect(liveActivity.startActivity).toHaveBeenCalledTimes(2)
})

test('a native error is reported and does not block the next call', async () => {
  const error = new Error('ActivityKit failed')
  liveActivity.startActivity.mockRejectedValueOnce(error)

  await Promise.all([showContent(), controller.endActivity()])

  expect(onError).toHaveBeenCalledWith(error)
  expect(liveActivity.endActivity).toHaveBeenCalledOnce()
})

test('the next session starts a new activity', async () => {
  await Promise.all([showContent(), controller.endActivity(), showContent()])

  expect(liveActivity.startActivity).toHaveBeenCalledTimes(2)
})

// The iOS Live Activity, which also appears in the Dynamic Island and on a paired watch.

import { createLiveActivity } from 'expo-widgets'

import { getLiveActivityLayout } from './live-activity-layout.jsx'

export function createIosLiveActivity () {
  const factory = createLiveActivity('Booth', getLiveActivityLayout)

  async function endActivity () {
    await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')))
  }

  return {
    /** Replaces any running activity. Resolves to false when the operator has turned Live Activities off. */
    async startActivity ({ content, staleAtMs }) {
      await endActivity()
      try {
        factory.start(content, undefined, new Date(staleAtMs))
        return true
      } catch (error) {
        if (error.code === 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED') return false
        throw error
      }
    },

    async updateActivity ({ content, staleAtMs }) {
      await Promise.all(factory.getInstances().map((activity) => activity.update(content, new Date(staleAtMs))))
    },

    endActivity
  }
}

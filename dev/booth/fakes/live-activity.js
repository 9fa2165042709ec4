/** getContent returns what the lock screen would show, or null. */
export function createFakeLiveActivity () {
  let shownContent = null
  return {
    async startActivity ({ content }) {
      shownContent = content
      return true
    },
    async updateActivity ({ content }) { shownContent &&= content },
    async endActivity () { shownContent = null },
    getContent: () => shownContent
  }
}

/** Records what reaches the share sheet. onShare, when set, also receives each item. */
export function createFakeShare () {
  async function recordShare (item) {
    share.sharedItems.push(item)
    share.onShare?.(item)
  }

  const share = { sharedItems: [], onShare: null, shareText: recordShare, shareTextFile: recordShare, shareFiles: recordShare }
  return share
}

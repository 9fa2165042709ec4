/** Waits until the preview's share sheet has opened itemCount times, and returns the last item. */
export async function waitForSharedItem ({ page, itemCount = 1 }) {
  const itemHandle = await page.waitForFunction((index) => (
    globalThis.cueslipPreview.adapters.share.sharedItems[index]
  ), itemCount - 1, { timeout: 60_000 })
  return itemHandle.jsonValue()
}

export async function readDataUri (dataUri) {
  const response = await fetch(dataUri)
  return Buffer.from(await response.arrayBuffer())
}

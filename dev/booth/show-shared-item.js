// Stands in for the share sheet in the browser preview: a dialog with what the app shared.

function createElement (tagName, properties) {
  return Object.assign(document.createElement(tagName), properties)
}

function createItemElements ({ text, uris, fileName, mimeType }) {
  if (uris) return uris.map((href, index) => createElement('a', { href, download: `cueslip-${index + 1}`, textContent: `Download file ${index + 1}` }))
  if (fileName) return [createElement('a', { href: URL.createObjectURL(new Blob([text], { type: mimeType })), download: fileName, textContent: `Download ${fileName}` })]
  return [/^https?:\S+$/.test(text) ? createElement('a', { href: text, target: '_blank', textContent: text }) : createElement('p', { textContent: text })]
}

export function showSharedItem (item) {
  const dialog = createElement('dialog', { onclose: () => dialog.remove() })
  dialog.append(
    createElement('strong', { textContent: 'On a phone, the share sheet opens with:' }),
    ...createItemElements(item),
    createElement('button', { textContent: 'Close', onclick: () => dialog.close() })
  )
  document.body.append(dialog)
  dialog.showModal()
}

// Reads ESC/POS bytes as a printer would. It throws on any command that a ticket should not contain.

const RASTER_HEADER_LENGTH = 8
const COMMANDS_BY_PREFIX = {
  '1b40': { name: 'initialize', length: 2 },
  '1c2e': { name: 'singleByteMode', length: 2 },
  '1b4d': { name: 'font', length: 3 },
  '1b74': { name: 'codePage', length: 3 },
  '1d21': { name: 'size', length: 3 },
  '1d56': { name: 'cut', length: 3 },
  '1d76': { name: 'raster', length: RASTER_HEADER_LENGTH }
}

/** Returns `{ lines, images, commandNames }`. */
export function parseTicket (ticketBytes) {
  const buffer = Buffer.from(ticketBytes)
  const images = []
  const commandNames = []
  let text = ''

  for (let offset = 0; offset < buffer.length;) {
    const character = buffer.toString('latin1', offset, offset + 1)
    if (/[\n -~]/.test(character)) {
      text += character
      offset += 1
      continue
    }
    const prefix = buffer.toString('hex', offset, offset + 2)
    const command = COMMANDS_BY_PREFIX[prefix]
    if (!command) throw new Error(`Unexpected prefix=${prefix} at offset=${offset}`)
    commandNames.push(command.name)
    offset += command.length

    if (command.name === 'raster') {
      const bytesPerRow = buffer.readUInt16LE(offset - 4)
      const height = buffer.readUInt16LE(offset - 2)
      images.push({ bytesPerRow, height, bytes: ticketBytes.slice(offset, offset + bytesPerRow * height) })
      offset += bytesPerRow * height
    }
  }
  return { lines: text.split('\n').filter((line) => /[^-]/.test(line)), images, commandNames }
}

// A receipt printer in memory, behind the part of the socket interface that the app uses.

const RESPONSE_DELAY_MS = 30
const DLE = 0x10
const STATUS_BYTES = { ready: 0x16, outOfPaper: 0x1e }

/** condition is 'ready', 'outOfPaper' or 'unreachable'. tickets holds the bytes of each printed ticket. */
export function createFakePrinterSocket () {
  function createConnection () {
    const listenersByEvent = new Map()
    const addListener = (eventName, listener) => listenersByEvent.set(eventName, listener)
    const emitEvent = (eventName, value) => setTimeout(() => listenersByEvent.get(eventName)(value), RESPONSE_DELAY_MS)

    if (printerSocket.condition === 'unreachable') emitEvent('error', new Error('ECONNREFUSED'))
    else emitEvent('connect')

    const socket = {
      destroyed: false,
      on: addListener,
      once: addListener,
      write (bytes, encoding, onWritten) {
        if (bytes[0] === DLE) emitEvent('data', [STATUS_BYTES[printerSocket.condition]])
        else printerSocket.tickets.push(bytes)
        onWritten()
      },
      destroy () { socket.destroyed = true }
    }
    return socket
  }

  const printerSocket = { condition: 'ready', tickets: [], createConnection }
  return printerSocket
}

import TcpSocket from 'react-native-tcp-socket'

/** The sockets have the interface of node:net, which the tests pass instead. */
export const printerSocket = { createConnection: (options) => TcpSocket.createConnection(options) }

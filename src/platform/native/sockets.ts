import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import TcpSocket from 'react-native-tcp-socket';
import type { Socket, Sockets } from '../Sockets';

// Bytes cross the bridge as base64. With that encoding set, the patched library passes the text
// through and quick-base64 converts it natively; the library's own decoder runs at 2 MB/s.
function adaptSocket(tcpSocket: TcpSocket.Socket): Socket {
  tcpSocket.setEncoding('base64');
  return {
    subscribe({ onData, onClose }) {
      // Each chunk has its own padding, so chunks cannot be joined before decoding.
      tcpSocket.on('data', (chunk) => onData(toByteArray(chunk as string)));
      // The library releases the native socket on `end` and `error`, ahead of `close`.
      tcpSocket.on('end', onClose);
      tcpSocket.on('error', onClose);
      tcpSocket.on('close', onClose);
    },
    write: (bytes) => tcpSocket.write(fromByteArray(bytes), 'base64'),
    close: () => tcpSocket.destroy(),
  };
}

export const nativeSockets: Sockets = {
  listen: (address, { onConnection, onFailure }) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer((tcpSocket) => onConnection(adaptSocket(tcpSocket)));
      server.once('error', reject);
      server.listen(address, () => {
        server.once('error', onFailure);
        resolve({ port: server.address()!.port, close: () => server.close() });
      });
    }),

  connect: ({ host, port, timeoutMs, isBoundToWifi }) =>
    new Promise((resolve, reject) => {
      const tcpSocket = TcpSocket.createConnection(
        { host, port, connectTimeout: timeoutMs, ...(isBoundToWifi && { interface: 'wifi' }) },
        () => resolve(adaptSocket(tcpSocket)),
      );
      tcpSocket.once('error', reject);
    }),
};

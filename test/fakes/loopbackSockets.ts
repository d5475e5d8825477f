import { once } from 'node:events';
import net from 'node:net';
import type { Socket, SocketAddress, Sockets } from '../../src/platform/Sockets';

export const LOOPBACK_ADDRESS = '127.0.0.1';

function assertLoopback({ host }: SocketAddress): void {
  if (host !== LOOPBACK_ADDRESS) {
    throw new RangeError(`host ${host} is not LOOPBACK_ADDRESS (${LOOPBACK_ADDRESS})`);
  }
}

function adaptSocket(tcpSocket: net.Socket): Socket {
  return {
    subscribe({ onData, onClose }) {
      tcpSocket.on('data', onData).on('end', onClose).on('error', onClose).on('close', onClose);
    },
    write(bytes) {
      if (!tcpSocket.writable) {
        throw new Error('Socket is closed.');
      }
      tcpSocket.write(bytes);
    },
    close: () => tcpSocket.destroy(),
  };
}

/** Real TCP, on the loopback interface only. */
export const loopbackSockets: Sockets = {
  async listen(address, { onConnection, onFailure }) {
    assertLoopback(address);
    const server = net.createServer((tcpSocket) => onConnection(adaptSocket(tcpSocket)));
    await once(server.listen(address), 'listening');
    server.once('error', onFailure);
    return { port: (server.address() as net.AddressInfo).port, close: () => server.close() };
  },

  async connect({ host, port }) {
    assertLoopback({ host, port });
    const tcpSocket = net.connect({ host, port });
    await once(tcpSocket, 'connect');
    return adaptSocket(tcpSocket);
  },
};

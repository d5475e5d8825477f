import type {
  ConnectOptions,
  ServerHandlers,
  Socket,
  SocketAddress,
  Sockets,
  SocketServer,
} from '../../src/platform/Sockets';
import { FakeSocket, type SocketLink } from './FakeSocket';

const FIRST_EPHEMERAL_PORT = 50_000;

export type Direction = 'toServer' | 'toClient';

/** An in-memory network, shared by the phones that are given the same instance. */
export class FakeNetwork implements Sockets {
  readonly handlersByPort = new Map<number, ServerHandlers>();
  readonly connectAttempts: ConnectOptions[] = [];
  readonly createdSockets: FakeSocket[] = [];
  /** Refuses each connection attempt that it accepts. */
  shouldRefuseConnection: (options: ConnectOptions) => boolean = () => false;
  /** Replace it to split, record, alter or drop what later connections carry. */
  interceptLink: (link: SocketLink, direction: Direction) => SocketLink = (link) => link;
  private nextEphemeralPort = FIRST_EPHEMERAL_PORT;

  async listen(address: SocketAddress, handlers: ServerHandlers): Promise<SocketServer> {
    const port = address.port || this.nextEphemeralPort++;
    if (this.handlersByPort.has(port)) {
      throw new Error(`bind failed: EADDRINUSE, port ${port}`);
    }
    this.handlersByPort.set(port, handlers);
    return { port, close: () => this.closeServer(port) };
  }

  async connect(options: ConnectOptions): Promise<Socket> {
    this.connectAttempts.push(options);
    const handlers = this.handlersByPort.get(options.port);
    if (!handlers || this.shouldRefuseConnection(options)) {
      throw new Error(`connect failed: ECONNREFUSED, port ${options.port}`);
    }
    const clientSocket: FakeSocket = this.createSocket('toServer', () => serverSocket);
    const serverSocket: FakeSocket = this.createSocket('toClient', () => clientSocket);
    handlers.onConnection(serverSocket);
    return clientSocket;
  }

  failServer(port: number): void {
    const handlers = this.handlersByPort.get(port);
    this.closeServer(port);
    handlers?.onFailure();
  }

  private closeServer(port: number): void {
    if (!this.handlersByPort.delete(port)) {
      throw new Error(`No server socket with port ${port}`);
    }
  }

  private createSocket(direction: Direction, getPeer: () => FakeSocket): FakeSocket {
    const link: SocketLink = {
      sendData: (bytes) => getPeer().receiveData(bytes),
      sendClose: () => getPeer().receiveClose(),
    };
    const socket = new FakeSocket(this.interceptLink(link, direction));
    this.createdSockets.push(socket);
    return socket;
  }
}

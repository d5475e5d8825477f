import { readFrame } from '../../../data/frames/frameCodec';
import type { CipherKey } from '../../../platform/Cipher';
import type { ServerHandlers, Socket, Sockets, SocketServer } from '../../../platform/Sockets';
import { Connection } from './Connection';
import { EncryptedStream } from './EncryptedStream';
import { helloSchema } from './frames';
import { CODE_LIFETIME_MS, MAX_HELLO_BYTES, PREFERRED_PORT } from './protocolLimits';
import { TransferError } from './TransferError';

/** Beyond this the oldest is closed, so that silent connections cannot keep the receiver out. */
export const MAX_PENDING_CONNECTION_COUNT = 8;

export interface PairedReceiver {
  stream: EncryptedStream;
  deviceName: string;
}

interface PendingWait {
  resolve: (receiver: PairedReceiver) => void;
  reject: (error: TransferError) => void;
}

/**
 * Admits the first connection whose hello has the right key and code, and closes every other.
 * The port stays open after that, and after expiry, so a late phone learns that its code is spent.
 */
export class PairingServer {
  readonly expiresAtMs = Date.now() + CODE_LIFETIME_MS;
  private readonly pendingConnections = new Set<Connection>();
  private server: SocketServer | null = null;
  private pendingWait: PendingWait | null = null;
  private expiryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly code: string,
    private readonly key: CipherKey,
  ) {}

  /** Resolves with the port. */
  async listen(sockets: Sockets, host: string): Promise<number> {
    const handlers: ServerHandlers = {
      onConnection: (socket) => this.handleConnection(socket),
      onFailure: () => {
        this.server = null;
        this.stopWaiting(new TransferError('disconnected', `the server on host ${host} failed`));
      },
    };
    this.server = await sockets
      .listen({ host, port: PREFERRED_PORT }, handlers)
      .catch(() => sockets.listen({ host, port: 0 }, handlers));
    return this.server.port;
  }

  waitForReceiver(): Promise<PairedReceiver> {
    return new Promise((resolve, reject) => {
      this.pendingWait = { resolve, reject };
      this.expiryTimer = setTimeout(() => this.expire(), this.expiresAtMs - Date.now());
    });
  }

  /** Leaves the admitted receiver's connection open. */
  close(): void {
    this.stopWaiting(new TransferError('cancelled', 'the server was closed'));
    this.server?.close();
    this.server = null;
  }

  private async handleConnection(socket: Socket): Promise<void> {
    const connection = new Connection(socket);
    if (this.pendingConnections.size >= MAX_PENDING_CONNECTION_COUNT) {
      const [oldestConnection] = this.pendingConnections;
      this.dropConnection(oldestConnection!);
    }
    this.pendingConnections.add(connection);

    const stream = new EncryptedStream(connection, this.key, 'sender');
    const hello = await readFrame(stream, helloSchema, MAX_HELLO_BYTES).catch(() => null);
    // Timers do not run while the app is suspended.
    if (Date.now() >= this.expiresAtMs) {
      this.expire();
    }
    if (this.pendingWait && hello?.code === this.code) {
      this.pendingConnections.delete(connection);
      this.pendingWait.resolve({ stream, deviceName: hello.deviceName });
      this.clearWait();
    } else {
      this.dropConnection(connection);
    }
  }

  private dropConnection(connection: Connection): void {
    this.pendingConnections.delete(connection);
    connection.close();
  }

  private expire(): void {
    const message = `no receiver within CODE_LIFETIME_MS (${CODE_LIFETIME_MS})`;
    this.stopWaiting(new TransferError('codeExpired', message));
  }

  private stopWaiting(error: TransferError): void {
    this.pendingWait?.reject(error);
    this.clearWait();
  }

  private clearWait(): void {
    this.pendingWait = null;
    clearTimeout(this.expiryTimer);
    this.pendingConnections.forEach((connection) => this.dropConnection(connection));
  }
}

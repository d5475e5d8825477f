import type { Socket } from '../../../platform/Sockets';
import { ByteQueue } from './ByteQueue';
import { IDLE_TIMEOUT_MS } from './protocolLimits';
import { TransferError } from './TransferError';

/** Above the largest manifest, which is the most that a peer may send without waiting. */
export const MAX_BUFFERED_BYTES = 40 * 1024 ** 2;

/** Gives a Socket awaitable reads, an idle timeout, and writes that are safe after a close. */
export class Connection {
  private readonly receivedBytes = new ByteQueue();
  private isClosed = false;
  /** Once set, no more data is accepted. */
  private readError: TransferError | null = null;
  private resumeRead: (() => void) | null = null;
  private idleTimeoutMs = IDLE_TIMEOUT_MS;
  private idleTimer?: ReturnType<typeof setTimeout>;
  private lingerTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly socket: Socket) {
    socket.subscribe({ onData: (bytes) => this.handleData(bytes), onClose: () => this.close() });
  }

  /** Resolves with exactly `byteCount` bytes. Data that arrived before a close is still read. */
  async read(byteCount: number): Promise<Uint8Array> {
    await this.waitForBytes(byteCount);
    return this.receivedBytes.take(byteCount);
  }

  async waitForBytes(byteCount: number): Promise<void> {
    while (this.receivedBytes.byteCount < byteCount) {
      if (this.readError) {
        throw this.readError;
      }
      await new Promise<void>((resolve) => {
        this.resumeRead = resolve;
        this.restartIdleTimer();
      });
    }
  }

  /** Does nothing on a closed connection: the next `read` reports why it closed. */
  write(bytes: Uint8Array): void {
    if (!this.isClosed) {
      this.socket.write(bytes);
    }
  }

  /** How long a `read`, the pending one included, waits for the next byte. */
  setIdleTimeout(timeoutMs: number): void {
    this.idleTimeoutMs = timeoutMs;
    if (this.resumeRead) {
      this.restartIdleTimer();
    }
  }

  close(): void {
    clearTimeout(this.lingerTimer);
    this.stopReading(new TransferError('disconnected', 'the connection is closed'));
    if (!this.isClosed) {
      this.isClosed = true;
      this.socket.close();
    }
  }

  /** Closing drops queued writes, so this leaves it to the peer, for up to IDLE_TIMEOUT_MS. */
  closeAfterPeer(): void {
    this.stopReading(new TransferError('disconnected', 'the connection is closing'));
    if (!this.isClosed) {
      this.lingerTimer ??= setTimeout(() => this.close(), IDLE_TIMEOUT_MS);
    }
  }

  private handleData(bytes: Uint8Array): void {
    if (this.readError) {
      return;
    }
    if (this.receivedBytes.byteCount + bytes.length > MAX_BUFFERED_BYTES) {
      const message = `unread data exceeds MAX_BUFFERED_BYTES (${MAX_BUFFERED_BYTES})`;
      this.stopReading(new TransferError('invalidData', message));
      return;
    }
    this.receivedBytes.push(bytes);
    this.resumePendingRead();
  }

  private restartIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => {
      const message = `no data within idleTimeoutMs (${this.idleTimeoutMs})`;
      this.stopReading(new TransferError('timedOut', message));
    }, this.idleTimeoutMs);
  }

  private stopReading(error: TransferError): void {
    this.readError ??= error;
    this.resumePendingRead();
  }

  private resumePendingRead(): void {
    clearTimeout(this.idleTimer);
    this.resumeRead?.();
    this.resumeRead = null;
  }
}

import type { Socket, SocketHandlers } from '../../src/platform/Sockets';

/** Carries one direction of a connection to the peer's FakeSocket. */
export interface SocketLink {
  sendData(bytes: Uint8Array): void;
  sendClose(): void;
}

/** Fails as the phone's socket does: `close` drops queued writes, and a later write throws. */
export class FakeSocket implements Socket {
  isClosed = false;
  private handlers: SocketHandlers | null = null;

  constructor(private readonly link: SocketLink) {}

  subscribe(handlers: SocketHandlers): void {
    this.handlers = handlers;
  }

  write(bytes: Uint8Array): void {
    if (this.isClosed) {
      throw new Error('Socket is closed.');
    }
    this.sendUnlessClosed(bytes.slice());
  }

  close(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.link.sendClose();
    }
  }

  receiveData(bytes: Uint8Array): void {
    if (!this.isClosed) {
      this.handlers?.onData(bytes);
    }
  }

  receiveClose(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.handlers?.onClose();
    }
  }

  /** The write stays queued for longer than the caller's next few `await`s take. */
  private async sendUnlessClosed(bytes: Uint8Array): Promise<void> {
    const QUEUED_MICROTASK_COUNT = 20;
    for (let index = 0; index < QUEUED_MICROTASK_COUNT; index++) {
      await Promise.resolve();
    }
    if (!this.isClosed) {
      this.link.sendData(bytes);
    }
  }
}

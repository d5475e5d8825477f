export interface SocketAddress {
  host: string;
  port: number;
}

export interface SocketHandlers {
  onData(bytes: Uint8Array): void;
  /** The peer closed the connection, or it failed. May be called more than once. */
  onClose(): void;
}

export interface Socket {
  /** Events are not buffered, so subscribe before returning to the event loop. */
  subscribe(handlers: SocketHandlers): void;
  /** Queues `bytes`. After `close` or `onClose` it crashes the app on Android. */
  write(bytes: Uint8Array): void;
  /** Drops the writes that are still queued. */
  close(): void;
}

export interface ServerHandlers {
  onConnection(socket: Socket): void;
  /** The server failed while listening, and has closed itself. */
  onFailure(): void;
}

export interface SocketServer {
  readonly port: number;
  /** Leaves accepted sockets open. On a closed server it crashes the app on Android. */
  close(): void;
}

export interface ConnectOptions extends SocketAddress {
  timeoutMs: number;
  /** Android otherwise routes around a Wi-Fi network that has no internet access. */
  isBoundToWifi: boolean;
}

/** TCP. */
export interface Sockets {
  /** Port 0 selects any free port. Rejects when the address is in use. */
  listen(address: SocketAddress, handlers: ServerHandlers): Promise<SocketServer>;
  connect(options: ConnectOptions): Promise<Socket>;
}

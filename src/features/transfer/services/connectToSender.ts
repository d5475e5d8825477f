import type { Socket, SocketAddress, Sockets } from '../../../platform/Sockets';
import { CONNECT_TIMEOUT_MS } from './protocolLimits';
import { runOnAbort } from './runOnAbort';
import { TransferError } from './TransferError';

/** A pending attempt blocks one of the library's two threads on Android, so each is short. */
const ATTEMPT_TIMEOUT_MS = 4000;
const RETRY_DELAY_MS = 500;

/**
 * Retries with a fresh socket until CONNECT_TIMEOUT_MS, because attempts fail on iOS while its
 * local network prompt is open. Every other attempt leaves the choice of route to the system.
 */
export function connectToSender(
  sockets: Sockets,
  address: SocketAddress,
  signal: AbortSignal,
): Promise<Socket> {
  return new Promise((resolve, reject) => {
    let isSettled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const deadlineTimer = setTimeout(() => {
      const message = `no connection within CONNECT_TIMEOUT_MS (${CONNECT_TIMEOUT_MS})`;
      stopAttempts();
      reject(new TransferError('unreachable', message));
    }, CONNECT_TIMEOUT_MS);

    function stopAttempts(): void {
      isSettled = true;
      clearTimeout(retryTimer);
      clearTimeout(deadlineTimer);
    }

    async function attemptConnection(isBoundToWifi: boolean): Promise<void> {
      const options = { ...address, isBoundToWifi, timeoutMs: ATTEMPT_TIMEOUT_MS };
      const socket = await sockets.connect(options).catch(() => null);
      if (isSettled) {
        socket?.close();
      } else if (socket) {
        stopAttempts();
        resolve(socket);
      } else {
        retryTimer = setTimeout(() => attemptConnection(!isBoundToWifi), RETRY_DELAY_MS);
      }
    }

    runOnAbort(signal, () => {
      stopAttempts();
      reject(new TransferError('cancelled', 'signal was aborted while connecting'));
    });
    void attemptConnection(true);
  });
}

import type { TransferServices } from '../../src/platform/TransferServices';
import type { SocketLink } from '../../test/fakes/FakeSocket';
import type { PreviewOptions } from '../previewOptions';
import { BroadcastSockets } from './BroadcastSockets';
import { webCipher } from './webCipher';

const UNTHROTTLED_BYTES = 300_000;
const THROTTLED_BYTES_PER_SECOND = 2000;

/** For `?wifi=slow`: a transfer stays half done for long enough to look at it and cancel it. */
function throttleLink(link: SocketLink): SocketLink {
  let sentByteCount = 0;
  const getDelayMs = (): number =>
    (1000 * Math.max(0, sentByteCount - UNTHROTTLED_BYTES)) / THROTTLED_BYTES_PER_SECOND;
  return {
    sendData(bytes) {
      for (let offset = 0; offset < bytes.length; offset += THROTTLED_BYTES_PER_SECOND) {
        const packet = bytes.slice(offset, offset + THROTTLED_BYTES_PER_SECOND);
        sentByteCount += packet.length;
        setTimeout(() => link.sendData(packet), getDelayMs());
      }
    },
    sendClose: () => setTimeout(link.sendClose, getDelayMs()),
  };
}

function generateBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

export function createPreviewTransferServices(options: PreviewOptions): TransferServices {
  // The address only names a BroadcastChannel, and differs between tabs.
  const ipAddress = `192.168.${generateBytes(2).join('.')}`;
  const isWifiSlow = options.parameters.get('wifi') === 'slow';
  return {
    sockets: new BroadcastSockets(isWifiSlow ? throttleLink : undefined),
    wifi: { getIpAddress: async () => (options.isWifiOff ? null : ipAddress) },
    cipher: webCipher,
    secureRandom: { generateBytes },
  };
}

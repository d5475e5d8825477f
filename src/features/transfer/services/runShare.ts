import { type PairCode, TRANSFER_VERSION } from '../../../domain/pairCode';
import type { MediaItem } from '../../../domain/records';
import type { ShareSelection } from '../../../domain/shareSelection';
import type { EncryptedStream } from './EncryptedStream';
import type { CommittedFrame } from './frames';
import { getWifiAddress } from './getWifiAddress';
import { createOffer, type OutgoingOffer } from './manifest';
import { MediaSender, readReceiverFrame } from './MediaSender';
import { type PairedReceiver, PairingServer } from './PairingServer';
import { generatePairSecrets, importPairKey } from './pairSecrets';
import { IDLE_TIMEOUT_MS, REVIEW_TIMEOUT_MS } from './protocolLimits';
import { runOnAbort } from './runOnAbort';
import { rethrowAs, TransferError } from './TransferError';
import {
  createFailedState,
  createProgressReporter,
  type FailedState,
  type TransferContext,
  type TransferProgress,
} from './transferTask';

export type ShareState =
  | { phase: 'preparing' }
  | { phase: 'pairing'; pairCode: PairCode; expiresAtMs: number }
  | { phase: 'reviewing'; peerName: string }
  | { phase: 'transferring'; peerName: string; progress: TransferProgress }
  | { phase: 'done'; peerName: string; committed: CommittedFrame }
  | FailedState;

type ShareContext = TransferContext<ShareState>;

async function pairWithReceiver(context: ShareContext, ip: string): Promise<PairedReceiver> {
  const { services, deviceName, signal, onStateChange } = context;
  const { code, encryptionKey } = generatePairSecrets(services.secureRandom);
  const server = new PairingServer(code, await importPairKey(services.cipher, encryptionKey));
  const port = await server.listen(services.sockets, ip);
  const receiverPromise = server.waitForReceiver();
  runOnAbort(signal, () => server.close());
  onStateChange({
    phase: 'pairing',
    pairCode: {
      t: 'pair',
      ip,
      port,
      code,
      dev: deviceName,
      version: TRANSFER_VERSION,
      encryptionKey,
    },
    expiresAtMs: server.expiresAtMs,
  });
  return receiverPromise;
}

/** Sends the manifest, and resolves with the media items whose files the receiver asks for. */
async function presentOffer(stream: EncryptedStream, offer: OutgoingOffer): Promise<MediaItem[]> {
  await stream.write(offer.encodedManifest);
  await stream.flush();
  // The receiver's time starts later, once the manifest has arrived.
  stream.connection.setIdleTimeout(REVIEW_TIMEOUT_MS + IDLE_TIMEOUT_MS);
  const frame = await readReceiverFrame(stream).catch(rethrowAs({ timedOut: 'reviewTimedOut' }));
  stream.connection.setIdleTimeout(IDLE_TIMEOUT_MS);
  if (frame.type !== 'accept') {
    throw new TransferError('invalidData', `expected frame type accept, got ${frame.type}`);
  }
  return Array.from(new Set(frame.mediaIds), (mediaId) => {
    const mediaItem = offer.mediaItemById.get(mediaId);
    if (!mediaItem) {
      throw new TransferError('invalidData', `mediaId ${mediaId} is not on offer`);
    }
    return mediaItem;
  });
}

async function sendOffer(
  { store, onStateChange }: ShareContext,
  { stream, deviceName: peerName }: PairedReceiver,
  offer: OutgoingOffer,
): Promise<ShareState> {
  onStateChange({ phase: 'reviewing', peerName });
  const mediaItems = await presentOffer(stream, offer);

  const reportProgress = createProgressReporter(mediaItems, (progress) =>
    onStateChange({ phase: 'transferring', peerName, progress }),
  );
  reportProgress(0);
  const mediaSender = new MediaSender(stream, store.fileStore, reportProgress);
  for (const mediaItem of mediaItems) {
    await mediaSender.sendFile(mediaItem);
  }
  return { phase: 'done', peerName, committed: await mediaSender.finishTransfer() };
}

/** The sender's side of one pair code. Never rejects: it resolves with the final state. */
export async function runShare(
  context: ShareContext,
  selection: ShareSelection,
): Promise<ShareState> {
  const { services, store, signal, onStateChange } = context;
  let receiver: PairedReceiver | undefined;
  try {
    onStateChange({ phase: 'preparing' });
    const ipAddress = await getWifiAddress(services.wifi);
    const offer = await createOffer(store, selection);
    receiver = await pairWithReceiver(context, ipAddress);
    runOnAbort(signal, () => receiver?.stream.cancel());
    return await sendOffer(context, receiver, offer);
  } catch (error) {
    return createFailedState(error, signal);
  } finally {
    receiver?.stream.close();
  }
}

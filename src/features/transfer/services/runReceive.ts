import { readFrame } from '../../../data/frames/frameCodec';
import {
  listRequiredMediaItems,
  mergeRecords,
  validateFreeSpace,
} from '../../../data/import/importRecords';
import { withMediaStage } from '../../../data/import/MediaStage';
import { indexById, sumBy } from '../../../domain/collections';
import type { ImportChoices } from '../../../domain/import/importChoices';
import { type ImportPreview, previewImport } from '../../../domain/import/importPreview';
import type { ImportSummary } from '../../../domain/import/planImport';
import type { PairCode } from '../../../domain/pairCode';
import { Connection } from './Connection';
import { connectToSender } from './connectToSender';
import { EncryptedStream } from './EncryptedStream';
import { type CommittedFrame, manifestSchema, type SenderFrame, senderFrameSchema } from './frames';
import { getWifiAddress } from './getWifiAddress';
import { type IncomingOffer, parseOffer } from './manifest';
import { MediaReceiver } from './MediaReceiver';
import { importPairKey } from './pairSecrets';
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

export type ReceiveState =
  | { phase: 'connecting' }
  | {
      phase: 'reviewing';
      offer: IncomingOffer;
      preview: ImportPreview;
      submitChoices: (choices: ImportChoices) => void;
    }
  | { phase: 'transferring'; progress: TransferProgress }
  /** Everything has arrived, and the transfer can no longer be cancelled. */
  | { phase: 'saving' }
  | { phase: 'done'; summary: ImportSummary }
  | FailedState;

type ReceiveContext = TransferContext<ReceiveState>;

interface Review {
  choices: ImportChoices;
  /** The read that watched for a cancellation during the review, and is still pending. */
  nextFramePromise: Promise<SenderFrame>;
}

async function openStream(
  { services, signal }: ReceiveContext,
  { ip, port, encryptionKey }: PairCode,
): Promise<EncryptedStream> {
  await getWifiAddress(services.wifi);
  const key = await importPairKey(services.cipher, encryptionKey);
  const socket = await connectToSender(services.sockets, { host: ip, port }, signal);
  return new EncryptedStream(new Connection(socket), key, 'receiver');
}

async function requestOffer(
  { deviceName }: ReceiveContext,
  stream: EncryptedStream,
  code: string,
): Promise<IncomingOffer> {
  await stream.sendFrame({ type: 'hello', code, deviceName });
  await stream.connection
    .waitForBytes(1)
    .catch(rethrowAs({ disconnected: 'codeRejected', timedOut: 'unreachable' }));
  return parseOffer(await readFrame(stream, manifestSchema));
}

async function reviewOffer(
  { store, onStateChange }: ReceiveContext,
  stream: EncryptedStream,
  offer: IncomingOffer,
): Promise<Review> {
  const preview = previewImport(store.getState(), offer.records);
  stream.connection.setIdleTimeout(REVIEW_TIMEOUT_MS);
  const nextFramePromise = readFrame(stream, senderFrameSchema);
  const choices = await new Promise<ImportChoices>((submitChoices, reject) => {
    onStateChange({ phase: 'reviewing', offer, preview, submitChoices });
    nextFramePromise.then(
      ({ type }) => reject(new TransferError('invalidData', `frame ${type} came before accept`)),
      reject,
    );
  }).catch(rethrowAs({ timedOut: 'reviewTimedOut' }));
  stream.connection.setIdleTimeout(IDLE_TIMEOUT_MS);
  return { choices, nextFramePromise };
}

async function importOffer(
  { store, onStateChange }: ReceiveContext,
  stream: EncryptedStream,
  { records, mediaFiles: offeredFiles }: IncomingOffer,
  { choices, nextFramePromise }: Review,
): Promise<ImportSummary> {
  const requiredItemById = indexById(await listRequiredMediaItems(store, records, choices));
  const mediaFiles = offeredFiles.filter(({ id }) => requiredItemById.has(id));
  await validateFreeSpace(
    store.fileStore,
    sumBy(mediaFiles, (file) => file.bytes),
  );

  const reportProgress = createProgressReporter(mediaFiles, (progress) =>
    onStateChange({ phase: 'transferring', progress }),
  );
  reportProgress(0);
  await stream.sendFrame({ type: 'accept', mediaIds: mediaFiles.map(({ id }) => id) });
  const mediaReceiver = new MediaReceiver(stream, reportProgress);
  return mediaReceiver.withKeepalive(() =>
    withMediaStage(store, async (stage) => {
      await mediaReceiver.receiveFiles(mediaFiles, await nextFramePromise, stage);
      onStateChange({ phase: 'saving' });
      await mediaReceiver.sendAck();
      return mergeRecords(store, records, choices, stage);
    }),
  );
}

function createCommittedFrame({ procedureCountByAction }: ImportSummary): CommittedFrame {
  const { add = 0, takeTheirs = 0, keepBoth = 0 } = procedureCountByAction;
  const { leaveUnchanged = 0, keepMine = 0, skip = 0 } = procedureCountByAction;
  return {
    type: 'committed',
    takenCount: add + takeTheirs + keepBoth,
    unchangedCount: leaveUnchanged,
    declinedCount: keepMine + skip,
  };
}

/** The receiver's side of a transfer. Never rejects: it resolves with the final state. */
export async function runReceive(
  context: ReceiveContext,
  pairCode: PairCode,
): Promise<ReceiveState> {
  const { signal, onStateChange } = context;
  let stream: EncryptedStream | undefined;
  try {
    onStateChange({ phase: 'connecting' });
    stream = await openStream(context, pairCode);
    runOnAbort(signal, () => stream?.cancel());
    const offer = await requestOffer(context, stream, pairCode.code);
    const review = await reviewOffer(context, stream, offer);
    const summary = await importOffer(context, stream, offer, review);
    stream.endWithFrame(createCommittedFrame(summary));
    return { phase: 'done', summary };
  } catch (error) {
    const state = createFailedState(error, signal);
    if (state.failure === 'insufficientSpace' || state.failure === 'reviewTimedOut') {
      stream?.endWithFrame({ type: 'refused', reason: state.failure });
    }
    stream?.close();
    return state;
  }
}

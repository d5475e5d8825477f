import { readFrame } from '../../../src/data/frames/frameCodec';
import { MAX_BUFFERED_BYTES } from '../../../src/features/transfer/services/Connection';
import { manifestSchema } from '../../../src/features/transfer/services/frames';
import { buildContent } from '../../fixtures/builders';
import {
  acceptShare,
  buildMixerContent,
  createFailure,
  createPhones,
  expectEmptyPhone,
  runTransfer,
  scanPairCode,
  showPairCode,
  startShare,
} from './phones';
import {
  buildManifest,
  captureSegments,
  connectAsReceiver,
  encodeLengthPrefix,
  encodeUncheckedFrame,
  listenAsSender,
  PAIR_CODE,
  sendBytes,
} from './scriptedPeers';

const KIB = 1024;
const MIB = 1024 ** 2;
const GIB = 1024 ** 3;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Sends each part to a real receiver, letting it answer in between. */
async function sendToReceiver(...parts: Uint8Array[]) {
  const { network, receiver } = await createPhones();
  const { streamPromise } = await listenAsSender(network);
  const receive = acceptShare(receiver, PAIR_CODE);
  const stream = await streamPromise;
  for (const part of parts) {
    await sendBytes(stream, part);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { receiver, stream, finalState: receive.finalState };
}

/** Pairs with a real sender of one file, and reads its manifest. */
async function pairWithSender(byteCount: number) {
  const content = buildMixerContent([byteCount]);
  const { network, sender } = await createPhones({ contents: [content] });
  const capture = captureSegments(network);
  const { pairCode, finalState } = await showPairCode(sender);
  const stream = await connectAsReceiver(network, pairCode);
  await stream.sendFrame({ type: 'hello', code: pairCode.code, deviceName: 'Kitchen phone' });
  await readFrame(stream, manifestSchema);
  return { stream, capture, finalState, mediaIds: content.mediaItems.map(({ id }) => id) };
}

describe('the sender', () => {
  test.each([
    [KIB, 'reviewing'],
    [KIB + 1, 'pairing'],
  ])('after a hello of %d bytes is %s', async (byteCount, expectedPhase) => {
    const { network, sender } = await createPhones();
    const { pairCode, states } = await showPairCode(sender);
    const hello = { type: 'hello', code: pairCode.code, deviceName: '' } as const;
    const deviceName = 'x'.repeat(byteCount - JSON.stringify(hello).length);
    const stream = await connectAsReceiver(network, pairCode);

    await stream.sendFrame({ ...hello, deviceName });
    await jest.advanceTimersByTimeAsync(0);

    expect(states.at(-1)?.phase).toBe(expectedPhase);
  });

  test('leaves at most 2 MiB unacknowledged', async () => {
    const { stream, capture, mediaIds } = await pairWithSender(5 * MIB);
    const countSentBytes = () => Buffer.concat(capture.toClient.slice(1)).length;

    await stream.sendFrame({ type: 'accept', mediaIds });
    await jest.advanceTimersByTimeAsync(0);
    expect(Math.round(countSentBytes() / KIB)).toBe(2 * KIB);
    await stream.sendFrame({ type: 'ack', receivedByteCount: MIB });
    await jest.advanceTimersByTimeAsync(0);

    expect(Math.round(countSentBytes() / KIB)).toBe(3 * KIB);
  });

  test('puts at most 256 KiB of ciphertext in a segment', async () => {
    const phones = await createPhones({ contents: [buildMixerContent([3 * MIB])] });
    const capture = captureSegments(phones.network);

    await runTransfer(phones);

    const segmentLengths = capture.toClient.map((segment) => segment.length);
    expect(Math.max(...segmentLengths)).toBe(4 + 12 + 256 * KIB + 16);
  });

  test('shows no code for a manifest over 32 MiB', async () => {
    const step = { body: '手'.repeat(2000) };
    const content = buildContent({ steps: Array.from({ length: 5600 }, () => step) });
    const { sender } = await createPhones({ contents: [content] });

    expect(await startShare(sender).finalState).toEqual(createFailure('tooLarge'));
  });

  test('refuses a request for a file that is not on offer', async () => {
    const { stream, finalState } = await pairWithSender(100);

    await stream.sendFrame({ type: 'accept', mediaIds: ['../shopstep.db'] });

    expect(await finalState).toEqual(createFailure('invalidData'));
  });

  test('refuses an ack of more than it sent', async () => {
    const { stream, finalState, mediaIds } = await pairWithSender(100);

    await stream.sendFrame({ type: 'accept', mediaIds });
    await stream.sendFrame({ type: 'ack', receivedByteCount: 101 });

    expect(await finalState).toEqual(createFailure('invalidData'));
  });
});

describe('the receiver refuses', () => {
  const content = buildMixerContent([100]);
  const mediaId = content.mediaItems[0]!.id;
  const manifest = buildManifest(content);

  test('a frame over 32 MiB, from its length alone', async () => {
    const { finalState } = await sendToReceiver(encodeLengthPrefix(32 * MIB + 1));

    expect(await finalState).toEqual(createFailure('tooLarge'));
  });

  test('a segment with over 256 KiB of ciphertext, from its length alone', async () => {
    const { stream, finalState } = await sendToReceiver();

    stream.connection.write(encodeLengthPrefix(12 + 256 * KIB + 1 + 16));

    expect(await finalState).toEqual(createFailure('invalidData'));
  });

  test('a file over 1 GiB, from the manifest alone', async () => {
    const oversizedManifest = buildManifest(buildMixerContent([GIB + 1]));

    const { finalState } = await sendToReceiver(encodeUncheckedFrame(oversizedManifest));

    expect(await finalState).toEqual(createFailure('tooLarge'));
  });

  test.each([
    ['a file whose size differs from its record', { media: [{ id: mediaId, bytes: 101 }] }],
    ['a file that has no record', { media: [{ id: '../shopstep.db', bytes: 100 }] }],
    ['the same file twice', { media: [...manifest.media, ...manifest.media] }],
    ['steps that have no procedure', { procedures: [] }],
  ])('a manifest with %s', async (_name, fields) => {
    const { finalState } = await sendToReceiver(encodeUncheckedFrame({ ...manifest, ...fields }));

    expect(await finalState).toEqual(createFailure('invalidData'));
  });

  test.each([
    ['a payload longer than the manifest said', { type: 'media', id: mediaId, bytes: 101 }],
    ['a file that it did not accept', { type: 'media', id: '../shopstep.db', bytes: 100 }],
    ['done before every file', { type: 'done' }],
    ['a frame of an unknown type', { type: 'settings' }],
  ])('%s', async (_name, frame) => {
    const { receiver, finalState } = await sendToReceiver(
      encodeUncheckedFrame(manifest),
      encodeUncheckedFrame(frame),
    );

    expect(await finalState).toEqual(createFailure('invalidData'));
    expectEmptyPhone(receiver);
  });

  test('done before its user has chosen', async () => {
    const { network, receiver } = await createPhones();
    const { streamPromise } = await listenAsSender(network);
    const receive = scanPairCode(receiver, PAIR_CODE);

    await sendBytes(await streamPromise, ...[manifest, { type: 'done' }].map(encodeUncheckedFrame));

    expect(await receive.finalState).toEqual(createFailure('invalidData'));
  });

  test('more unread data than its buffer holds', async () => {
    const { stream, finalState } = await sendToReceiver();

    stream.connection.write(new Uint8Array(MAX_BUFFERED_BYTES + 1));

    expect(await finalState).toEqual(createFailure('invalidData'));
  });
});

describe('too little space', () => {
  test('is reported on both phones before any file is sent', async () => {
    const phones = await createPhones({ contents: [buildMixerContent([300_000])] });
    phones.receiver.fileStore.disk.freeByteCount = 299_999;
    const capture = captureSegments(phones.network);

    const { senderState, receiverState } = await runTransfer(phones);

    expect(senderState).toEqual(createFailure('insufficientSpace'));
    expect(receiverState).toEqual(createFailure('insufficientSpace'));
    expect(capture.toClient).toHaveLength(1);
  });

  test('is reported on both phones when the disk fills up in a file', async () => {
    const phones = await createPhones({ contents: [buildMixerContent([5 * MIB])] });
    const { disk } = phones.receiver.fileStore;
    const share = await showPairCode(phones.sender);
    const receive = acceptShare(phones.receiver, share.pairCode);
    await share.waitForPhase('transferring');

    disk.freeByteCount = 0;

    expect(await share.finalState).toEqual(createFailure('insufficientSpace'));
    expect(await receive.finalState).toEqual(createFailure('insufficientSpace'));
    expectEmptyPhone(phones.receiver);
  });
});

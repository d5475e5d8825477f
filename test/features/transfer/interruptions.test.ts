import { createImportChoices } from '../../../src/domain/import/importChoices';
import type { Direction, FakeNetwork } from '../../fakes/FakeNetwork';
import type { SocketLink } from '../../fakes/FakeSocket';
import {
  acceptShare,
  buildMixerContent,
  createFailure,
  createPhones,
  expectEmptyPhone,
  type Phone,
  readMediaFiles,
  runTransfer,
  scanPairCode,
  showPairCode,
} from './phones';
import {
  buildManifest,
  captureSegments,
  encodeUncheckedFrame,
  listenAsSender,
  PAIR_CODE,
  sendBytes,
} from './scriptedPeers';

const FIVE_MINUTES_MS = 5 * 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createLargeTransferPhones() {
  return createPhones({ contents: [buildMixerContent([5_000_000])] });
}

/** Delivers half of one segment, then closes both ends of the connection. */
function cutSegment(network: FakeNetwork, cutDirection: Direction, cutIndex: number) {
  const links: SocketLink[] = [];
  network.interceptLink = (link, direction) => {
    let segmentIndex = 0;
    links.push(link);
    return {
      ...link,
      sendData(bytes) {
        if (direction === cutDirection && segmentIndex++ === cutIndex) {
          link.sendData(bytes.subarray(0, bytes.length / 2));
          links.forEach(({ sendClose }) => sendClose());
        } else {
          link.sendData(bytes);
        }
      },
    };
  };
}

/** Once the connection has carried `byteCount` bytes, nothing more arrives, not even a close. */
function stallAfter(network: FakeNetwork, byteCount: number) {
  let carriedByteCount = 0;
  network.interceptLink = (link) => ({
    sendData(bytes) {
      carriedByteCount += bytes.length;
      if (carriedByteCount <= byteCount) {
        link.sendData(bytes);
      }
    },
    sendClose() {},
  });
}

/** Delivers one of the sender's segments every `intervalMs`. */
function throttleSender(network: FakeNetwork, intervalMs: number) {
  let arrivalTimeMs = 0;
  const delay = (deliver: () => void) => {
    arrivalTimeMs = Math.max(arrivalTimeMs, Date.now()) + intervalMs;
    setTimeout(deliver, arrivalTimeMs - Date.now());
  };
  network.interceptLink = (link, direction) =>
    direction === 'toServer'
      ? link
      : {
          sendData: (bytes) => delay(() => link.sendData(bytes)),
          sendClose: () => delay(link.sendClose),
        };
}

function delayCommit({ repository }: Phone, delayMs: number) {
  const commit = repository.commit.bind(repository);
  repository.commit = async (changes) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await commit(changes);
  };
}

async function startTransfer({ sender, receiver }: { sender: Phone; receiver: Phone }) {
  const share = await showPairCode(sender);
  return { share, receive: acceptShare(receiver, share.pairCode) };
}

async function startReview({ sender, receiver }: { sender: Phone; receiver: Phone }) {
  const share = await showPairCode(sender);
  const receive = scanPairCode(receiver, share.pairCode);
  return { share, receive, review: await receive.waitForPhase('reviewing') };
}

describe('a cut', () => {
  const createTwoFilePhones = () =>
    createPhones({ contents: [buildMixerContent([2_500_000, 300_000])] });

  test.each(['toClient', 'toServer'] as const)(
    'in any segment %s denies the sender success, and leaves the receiver all or nothing',
    async (direction) => {
      const uncutPhones = await createTwoFilePhones();
      const capture = captureSegments(uncutPhones.network);
      await runTransfer(uncutPhones);
      expect(capture[direction].length).toBeGreaterThan(5);

      for (const segmentIndex of capture[direction].keys()) {
        const { network, sender, receiver } = await createTwoFilePhones();
        cutSegment(network, direction, segmentIndex);
        const { share, receive } = await startTransfer({ sender, receiver });
        await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

        expect((await share.finalState).phase).toBe('failed');
        if ((await receive.finalState).phase === 'done') {
          expect(readMediaFiles(receiver)).toEqual(readMediaFiles(sender));
        } else {
          expectEmptyPhone(receiver);
        }
      }
    },
  );

  test.each([
    ['the manifest', 0],
    ['the first media frame', 1],
    ['the first file', 2],
    ['the second media frame', 3],
    ['the second file', 4],
    ['done', 5],
  ])('in %s discards everything', async (_name, partIndex) => {
    const content = buildMixerContent([100, 200]);
    const [manifest, ...laterParts] = [
      encodeUncheckedFrame(buildManifest(content)),
      ...content.mediaItems.flatMap(({ id, bytes }) => [
        encodeUncheckedFrame({ type: 'media', id, bytes }),
        new Uint8Array(bytes),
      ]),
      encodeUncheckedFrame({ type: 'done' }),
    ]
      .slice(0, partIndex + 1)
      .map((part, index) => (index === partIndex ? part.subarray(0, -1) : part));
    const { network, receiver } = await createPhones();
    const { streamPromise } = await listenAsSender(network);
    const receive = acceptShare(receiver, PAIR_CODE);
    const stream = await streamPromise;

    for (const part of [manifest!, ...laterParts]) {
      await sendBytes(stream, part);
      await jest.advanceTimersByTimeAsync(0);
    }
    stream.close();

    expect(await receive.finalState).toEqual(createFailure('disconnected'));
    expectEmptyPhone(receiver);
  });
});

describe('an altered stream is refused', () => {
  const ALTERATIONS: Record<string, (segment: Uint8Array) => Uint8Array[]> = {
    changed: (segment) => [segment.map((byte, index) => (index === 100 ? byte + 1 : byte))],
    dropped: () => [],
    repeated: (segment) => [segment, segment],
  };

  test.each(Object.keys(ALTERATIONS))('when a segment is %s', async (name) => {
    const phones = await createLargeTransferPhones();
    phones.network.interceptLink = (link, direction) => {
      let segmentIndex = 0;
      return {
        ...link,
        sendData(bytes) {
          const isAltered = direction === 'toClient' && segmentIndex++ === 2;
          (isAltered ? ALTERATIONS[name]!(bytes) : [bytes]).forEach(link.sendData);
        },
      };
    };

    const { receiverState } = await runTransfer(phones);

    expect(receiverState).toEqual(createFailure('invalidData'));
    expectEmptyPhone(phones.receiver);
  });
});

describe('silence', () => {
  test('in a file fails both phones after 20 s, and no sooner', async () => {
    const phones = await createLargeTransferPhones();
    stallAfter(phones.network, 1_000_000);
    const { share, receive } = await startTransfer(phones);

    await jest.advanceTimersByTimeAsync(19_999);
    expect([share, receive].map(({ states }) => states.at(-1)?.phase)).toEqual([
      'transferring',
      'transferring',
    ]);
    await jest.advanceTimersByTimeAsync(1);

    expect(await share.finalState).toEqual(createFailure('timedOut'));
    expect(await receive.finalState).toEqual(createFailure('timedOut'));
    expectEmptyPhone(phones.receiver);
  });

  test('after connecting counts as an unreachable phone', async () => {
    const phones = await createPhones();
    stallAfter(phones.network, 0);
    const { receive } = await startTransfer(phones);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(await receive.finalState).toEqual(createFailure('unreachable'));
  });

  test('is not assumed on a link that is only slow', async () => {
    const phones = await createLargeTransferPhones();
    throttleSender(phones.network, 15_000);
    const { share } = await startTransfer(phones);

    await jest.advanceTimersByTimeAsync(2 * FIVE_MINUTES_MS);

    expect((await share.finalState).phase).toBe('done');
  });
});

describe('the review', () => {
  test('may take just under 5 minutes', async () => {
    const { share, review } = await startReview(await createPhones());

    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS - 1);
    review.submitChoices(createImportChoices(''));

    expect((await share.finalState).phase).toBe('done');
  });

  test('times out on both phones after 5 minutes', async () => {
    const { share, receive } = await startReview(await createPhones());

    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

    expect(await receive.finalState).toEqual(createFailure('reviewTimedOut'));
    expect(await share.finalState).toEqual(createFailure('reviewTimedOut'));
  });
});

describe('the commit', () => {
  test('comes before the sender’s success, however long it takes', async () => {
    const phones = await createPhones();
    delayCommit(phones.receiver, 60_000);
    const { share } = await startTransfer(phones);

    await jest.advanceTimersByTimeAsync(59_999);
    expect(share.states.at(-1)?.phase).toBe('transferring');
    await jest.advanceTimersByTimeAsync(1);

    expect((await share.finalState).phase).toBe('done');
  });

  test('fails both phones when the database refuses it', async () => {
    const phones = await createPhones();
    phones.receiver.repository.commit = () => Promise.reject(new Error('disk I/O error'));

    const { senderState, receiverState } = await runTransfer(phones);

    expect(senderState).toEqual(createFailure('disconnected'));
    expect(receiverState).toEqual(createFailure('unknown'));
    expectEmptyPhone(phones.receiver);
  });
});

describe.each([
  ['share', 'receive'],
  ['receive', 'share'],
] as const)('cancelling %s', (ownName, peerName) => {
  test('during the review tells the other phone', async () => {
    const tasks = await startReview(await createPhones());

    tasks[ownName].abort();

    expect(await tasks[ownName].finalState).toEqual(createFailure('cancelled'));
    expect(await tasks[peerName].finalState).toEqual(createFailure('cancelledByPeer'));
  });

  test('in a file tells the other phone, and discards what arrived', async () => {
    const phones = await createLargeTransferPhones();
    throttleSender(phones.network, 100);
    const tasks = await startTransfer(phones);
    await jest.advanceTimersByTimeAsync(500);

    tasks[ownName].abort();
    await jest.advanceTimersByTimeAsync(2000);

    expect(await tasks[ownName].finalState).toEqual(createFailure('cancelled'));
    expect(await tasks[peerName].finalState).toEqual(createFailure('cancelledByPeer'));
    expectEmptyPhone(phones.receiver);
  });

  test('closes the socket even if the other phone never answers', async () => {
    const phones = await createLargeTransferPhones();
    stallAfter(phones.network, 1_000_000);
    const tasks = await startTransfer(phones);
    await jest.advanceTimersByTimeAsync(0);

    tasks[ownName].abort();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(phones.network.createdSockets.map((socket) => socket.isClosed)).toEqual([true, true]);
  });
});

test('a receiver that cancels commits nothing, even if done has already arrived', async () => {
  const phones = await createPhones();
  const { fileStore } = phones.receiver;
  const openWriter = fileStore.openWriter.bind(fileStore);
  fileStore.openWriter = async (path) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return openWriter(path);
  };
  const { receive } = await startTransfer(phones);
  await jest.advanceTimersByTimeAsync(1500);

  receive.abort();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await receive.finalState).toEqual(createFailure('cancelled'));
  expectEmptyPhone(phones.receiver);
});

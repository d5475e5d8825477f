import fc from 'fast-check';
import { getMediaPath } from '../../../src/data/mediaFiles';
import { getContent, listLearnerProgress } from '../../../src/domain/shopState';
import { buildAttempt, buildContent, buildLearner, buildProgress } from '../../fixtures/builders';
import {
  acceptShare,
  buildMixerContent,
  createPhones,
  NOTE,
  readMediaFiles,
  runTransfer,
  showPairCode,
} from './phones';
import { captureSegments, decodeFrames } from './scriptedPeers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function generatePatternBytes(byteCount: number) {
  return Uint8Array.from({ length: byteCount }, (_, index) => index % 251);
}

test('a procedure arrives with its steps and questions', async () => {
  const content = buildMixerContent();
  const phones = await createPhones({ contents: [content] });

  await runTransfer(phones);

  expect(getContent(phones.receiver.store.getState(), content.procedure.id)).toMatchObject({
    procedure: { title: 'Clean the mixer', revision: 1 },
    steps: content.steps,
    quizQuestions: content.quizQuestions,
  });
});

test('a highlighted note arrives exactly as written', async () => {
  const content = buildMixerContent();
  const phones = await createPhones({ contents: [content] });

  await runTransfer(phones);

  const [step] = getContent(phones.receiver.store.getState(), content.procedure.id).steps;
  expect(step).toMatchObject({ highlighted: true, highlightNote: NOTE });
});

test('files arrive byte for byte, whether empty, one segment long or larger than the window', async () => {
  const content = buildMixerContent([0, 1, 256 * 1024, 3_000_001]);
  const { sender, receiver } = await createPhones({ contents: [content] });
  for (const { fileName, bytes } of content.mediaItems) {
    const path = getMediaPath(sender.fileStore, fileName);
    await sender.fileStore.setFile(path, generatePatternBytes(bytes));
  }

  await runTransfer({ sender, receiver });

  expect(readMediaFiles(receiver)).toEqual(readMediaFiles(sender));
});

test('the files arrive wherever the network splits the stream', async () => {
  const chunkLengthsArbitrary = fc.array(
    fc.oneof(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 70_000 })),
    { minLength: 1, maxLength: 12 },
  );

  const property = fc.asyncProperty(chunkLengthsArbitrary, async (chunkLengths) => {
    const { network, sender, receiver } = await createPhones();
    let chunkIndex = 0;
    network.interceptLink = (link) => ({
      ...link,
      sendData(bytes) {
        for (let offset = 0; offset < bytes.length;) {
          const endOffset = offset + chunkLengths[chunkIndex++ % chunkLengths.length]!;
          link.sendData(bytes.subarray(offset, endOffset));
          offset = endOffset;
        }
      },
    });

    const { senderState } = await runTransfer({ sender, receiver });

    expect(senderState.phase).toBe('done');
    expect(readMediaFiles(receiver)).toEqual(readMediaFiles(sender));
  });

  await fc.assert(property, { seed: 47800, numRuns: 25 });
});

test('the stream holds the documented frames in the documented segments', async () => {
  const { network, sender, receiver } = await createPhones();
  const capture = captureSegments(network);
  const { pairCode, finalState } = await showPairCode(sender);

  acceptShare(receiver, pairCode);
  await finalState;

  const listTypes = (direction: keyof typeof capture) =>
    decodeFrames(capture[direction], direction, pairCode).map(({ type }) => type);
  expect(listTypes('toClient')).toEqual(['manifest', 'media', 'media', 'done']);
  expect(listTypes('toServer')).toEqual(['hello', 'accept', 'ack', 'committed']);
});

test('a capture of the stream shows no title, note, name or code', async () => {
  const content = buildMixerContent();
  const learner = buildLearner({ displayName: 'Guadalupe' });
  const { network, sender, receiver } = await createPhones({
    contents: [content],
    learners: [learner],
  });
  const capture = captureSegments(network);
  const { pairCode, finalState } = await showPairCode(sender, {
    learnerIds: new Set([learner.id]),
  });

  acceptShare(receiver, pairCode);
  await finalState;

  const capturedBytes = Buffer.concat([...capture.toServer, ...capture.toClient]);
  const secrets = ['Clean the mixer', 'Tắt máy', 'Guadalupe', 'Kitchen phone', pairCode.code];
  expect(capturedBytes.length).toBeGreaterThan(300_000);
  expect(secrets.filter((secret) => capturedBytes.includes(secret))).toEqual([]);
});

test('the sender learns how many procedures were taken, already there and declined', async () => {
  const [taken, unchanged, skipped] = [buildContent(), buildContent(), buildContent()];
  const phones = await createPhones(
    { contents: [taken, unchanged, skipped] },
    { contents: [unchanged] },
  );

  const { senderState } = await runTransfer(phones, {
    answers: { skippedProcedureIds: new Set([skipped.procedure.id]) },
  });

  expect(senderState).toMatchObject({
    peerName: 'Kitchen phone',
    committed: { takenCount: 1, unchangedCount: 1, declinedCount: 1 },
  });
});

test('the files of an unticked procedure are not sent', async () => {
  const skipped = buildMixerContent();
  const phones = await createPhones({ contents: [skipped, buildContent()] });
  const capture = captureSegments(phones.network);

  await runTransfer(phones, { answers: { skippedProcedureIds: new Set([skipped.procedure.id]) } });

  expect(Buffer.concat(capture.toClient).length).toBeLessThan(10_000);
});

test('files that the receiver already has are not sent again', async () => {
  const phones = await createPhones();
  await runTransfer(phones);
  const capture = captureSegments(phones.network);

  await runTransfer(phones);

  expect(Buffer.concat(capture.toClient).length).toBeLessThan(10_000);
});

test('a share without media sends no file', async () => {
  const phones = await createPhones();

  await runTransfer(phones, { selection: { isMediaIncluded: false } });

  expect(Object.values(readMediaFiles(phones.receiver))).toEqual([null, null]);
});

test('a later share with media fills in the missing files', async () => {
  const phones = await createPhones();
  await runTransfer(phones, { selection: { isMediaIncluded: false } });

  await runTransfer(phones);

  expect(readMediaFiles(phones.receiver)).toEqual(readMediaFiles(phones.sender));
});

test('a file that is missing on the sender does not stop the others', async () => {
  const content = buildMixerContent();
  const { sender, receiver } = await createPhones({ contents: [content] });
  await sender.fileStore.deleteFile(
    getMediaPath(sender.fileStore, content.mediaItems[0]!.fileName),
  );

  const { receiverState } = await runTransfer({ sender, receiver });

  expect(receiverState).toMatchObject({ summary: { missingFileCount: 1 } });
  expect(readMediaFiles(receiver)).toEqual(readMediaFiles(sender));
});

test('a chosen learner’s progress and attempts reach the other phone', async () => {
  const content = buildContent();
  const learner = buildLearner();
  const progress = buildProgress(learner, content);
  const attempt = buildAttempt(learner, content);
  const phones = await createPhones(
    { contents: [content], learners: [learner], progress: [progress], quizAttempts: [attempt] },
    { contents: [content] },
  );

  await runTransfer(phones, { selection: { learnerIds: new Set([learner.id]) } });

  expect(listLearnerProgress(phones.receiver.store.getState(), learner.id)).toEqual([progress]);
  expect(await phones.receiver.repository.listRecords('quizAttempts')).toEqual([attempt]);
});

test('both phones report progress from zero to every byte and file', async () => {
  const { sender, receiver } = await createPhones();
  const share = await showPairCode(sender);
  const receive = acceptShare(receiver, share.pairCode);

  await share.finalState;

  for (const { states } of [share, receive]) {
    expect(states.flatMap((state) => ('progress' in state ? state.progress : []))).toEqual([
      { completedByteCount: 0, totalByteCount: 301_000, completedFileCount: 0, totalFileCount: 2 },
      {
        completedByteCount: 301_000,
        totalByteCount: 301_000,
        completedFileCount: 2,
        totalFileCount: 2,
      },
    ]);
  }
});

test('a finished transfer leaves no socket, port or timer open', async () => {
  const phones = await createPhones();

  await runTransfer(phones);

  expect(phones.network.createdSockets.filter((socket) => !socket.isClosed)).toEqual([]);
  expect(phones.network.handlersByPort.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

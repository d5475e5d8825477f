import { getMediaPath, listMediaItems } from '../../../src/data/mediaFiles';
import { createImportChoices, type ImportChoices } from '../../../src/domain/import/importChoices';
import type { PairCode } from '../../../src/domain/pairCode';
import type { ShareSelection } from '../../../src/domain/shareSelection';
import { type ReceiveState, runReceive } from '../../../src/features/transfer/services/runReceive';
import { runShare, type ShareState } from '../../../src/features/transfer/services/runShare';
import type { TransferContext } from '../../../src/features/transfer/services/transferTask';
import type { Sockets } from '../../../src/platform/Sockets';
import { FakeNetwork } from '../../fakes/FakeNetwork';
import { createFakeTransferServices } from '../../fakes/transferServices';
import { buildContent, type ShopFixture } from '../../fixtures/builders';
import { createTestStore } from '../../support/createTestStore';

export const NOTE = '  Tắt máy trước!\n\n"Never" <b>reach</b> in 🧤 \\ é 伸手 ';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A procedure with a note, a question, and one file of each size in `byteCounts`. */
export function buildMixerContent(byteCounts = [300_000, 1000]) {
  return buildContent({
    title: 'Clean the mixer',
    steps: [{ highlightNote: NOTE, mediaItems: byteCounts.map((bytes) => ({ bytes })) }, {}],
    quizQuestions: [{}],
  });
}

export async function createPhone(deviceName: string, sockets: Sockets, fixture?: ShopFixture) {
  const services = { ...createFakeTransferServices(), sockets };
  return { ...(await createTestStore(fixture)), services, deviceName };
}

/** Two phones on one fake network. */
export async function createPhones(
  senderFixture: ShopFixture = { contents: [buildMixerContent()] },
  receiverFixture?: ShopFixture,
) {
  const network = new FakeNetwork();
  return {
    network,
    sender: await createPhone('Counter phone', network, senderFixture),
    receiver: await createPhone('Kitchen phone', network, receiverFixture),
  };
}

function startTask<State extends { phase: string }>(
  phone: Phone,
  runTask: (context: TransferContext<State>) => Promise<State>,
) {
  const controller = new AbortController();
  const states: State[] = [];
  const listeners: (() => void)[] = [];
  const onStateChange = (state: State) => {
    states.push(state);
    listeners.forEach((listener) => listener());
  };

  function waitForPhase<Phase extends State['phase']>(phase: Phase) {
    return new Promise<Extract<State, { phase: Phase }>>((resolve) => {
      const resolveIfReached = () => {
        const state = states.find((candidate) => candidate.phase === phase);
        if (state) {
          resolve(state as Extract<State, { phase: Phase }>);
        }
      };
      listeners.push(resolveIfReached);
      resolveIfReached();
    });
  }

  const finalState = runTask({ ...phone, signal: controller.signal, onStateChange });
  void finalState.then(onStateChange);
  return { states, finalState, waitForPhase, abort: () => controller.abort() };
}

/** Shares every procedure with its media, unless `fields` says otherwise. */
export function startShare(phone: Phone, fields: Partial<ShareSelection> = {}) {
  const selection = {
    procedureIds: new Set(phone.store.getState().contentByProcedureId.keys()),
    isMediaIncluded: true,
    learnerIds: new Set<string>(),
    ...fields,
  };
  return startTask<ShareState>(phone, (context) => runShare(context, selection));
}

export async function showPairCode(phone: Phone, fields?: Partial<ShareSelection>) {
  const share = startShare(phone, fields);
  return { ...share, pairCode: (await share.waitForPhase('pairing')).pairCode };
}

/** Stops at the review. */
export function scanPairCode(phone: Phone, pairCode: PairCode) {
  return startTask<ReceiveState>(phone, (context) => runReceive(context, pairCode));
}

/** Answers the review as soon as it shows. */
export function acceptShare(phone: Phone, pairCode: PairCode, answers?: Partial<ImportChoices>) {
  const receive = scanPairCode(phone, pairCode);
  void receive
    .waitForPhase('reviewing')
    .then(({ submitChoices }) => submitChoices(createImportChoices(' (copy)', answers)));
  return receive;
}

interface TransferOptions {
  selection?: Partial<ShareSelection>;
  answers?: Partial<ImportChoices>;
}

/** Runs both sides to their end, then leaves the Share screen. */
export async function runTransfer(
  { sender, receiver }: { sender: Phone; receiver: Phone },
  { selection, answers }: TransferOptions = {},
) {
  const share = await showPairCode(sender, selection);
  const receiverState = await acceptShare(receiver, share.pairCode, answers).finalState;
  const senderState = await share.finalState;
  share.abort();
  return { senderState, receiverState };
}

export function createFailure(failure: string) {
  return { phase: 'failed', failure };
}

/** Each media file in base64, by media id; null when it is missing. */
export function readMediaFiles({ store, fileStore }: Phone) {
  const entries = listMediaItems(store.getState()).map(({ id, fileName }) => {
    const bytes = fileStore.bytesByPath.get(getMediaPath(fileStore, fileName));
    return [id, bytes ? Buffer.from(bytes).toString('base64') : null];
  });
  return Object.fromEntries(entries);
}

/** No procedure and no file, staged ones included. */
export function expectEmptyPhone({ store, fileStore }: Phone) {
  expect(store.getState().contentByProcedureId.size).toBe(0);
  expect([...fileStore.bytesByPath.keys()]).toEqual([]);
}

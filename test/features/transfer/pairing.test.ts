import { pairCodeSchema } from '../../../src/domain/pairCode';
import { MAX_PENDING_CONNECTION_COUNT } from '../../../src/features/transfer/services/PairingServer';
import type { FakeSocket } from '../../fakes/FakeSocket';
import {
  acceptShare,
  createFailure,
  createPhones,
  runTransfer,
  scanPairCode,
  showPairCode,
  startShare,
} from './phones';
import { connectSocket, encodeLengthPrefix, PAIR_CODE } from './scriptedPeers';

const FIVE_MINUTES_MS = 5 * 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the pair code', () => {
  test('is valid, and names the phone, its address and port 47800', async () => {
    const { sender } = await createPhones();

    const { pairCode } = await showPairCode(sender);

    expect(pairCodeSchema.parse(pairCode)).toMatchObject({
      ip: '127.0.0.1',
      port: 47800,
      dev: 'Counter phone',
    });
  });

  test('keeps the leading zeros of a small number', async () => {
    const { sender } = await createPhones();
    sender.services.secureRandom = { generateBytes: (byteCount) => new Uint8Array(byteCount) };

    const { pairCode } = await showPairCode(sender);

    expect(pairCode.code).toBe('000000');
  });

  test('has a new key each time', async () => {
    const { sender } = await createPhones();

    const [first, second] = [await showPairCode(sender), await showPairCode(sender)];

    expect(second.pairCode.encryptionKey).not.toBe(first.pairCode.encryptionKey);
  });

  test('names another port when 47800 is in use', async () => {
    const phones = await createPhones();
    await showPairCode(phones.sender);

    const { senderState } = await runTransfer(phones);

    expect(senderState.phase).toBe('done');
    expect(phones.network.connectAttempts[0]?.port).not.toBe(47800);
  });

  test('serves one transfer', async () => {
    const { sender, receiver } = await createPhones();
    const { pairCode } = await showPairCode(sender);
    await acceptShare(receiver, pairCode).finalState;

    const state = await scanPairCode(receiver, pairCode).finalState;

    expect(state).toEqual(createFailure('codeRejected'));
  });

  test('works until just before 5 minutes', async () => {
    const { sender, receiver } = await createPhones();
    const { pairCode } = await showPairCode(sender);

    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS - 1);

    expect((await acceptShare(receiver, pairCode).finalState).phase).toBe('done');
  });

  test('expires on both phones after 5 minutes', async () => {
    const { sender, receiver } = await createPhones();
    const { pairCode, finalState } = await showPairCode(sender);

    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

    expect(await finalState).toEqual(createFailure('codeExpired'));
    expect(await scanPairCode(receiver, pairCode).finalState).toEqual(
      createFailure('codeRejected'),
    );
  });

  test('expires although the sender’s timers were suspended', async () => {
    const { sender, receiver } = await createPhones();
    const { pairCode } = await showPairCode(sender);

    jest.setSystemTime(Date.now() + FIVE_MINUTES_MS);

    expect(await scanPairCode(receiver, pairCode).finalState).toEqual(
      createFailure('codeRejected'),
    );
  });
});

describe('the sender keeps waiting for the right phone', () => {
  test.each([
    ['code', { code: 'wrong' }],
    ['key', { encryptionKey: PAIR_CODE.encryptionKey }],
  ])('after a wrong %s', async (_name, wrongFields) => {
    const { sender, receiver } = await createPhones();
    const { pairCode } = await showPairCode(sender);

    const refusedState = await scanPairCode(receiver, { ...pairCode, ...wrongFields }).finalState;

    expect(refusedState).toEqual(createFailure('codeRejected'));
    expect((await acceptShare(receiver, pairCode).finalState).phase).toBe('done');
  });

  test('after a connection that announces an oversized segment', async () => {
    const { network, sender, receiver } = await createPhones();
    const { pairCode } = await showPairCode(sender);
    const socket = (await connectSocket(network, pairCode)) as FakeSocket;

    socket.write(encodeLengthPrefix(2 ** 31));
    await jest.advanceTimersByTimeAsync(0);

    expect(socket.isClosed).toBe(true);
    expect((await acceptShare(receiver, pairCode).finalState).phase).toBe('done');
  });

  test('while more silent connections are open than it holds', async () => {
    const { network, sender, receiver } = await createPhones();
    const { pairCode } = await showPairCode(sender);

    for (let index = 0; index < 3 * MAX_PENDING_CONNECTION_COUNT; index++) {
      await connectSocket(network, pairCode);
    }

    const openSockets = network.createdSockets.filter((socket) => !socket.isClosed);
    expect(openSockets).toHaveLength(2 * MAX_PENDING_CONNECTION_COUNT);
    expect((await acceptShare(receiver, pairCode).finalState).phase).toBe('done');
  });

  test('after closing a connection that was silent for 20 s', async () => {
    const { network, sender, receiver } = await createPhones();
    const { pairCode } = await showPairCode(sender);
    const socket = (await connectSocket(network, pairCode)) as FakeSocket;

    await jest.advanceTimersByTimeAsync(20_000);

    expect(socket.isClosed).toBe(true);
    expect((await acceptShare(receiver, pairCode).finalState).phase).toBe('done');
  });
});

describe('the port', () => {
  test('closes when the sender leaves', async () => {
    const { network, sender } = await createPhones();
    const share = await showPairCode(sender);

    share.abort();

    expect(network.handlersByPort.size).toBe(0);
  });

  test('closes when the sender leaves before the code shows', async () => {
    const { network, sender } = await createPhones();
    const share = startShare(sender);

    share.abort();

    expect(await share.finalState).toEqual(createFailure('cancelled'));
    expect(network.handlersByPort.size).toBe(0);
  });

  test('is not closed a second time after its server failed', async () => {
    const { network, sender } = await createPhones();
    const first = await showPairCode(sender);
    network.failServer(47800);
    expect(await first.finalState).toEqual(createFailure('disconnected'));
    await showPairCode(sender);

    first.abort();

    expect(network.handlersByPort.has(47800)).toBe(true);
  });
});

describe.each([null, '0.0.0.0'])('with the Wi-Fi address %s', (ipAddress) => {
  test('the sender reports no Wi-Fi', async () => {
    const { sender } = await createPhones();
    sender.services.wifi.ipAddress = ipAddress;

    expect(await startShare(sender).finalState).toEqual(createFailure('noWifi'));
  });

  test('the receiver reports no Wi-Fi', async () => {
    const { receiver } = await createPhones();
    receiver.services.wifi.ipAddress = ipAddress;

    expect(await scanPairCode(receiver, PAIR_CODE).finalState).toEqual(createFailure('noWifi'));
  });
});

describe('the receiver', () => {
  test('gives up 20 s after the scan, and no sooner', async () => {
    const { receiver } = await createPhones();
    const receive = scanPairCode(receiver, PAIR_CODE);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(receive.states).toEqual([{ phase: 'connecting' }]);
    await jest.advanceTimersByTimeAsync(1);

    expect(await receive.finalState).toEqual(createFailure('unreachable'));
  });

  test('connects once the local network prompt no longer blocks it', async () => {
    const { network, sender, receiver } = await createPhones();
    const { pairCode } = await showPairCode(sender);
    const allowedTimeMs = Date.now() + 15_000;
    network.shouldRefuseConnection = () => Date.now() < allowedTimeMs;

    const receive = acceptShare(receiver, pairCode);
    await jest.advanceTimersByTimeAsync(16_000);

    expect((await receive.finalState).phase).toBe('done');
  });

  test('tries the Wi-Fi interface first, then the system’s route', async () => {
    const { network, sender, receiver } = await createPhones();
    const { pairCode } = await showPairCode(sender);
    network.shouldRefuseConnection = ({ isBoundToWifi }) => isBoundToWifi;

    acceptShare(receiver, pairCode);
    await jest.advanceTimersByTimeAsync(5000);

    expect(network.connectAttempts.map((attempt) => attempt.isBoundToWifi)).toEqual([true, false]);
  });

  test('stops trying when it is cancelled', async () => {
    const { receiver } = await createPhones();
    const receive = scanPairCode(receiver, PAIR_CODE);
    await jest.advanceTimersByTimeAsync(1000);

    receive.abort();

    expect(await receive.finalState).toEqual(createFailure('cancelled'));
    expect(jest.getTimerCount()).toBe(0);
  });

  test('closes a connection that opens after it was cancelled', async () => {
    const { network, sender, receiver } = await createPhones();
    const { pairCode } = await showPairCode(sender);
    const receive = scanPairCode(receiver, pairCode);

    receive.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(network.createdSockets.map((socket) => socket.isClosed)).toEqual([true, true]);
  });
});

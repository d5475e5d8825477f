import { loopbackSockets } from '../../fakes/loopbackSockets';
import {
  acceptShare,
  buildMixerContent,
  createFailure,
  createPhone,
  expectEmptyPhone,
  readMediaFiles,
  runTransfer,
  scanPairCode,
  showPairCode,
} from './phones';

async function createLoopbackPhones() {
  const contents = [buildMixerContent([6_000_000, 1000])];
  return {
    sender: await createPhone('Counter phone', loopbackSockets, { contents }),
    receiver: await createPhone('Kitchen phone', loopbackSockets),
  };
}

test('files arrive over real TCP', async () => {
  const phones = await createLoopbackPhones();

  const { senderState } = await runTransfer(phones);

  expect(senderState.phase).toBe('done');
  expect(readMediaFiles(phones.receiver)).toEqual(readMediaFiles(phones.sender));
});

test('the right code still works over real TCP after a wrong one', async () => {
  const { sender, receiver } = await createLoopbackPhones();
  const share = await showPairCode(sender);

  const refusedState = await scanPairCode(receiver, { ...share.pairCode, code: '' }).finalState;
  const acceptedState = await acceptShare(receiver, share.pairCode).finalState;
  await share.finalState;
  share.abort();

  expect(refusedState).toEqual(createFailure('codeRejected'));
  expect(acceptedState.phase).toBe('done');
});

test('a cancellation in the middle of a file reaches the receiver over real TCP', async () => {
  const { sender, receiver } = await createLoopbackPhones();
  const share = await showPairCode(sender);
  const receive = acceptShare(receiver, share.pairCode);
  await share.waitForPhase('transferring');

  share.abort();

  expect(await receive.finalState).toEqual(createFailure('cancelledByPeer'));
  expectEmptyPhone(receiver);
});

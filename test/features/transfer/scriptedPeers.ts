import { createDecipheriv } from 'node:crypto';
import { encodeJson, prefixWithLength } from '../../../src/data/frames/frameCodec';
import type { PairCode } from '../../../src/domain/pairCode';
import type { ProcedureContent } from '../../../src/domain/procedureContent';
import { Connection } from '../../../src/features/transfer/services/Connection';
import { EncryptedStream } from '../../../src/features/transfer/services/EncryptedStream';
import { PairingServer } from '../../../src/features/transfer/services/PairingServer';
import { importPairKey } from '../../../src/features/transfer/services/pairSecrets';
import type { Direction, FakeNetwork } from '../../fakes/FakeNetwork';
import { LOOPBACK_ADDRESS } from '../../fakes/loopbackSockets';
import { nodeCipher } from '../../fakes/nodeCipher';
import { buildRecordSet } from '../../fixtures/builders';

export const PAIR_CODE: PairCode = {
  t: 'pair',
  ip: LOOPBACK_ADDRESS,
  port: 47800,
  code: '583921',
  dev: 'Counter phone',
  version: 1,
  encryptionKey: Buffer.alloc(32, 7).toString('base64'),
};

/** Unlike `encodeFrame`, it encodes a frame that breaks a rule or a limit. */
export function encodeUncheckedFrame(frame: unknown) {
  return prefixWithLength(encodeJson(frame));
}

export function encodeLengthPrefix(byteCount: number) {
  const prefix = Buffer.alloc(4);
  prefix.writeUInt32BE(byteCount);
  return prefix;
}

export async function sendBytes(stream: EncryptedStream, ...parts: Uint8Array[]) {
  await stream.write(Buffer.concat(parts));
  await stream.flush();
}

export function buildManifest(content: ProcedureContent) {
  const media = content.mediaItems.map(({ id, bytes }) => ({ id, bytes }));
  return { type: 'manifest', ...buildRecordSet({ contents: [content] }), media };
}

/** Listens for PAIR_CODE. The test writes what the sender would, once the hello has come. */
export async function listenAsSender(network: FakeNetwork) {
  const key = await importPairKey(nodeCipher, PAIR_CODE.encryptionKey);
  const server = new PairingServer(PAIR_CODE.code, key);
  await server.listen(network, PAIR_CODE.ip);
  return { streamPromise: server.waitForReceiver().then(({ stream }) => stream) };
}

export function connectSocket(network: FakeNetwork, { ip, port }: PairCode) {
  return network.connect({ host: ip, port, timeoutMs: 1000, isBoundToWifi: false });
}

/** The test writes what the receiver would, from its hello on. */
export async function connectAsReceiver(network: FakeNetwork, pairCode: PairCode) {
  const connection = new Connection(await connectSocket(network, pairCode));
  const key = await importPairKey(nodeCipher, pairCode.encryptionKey);
  return new EncryptedStream(connection, key, 'receiver');
}

/** Records each write of later connections. Every write is one segment. */
export function captureSegments(network: FakeNetwork) {
  const capture: Record<Direction, Buffer[]> = { toServer: [], toClient: [] };
  network.interceptLink = (link, direction) => ({
    ...link,
    sendData(bytes) {
      capture[direction].push(Buffer.from(bytes));
      link.sendData(bytes);
    },
  });
  return capture;
}

/** Decodes captured segments as docs/formats.md describes them, without the app's code. */
export function decodeFrames(segments: Buffer[], direction: Direction, pairCode: PairCode) {
  const key = Buffer.from(pairCode.encryptionKey, 'base64');
  const plaintexts = segments.map((segment, sequenceNumber) => {
    expect(segment.readUInt32BE()).toBe(segment.length - 4);
    const directionByte = Buffer.of(direction === 'toServer' ? 0 : 1);
    const decipher = createDecipheriv('aes-256-gcm', key, segment.subarray(4, 16));
    decipher.setAAD(Buffer.concat([directionByte, encodeLengthPrefix(sequenceNumber)]));
    decipher.setAuthTag(segment.subarray(-16));
    return Buffer.concat([decipher.update(segment.subarray(16, -16)), decipher.final()]);
  });

  const stream = Buffer.concat(plaintexts);
  const frames = [];
  for (let offset = 0; offset < stream.length;) {
    const endOffset = offset + 4 + stream.readUInt32BE(offset);
    const frame = JSON.parse(stream.toString('utf8', offset + 4, endOffset));
    frames.push(frame);
    offset = endOffset + (frame.type === 'media' ? frame.bytes : 0);
  }
  return frames;
}

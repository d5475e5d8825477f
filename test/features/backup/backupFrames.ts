// The file format written a second time, so that tests do not check the codec against itself.
import { createHash } from 'node:crypto';

const BLOCK_BYTES = 1024 ** 2;

export interface Section {
  frame: Record<string, unknown>;
  payload?: Buffer;
  checksums?: string[];
}

export function computeChecksums(payload: Buffer) {
  return Array.from({ length: Math.ceil(payload.length / BLOCK_BYTES) }, (_, index) =>
    createHash('sha256')
      .update(payload.subarray(index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES))
      .digest('hex'),
  );
}

export function parseSections(bytes: Uint8Array) {
  const file = Buffer.from(bytes);
  let offset = 0;
  const takeBytes = (byteCount: number) => file.subarray(offset, (offset += byteCount));
  const takeFrame = () => JSON.parse(takeBytes(takeBytes(4).readUInt32BE()).toString());

  const sections: Section[] = [];
  while (offset < file.length) {
    const frame = takeFrame();
    sections.push(
      'bytes' in frame
        ? { frame, payload: takeBytes(frame.bytes), checksums: takeFrame().sha256 }
        : { frame },
    );
  }
  return sections;
}

function serializeFrame(frame: object) {
  const body = Buffer.from(JSON.stringify(frame));
  const prefix = Buffer.alloc(4);
  prefix.writeUInt32BE(body.length);
  return Buffer.concat([prefix, body]);
}

export function serializeSections(sections: Section[]) {
  return Buffer.concat(
    sections.flatMap(({ frame, payload, checksums }) =>
      payload
        ? [serializeFrame(frame), payload, serializeFrame({ type: 'checksum', sha256: checksums })]
        : [serializeFrame(frame)],
    ),
  );
}

/** Gives `section` another payload, with a correct length and checksum. */
export function setPayload(section: Section, payload: Buffer) {
  section.frame.bytes = payload.length;
  section.payload = payload;
  section.checksums = computeChecksums(payload);
}

import fc from 'fast-check';
import { z } from 'zod';
import { concatenateBytes } from '../../../src/data/bytes';
import {
  encodeFrame,
  MAX_FRAME_BYTES,
  prefixWithLength,
  readFrame,
} from '../../../src/data/frames/frameCodec';

const frameSchema = z.object({ type: z.string() });

function createSource(bytes, chunkByteCount = Infinity) {
  let offset = 0;
  return {
    async read(maxByteCount) {
      const chunk = bytes.subarray(offset, offset + Math.min(maxByteCount, chunkByteCount));
      offset += chunk.length;
      return chunk;
    },
  };
}

test('a frame is a 4-byte big-endian length and its JSON', () => {
  expect(Buffer.from(encodeFrame({ type: 'done' })).toString('latin1')).toBe(
    '\0\0\0\x0f{"type":"done"}',
  );
});

test('frames read back whatever the size of the chunks that they arrive in', async () => {
  const frameArbitrary = fc.record({ type: fc.string({ unit: 'binary' }) });
  const property = fc.asyncProperty(
    fc.array(frameArbitrary),
    fc.integer({ min: 1, max: 20 }),
    async (frames, chunkByteCount) => {
      const source = createSource(concatenateBytes(frames.map(encodeFrame)), chunkByteCount);
      for (const frame of frames) {
        expect(await readFrame(source, frameSchema)).toEqual(frame);
      }
    },
  );

  await fc.assert(property, { seed: 1 });
});

test('a length over MAX_FRAME_BYTES is refused before its body arrives', async () => {
  const prefix = Buffer.alloc(4);
  prefix.writeUInt32BE(MAX_FRAME_BYTES + 1);

  await expect(readFrame(createSource(prefix), frameSchema)).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

test.each([
  ['cut short', encodeFrame({ type: 'done' }).subarray(0, 10)],
  ['not JSON', prefixWithLength(Buffer.from('done'))],
  ['not UTF-8', prefixWithLength(Buffer.from('{"type":"\xff"}', 'latin1'))],
  ['of another shape', prefixWithLength(Buffer.from('{"type":1}'))],
])('a frame that is %s is damaged', async (_, bytes) => {
  await expect(readFrame(createSource(bytes), frameSchema)).rejects.toMatchObject({
    reason: 'damaged',
  });
});

import { z } from 'zod';
import { COLLECTIONS } from '../../../domain/records';

export const BACKUP_FORMAT = 'procbackup';
export const BACKUP_VERSION = 1;
export const MAX_FRAME_RECORD_COUNT = 1000;
/** A payload has one SHA-256 digest per block of this size. */
export const CHECKSUM_BLOCK_BYTES = 1024 ** 2;

const countSchema = z.int().nonnegative();

/** The part of the header that every version of the format shares. */
export const versionFrameSchema = z.object({
  type: z.literal('header'),
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const headerFrameSchema = versionFrameSchema.extend({
  createdAt: z.iso.datetime(),
  counts: z.record(z.enum(COLLECTIONS), countSchema),
});

export const bodyFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('records'), collection: z.enum(COLLECTIONS), bytes: countSchema }),
  z.object({ type: z.literal('media'), id: z.string(), bytes: countSchema }),
  z.object({ type: z.literal('done') }),
]);

export const checksumFrameSchema = z.object({
  type: z.literal('checksum'),
  sha256: z.array(z.string()),
});

export type HeaderFrame = z.infer<typeof headerFrameSchema>;
export type BodyFrame = z.infer<typeof bodyFrameSchema>;
export type ChecksumFrame = z.infer<typeof checksumFrameSchema>;

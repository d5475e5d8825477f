import { z } from 'zod';

const countSchema = z.int().nonnegative();
/** `parseRecordSet` validates the elements. */
const recordsSchema = z.array(z.unknown()).readonly();
const mediaFileSchema = z.object({ id: z.string(), bytes: countSchema });

export const helloSchema = z.object({
  type: z.literal('hello'),
  code: z.string(),
  deviceName: z.string(),
});

export const manifestSchema = z.object({
  type: z.literal('manifest'),
  procedures: recordsSchema,
  media: z.array(mediaFileSchema),
  categories: recordsSchema,
  steps: recordsSchema,
  mediaItems: recordsSchema,
  quizQuestions: recordsSchema,
  learners: recordsSchema.optional(),
  progress: recordsSchema.optional(),
  quizAttempts: recordsSchema.optional(),
});

/** What the sender writes once the receiver has accepted. */
export const senderFrameSchema = z.discriminatedUnion('type', [
  mediaFileSchema.extend({ type: z.literal('media') }),
  z.object({ type: z.literal('done') }),
]);

const committedSchema = z.object({
  type: z.literal('committed'),
  takenCount: countSchema,
  unchangedCount: countSchema,
  declinedCount: countSchema,
});

/** What the receiver writes after its hello. */
export const receiverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('accept'), mediaIds: z.array(z.string()) }),
  z.object({ type: z.literal('ack'), receivedByteCount: countSchema }),
  z.object({ type: z.literal('refused'), reason: z.enum(['insufficientSpace', 'reviewTimedOut']) }),
  committedSchema,
]);

export type MediaFile = z.infer<typeof mediaFileSchema>;
export type ManifestFrame = z.infer<typeof manifestSchema>;
export type SenderFrame = z.infer<typeof senderFrameSchema>;
export type ReceiverFrame = z.infer<typeof receiverFrameSchema>;
export type CommittedFrame = z.infer<typeof committedSchema>;
export type TransferFrame =
  z.infer<typeof helloSchema> | ManifestFrame | SenderFrame | ReceiverFrame;

import { z } from 'zod';
import {
  MAX_LABEL_COUNT,
  MAX_MEDIA_FILE_BYTES,
  MAX_OPTION_COUNT,
  MAX_TEXT_LENGTH,
  MIN_OPTION_COUNT,
} from './limits';
import { isBlank, isWithinLength } from './text';

// Zod otherwise compiles validators at run time, which only pays off on an engine with a JIT.
z.config({ jitless: true });

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine((text) => isWithinLength(text, maxLength), {
    error: `text exceeds maxLength (${maxLength})`,
  });
}

function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine((name) => !isBlank(name), { error: 'name is blank' });
}

const idSchema = z.uuid();
/** UTC with milliseconds, so timestamps sort correctly as strings. */
const timestampSchema = z.iso.datetime({ precision: 3 });
const countSchema = z.int().nonnegative();

const categorySchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_TEXT_LENGTH.name),
  sortIndex: z.int(),
  createdAt: timestampSchema,
});

const procedureSchema = z.object({
  id: idSchema,
  title: createTextSchema(MAX_TEXT_LENGTH.procedureTitle),
  description: createTextSchema(MAX_TEXT_LENGTH.description),
  categoryId: idSchema.nullable(),
  labels: z.array(createNameSchema(MAX_TEXT_LENGTH.label)).max(MAX_LABEL_COUNT),
  sortIndex: z.int(),
  templateKey: z.string().max(100).nullable(),
  updatedAt: timestampSchema,
  revision: z.int().positive(),
});

const stepSchema = z.object({
  id: idSchema,
  procedureId: idSchema,
  index: countSchema,
  title: createTextSchema(MAX_TEXT_LENGTH.stepTitle),
  body: createTextSchema(MAX_TEXT_LENGTH.stepBody),
  highlighted: z.boolean(),
  highlightNote: createTextSchema(MAX_TEXT_LENGTH.highlightNote),
});

const mediaItemSchema = z.object({
  id: idSchema,
  stepId: idSchema,
  kind: z.enum(['photo', 'video', 'audio']),
  fileName: z.string().regex(/^[\w-]{1,64}\.\w{1,8}$/),
  mime: z.string().max(100),
  bytes: countSchema.max(MAX_MEDIA_FILE_BYTES),
  durationSec: z.number().nonnegative().nullable(),
  sortIndex: z.int(),
});

const quizQuestionSchema = z
  .object({
    id: idSchema,
    procedureId: idSchema,
    text: createTextSchema(MAX_TEXT_LENGTH.questionText),
    options: z
      .array(createTextSchema(MAX_TEXT_LENGTH.optionText))
      .min(MIN_OPTION_COUNT)
      .max(MAX_OPTION_COUNT),
    correctIndex: countSchema.nullable(),
    sortIndex: z.int(),
  })
  .refine(({ options, correctIndex }) => correctIndex === null || correctIndex < options.length, {
    error: 'correctIndex is outside options',
  });

const learnerSchema = z.object({
  id: idSchema,
  displayName: createNameSchema(MAX_TEXT_LENGTH.name),
  createdAt: timestampSchema,
});

const progressSchema = z.object({
  learnerId: idSchema,
  procedureId: idSchema,
  status: z.enum(['not_started', 'learned', 'completed']),
  learnedAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  lastScore: countSchema.nullable(),
  lastTotal: countSchema.nullable(),
  procedureRevision: countSchema,
  /** The warning texts at the last Finish. A step's body stands in for a blank note. */
  noteTextByStepId: z.record(idSchema, createTextSchema(MAX_TEXT_LENGTH.stepBody)),
});

const quizAttemptSchema = z.object({
  id: idSchema,
  learnerId: idSchema,
  procedureId: idSchema,
  answers: z.array(countSchema),
  score: countSchema,
  takenAt: timestampSchema,
});

const executionRunSchema = z.object({
  id: idSchema,
  procedureId: idSchema,
  learnerId: idSchema.nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  lastConfirmedAt: timestampSchema.nullable(),
  confirmedStepIds: z.array(idSchema),
  state: z.enum(['running', 'done', 'abandoned']),
});

const settingsSchema = z.object({
  currentLearnerId: idSchema.nullable(),
  /** Empty until the user names the phone. */
  deviceName: createTextSchema(MAX_TEXT_LENGTH.name),
  deviceId: idSchema,
  /** A language code, or "system" for the phone's language. */
  language: z.string().max(35),
  lastBackupAt: timestampSchema.nullable(),
  backupReminderDismissedAt: timestampSchema.nullable(),
});

export type Category = z.infer<typeof categorySchema>;
export type Procedure = z.infer<typeof procedureSchema>;
export type Step = z.infer<typeof stepSchema>;
export type MediaItem = z.infer<typeof mediaItemSchema>;
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;
export type Learner = z.infer<typeof learnerSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
export type ExecutionRun = z.infer<typeof executionRunSchema>;
export type AppSettings = z.infer<typeof settingsSchema>;

export interface RecordByCollection {
  categories: Category;
  procedures: Procedure;
  steps: Step;
  mediaItems: MediaItem;
  quizQuestions: QuizQuestion;
  learners: Learner;
  progress: Progress;
  quizAttempts: QuizAttempt;
  executionRuns: ExecutionRun;
  settings: AppSettings;
}

export type Collection = keyof RecordByCollection;
export type StoredRecord = RecordByCollection[Collection];
export type RecordSet = { [C in Collection]: readonly RecordByCollection[C][] };

export const RECORD_SCHEMAS: { [C in Collection]: z.ZodType<RecordByCollection[C]> } = {
  categories: categorySchema,
  procedures: procedureSchema,
  steps: stepSchema,
  mediaItems: mediaItemSchema,
  quizQuestions: quizQuestionSchema,
  learners: learnerSchema,
  progress: progressSchema,
  quizAttempts: quizAttemptSchema,
  executionRuns: executionRunSchema,
  settings: settingsSchema,
};

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];

export const EMPTY_RECORD_SET: RecordSet = {
  categories: [],
  procedures: [],
  steps: [],
  mediaItems: [],
  quizQuestions: [],
  learners: [],
  progress: [],
  quizAttempts: [],
  executionRuns: [],
  settings: [],
};

/** The primary key of `record` within its collection. Settings are a single record. */
export function getRecordKey(record: StoredRecord): string {
  if ('id' in record) {
    return record.id;
  }
  return 'learnerId' in record ? `${record.learnerId}/${record.procedureId}` : 'settings';
}

import { ZodError } from 'zod';
import { groupBy } from '../collections';
import { MAX_STEP_MEDIA_COUNT } from '../limits';
import {
  type Collection,
  COLLECTIONS,
  getRecordKey,
  type RecordByCollection,
  type RecordSet,
  type StoredRecord,
} from '../records';
import { parseRecord } from '../recordValidation';
import { ImportError } from './ImportError';

function createSchemaError(collection: Collection, { issues, message }: ZodError): ImportError {
  const isFileTooLarge = issues.some(({ code, path }) => code === 'too_big' && path[0] === 'bytes');
  return new ImportError(
    isFileTooLarge ? 'tooLarge' : 'damaged',
    `invalid record in ${collection}: ${message}`,
  );
}

/** Checks each of `values` against the schema of `collection`. Throws an ImportError. */
export function parseRecords<C extends Collection>(
  collection: C,
  values: readonly unknown[],
): RecordByCollection[C][] {
  try {
    return values.map((value) => parseRecord(collection, value));
  } catch (error) {
    throw error instanceof ZodError ? createSchemaError(collection, error) : error;
  }
}

function collectKeys(collection: Collection, records: readonly StoredRecord[]): Set<string> {
  const keys = new Set(records.map(getRecordKey));
  if (keys.size !== records.length) {
    throw new ImportError('damaged', `${collection} repeats an id`);
  }
  return keys;
}

/** Throws an ImportError for a repeated id, a broken reference or an overfull step. */
export function validateReferences(records: RecordSet): void {
  const keysByCollection = new Map(
    COLLECTIONS.map((name) => [name, collectKeys(name, records[name])]),
  );

  function checkReferences<C extends Collection>(
    collection: C,
    field: keyof RecordByCollection[C] & string,
    targetCollection: Collection,
  ): void {
    const targetKeys: ReadonlySet<unknown> | undefined = keysByCollection.get(targetCollection);
    const broken = records[collection].find(
      (record) => record[field] !== null && !targetKeys?.has(record[field]),
    );
    if (broken) {
      throw new ImportError(
        'damaged',
        `${collection}.${field} ${broken[field]} is not in ${targetCollection}`,
      );
    }
  }

  checkReferences('procedures', 'categoryId', 'categories');
  checkReferences('steps', 'procedureId', 'procedures');
  checkReferences('mediaItems', 'stepId', 'steps');
  checkReferences('quizQuestions', 'procedureId', 'procedures');
  for (const collection of ['progress', 'quizAttempts', 'executionRuns'] as const) {
    checkReferences(collection, 'procedureId', 'procedures');
    checkReferences(collection, 'learnerId', 'learners');
  }
  checkReferences('settings', 'currentLearnerId', 'learners');

  groupBy(records.mediaItems, (item) => item.stepId).forEach((items, stepId) => {
    if (items.length > MAX_STEP_MEDIA_COUNT) {
      throw new ImportError(
        'damaged',
        `step ${stepId} has ${items.length} media items, over MAX_STEP_MEDIA_COUNT`,
      );
    }
  });
}

/** Turns untrusted values into a consistent RecordSet. A collection left out is empty. */
export function parseRecordSet(values: Partial<Record<Collection, readonly unknown[]>>): RecordSet {
  const entries = COLLECTIONS.map((name) => [name, parseRecords(name, values[name] ?? [])]);
  const records: RecordSet = Object.fromEntries(entries);
  validateReferences(records);
  return records;
}

import { type Collection, RECORD_SCHEMAS, type RecordByCollection } from './records';

/** Records are never mutated, so one that a schema returned stays valid. A copy is not listed. */
const collectionByParsedRecord = new WeakMap<object, Collection>();

/** Throws a ZodError unless the schema of `collection` accepts `value`. */
export function parseRecord<C extends Collection>(
  collection: C,
  value: unknown,
): RecordByCollection[C] {
  const record = RECORD_SCHEMAS[collection].parse(value);
  collectionByParsedRecord.set(record, collection);
  return record;
}

/** Throws like `parseRecord`, but does not check its results again: parsing dominates a restore. */
export function validateRecord(collection: Collection, record: object): void {
  if (collectionByParsedRecord.get(record) !== collection) {
    RECORD_SCHEMAS[collection].parse(record);
  }
}

import { COLLECTIONS, type RecordSet } from './records';
import { validateRecord } from './recordValidation';

/** The records that one atomic commit writes. Removals apply before puts. */
export interface ChangeSet {
  put?: Partial<RecordSet>;
  remove?: Partial<RecordSet>;
  /** Removes every stored record first. `put` must then include the settings. */
  replacesAll?: boolean;
}

/** The impure inputs of a rule. */
export interface RuleContext {
  now: string;
  createId: () => string;
}

export function isEmptyChangeSet({ put, remove }: ChangeSet): boolean {
  return COLLECTIONS.every((name) => !put?.[name]?.length && !remove?.[name]?.length);
}

/** Throws a ZodError if `changes` would store a record that a restore would refuse. */
export function validateChangeSet({ put }: ChangeSet): void {
  for (const collection of COLLECTIONS) {
    put?.[collection]?.forEach((record) => validateRecord(collection, record));
  }
}

export function combineChangeSets(changeSets: readonly ChangeSet[]): ChangeSet {
  const combineRecords = (operation: 'put' | 'remove'): Partial<RecordSet> =>
    Object.fromEntries(
      COLLECTIONS.map((collection) => [
        collection,
        changeSets.flatMap<unknown>((changes) => changes[operation]?.[collection] ?? []),
      ]),
    );
  return { put: combineRecords('put'), remove: combineRecords('remove') };
}

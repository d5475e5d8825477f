import type { SqlConnection } from '../platform/Database';

/** Entry N upgrades schema version N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    ...[
      'categories',
      'procedures',
      'steps',
      'mediaItems',
      'quizQuestions',
      'learners',
      'progress',
      'quizAttempts',
      'executionRuns',
      'settings',
    ].map((table) => `CREATE TABLE ${table} (id TEXT PRIMARY KEY, json TEXT NOT NULL)`),
    "CREATE INDEX attemptsByProcedure ON quizAttempts (json_extract(json, '$.procedureId'))",
    "CREATE INDEX attemptsByLearner ON quizAttempts (json_extract(json, '$.learnerId'))",
    `CREATE INDEX runsByProcedure ON executionRuns
       (json_extract(json, '$.procedureId'), json_extract(json, '$.startedAt'))`,
    "CREATE INDEX runsByLearner ON executionRuns (json_extract(json, '$.learnerId'))",
    "CREATE INDEX runsByState ON executionRuns (json_extract(json, '$.state'))",
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`database user_version ${storedVersion} exceeds SCHEMA_VERSION (${SCHEMA_VERSION})`);
  }
}

/** Upgrades the schema in one transaction. Writes nothing to a database from a newer release. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version');
  const storedVersion = Number(row?.user_version);
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerDatabaseError(storedVersion);
  }
  if (storedVersion < SCHEMA_VERSION) {
    const statements = [
      ...MIGRATIONS.slice(storedVersion).flat(),
      `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ];
    await connection.executeBatch(statements.map((sql) => ({ sql })));
  }
}

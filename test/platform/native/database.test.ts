import { open } from 'react-native-nitro-sqlite';
import { nativeDatabase } from '../../../src/platform/native/database';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));
jest.mock('../../../src/platform/native/fileStore', () => ({}));

const INVALID_SQL = 'INVALID';

let events: string[];

/** Like the library, starts at once and finishes on a later task. */
async function executeSql(sql: string) {
  events.push(`start ${sql}`);
  await new Promise(setImmediate);
  events.push(`end ${sql}`);
  if (sql === INVALID_SQL) {
    throw new Error('syntax error');
  }
  return { rows: { _array: [{ sql }] } };
}

beforeEach(() => {
  events = [];
  (open as jest.Mock).mockImplementation(() => {
    events.push('open');
    return {
      executeAsync: executeSql,
      executeBatchAsync: ([{ query }]: { query: string }[]) => executeSql(query),
      close: () => events.push('close'),
    };
  });
});

test('concurrent queries run one at a time', async () => {
  const connection = await nativeDatabase.open();

  await Promise.all([connection.query('A'), connection.query('B')]);

  expect(events).toEqual(['open', 'start A', 'end A', 'start B', 'end B']);
});

test('a query waits for a running batch', async () => {
  const connection = await nativeDatabase.open();

  await Promise.all([connection.executeBatch([{ sql: 'A' }]), connection.query('B')]);

  expect(events).toEqual(['open', 'start A', 'end A', 'start B', 'end B']);
});

test('closing and reopening wait for a running query', async () => {
  const connection = await nativeDatabase.open();
  void connection.query('A');

  connection.close();
  await nativeDatabase.open();

  expect(events).toEqual(['open', 'start A', 'end A', 'close', 'open']);
});

test('a failed query does not block the next one', async () => {
  const connection = await nativeDatabase.open();
  await expect(connection.query(INVALID_SQL)).rejects.toThrow('syntax error');

  expect(await connection.query('B')).toEqual([{ sql: 'B' }]);
});

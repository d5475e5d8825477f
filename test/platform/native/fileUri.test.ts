import { convertPathToUri, convertUriToPath } from '../../../src/platform/native/fileUri';

const PATH = '/cache/Quán #1 100%.procbackup';
const URI = 'file:///cache/Qu%C3%A1n%20%231%20100%25.procbackup';

test('a path is percent-encoded except for its separators', () => {
  expect(convertPathToUri(PATH)).toBe(URI);
});

test('a file URI is decoded to its path', () => {
  expect(convertUriToPath(URI)).toBe(PATH);
});

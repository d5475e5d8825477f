import { dependencies } from '../../../package.json';
import { loadLicenses } from '../../../src/features/settings/data/loadLicenses';

// `npm run licenses` regenerates the data that these tests read.
const entries = loadLicenses().flatMap((section) => section.data);
const names = entries.map((entry) => entry.name);

test('every direct dependency is listed at its version', () => {
  const listedPackages = new Set(entries.map(({ name, version }) => `${name}@${version}`));

  const missingPackages = Object.entries(dependencies)
    .map(([name, version]) => `${name}@${version}`)
    .filter((dependency) => !listedPackages.has(dependency));

  expect(missingPackages).toEqual([]);
});

test.each(['jest', 'typescript', 'metro', '@babel/core', 'react-native-web', 'sql.js'])(
  'the development package %s is not listed',
  (name) => {
    expect(names).not.toContain(name);
  },
);

test.each(['Inter', 'Feather', 'SQLite', 'Hermes', 'CameraX', 'Media3', 'ML Kit'])(
  '%s is listed',
  (name) => {
    expect(names).toContainEqual(expect.stringContaining(name));
  },
);

test('every entry has a licence name and a text', () => {
  const incompleteEntries = entries.filter(
    ({ license, paragraphs }) => !license || paragraphs.length === 0,
  );

  expect(incompleteEntries).toEqual([]);
});

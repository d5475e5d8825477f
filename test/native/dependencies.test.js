import { dependencies } from '../../package.json';
import { listFiles, readText } from './projectFiles';

const PACKAGE_IMPORT_PATTERN = /(?:from |import |require\()'((?:@[\w-]+\/)?\w[\w.-]*)/g;

const packageNames = Object.keys(dependencies);
const importedNames = new Set(
  ['index.ts', ...listFiles('src')]
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .flatMap((filePath) => [...readText(filePath).matchAll(PACKAGE_IMPORT_PATTERN)])
    .map(([, packageName]) => packageName),
);

function listPeerNames(packageName) {
  const { peerDependencies } = JSON.parse(readText(`node_modules/${packageName}/package.json`));
  return Object.keys(peerDependencies ?? {});
}

test('every package that the app imports is a dependency', () => {
  expect([...importedNames].filter((name) => !packageNames.includes(name))).toEqual([]);
});

test('every dependency is imported, or is a peer of one that is', () => {
  const usedNames = [...importedNames].flatMap((name) => [name, ...listPeerNames(name)]);

  expect(packageNames.filter((name) => !usedNames.includes(name))).toEqual([]);
});

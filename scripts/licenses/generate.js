// Writes the data of the Licences screen. It lists the direct dependencies, every package in the
// phone bundles in dist/, and the fonts and native libraries in components.json.
const fs = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');
const { dependencies } = require('../../package.json');
const components = require('./components.json');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/features/settings/data/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^licen[cs]e(-MIT)?(\.md|\.txt)?$/i;

function readText(...pathSegments) {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, ...pathSegments), 'utf8');
}

/** Throws if texts/ has no file for the SPDX identifier `license`. */
function buildStandardText(license, notice) {
  return `${notice}\n\n${readText('scripts/licenses/texts', `${license}.txt`)}`;
}

function listBundledPackageDirectories() {
  const { fileMetadata } = JSON.parse(readText('dist/metadata.json'));
  return ['android', 'ios']
    .flatMap(
      (platform) => JSON.parse(readText('dist', `${fileMetadata[platform].bundle}.map`)).sources,
    )
    .flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
}

function readPackage(directory) {
  const manifest = JSON.parse(readText(directory, 'package.json'));
  // Older packages have a `licenses` array in place of `license`.
  const { name, version, author, license = manifest.licenses[0].type } = manifest;
  const licenseFileName = fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory))
    .find((fileName) => LICENSE_FILE_PATTERN.test(fileName));
  const authorName = (author?.name ?? author)?.replace(/\s*[<(].*/, '') || `the ${name} authors`;
  const text = licenseFileName
    ? readText(directory, licenseFileName)
    : buildStandardText(license, `Copyright (c) ${authorName}`);
  return { name, version, license, text };
}

/** One entry per name and version, ordered by name. */
function listPackages() {
  const directories = new Set([
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...listBundledPackageDirectories(),
  ]);
  const packageByKey = new Map(
    Array.from(directories, readPackage).map((entry) => [`${entry.name} ${entry.version}`, entry]),
  );
  return [...packageByKey.keys()].sort().map((key) => packageByKey.get(key));
}

function readComponent({ name, license, licenseFile, terms, notice }) {
  const text = terms ?? (licenseFile ? readText(licenseFile) : buildStandardText(license, notice));
  return { name, license, text };
}

/** Joins hard-wrapped lines and drops horizontal rules, so that the text reflows on a phone. */
function splitParagraphs(text) {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Most licences differ only in their copyright line, so each paragraph is stored once. */
function buildCatalog(entriesByGroup) {
  const paragraphs = [];
  const storeParagraph = (paragraph) =>
    paragraphs.includes(paragraph) ? paragraphs.indexOf(paragraph) : paragraphs.push(paragraph) - 1;
  const groups = Object.entries(entriesByGroup).map(([group, entries]) => [
    group,
    entries.map(({ text, ...entry }) => ({
      ...entry,
      paragraphIndexes: splitParagraphs(text).map(storeParagraph),
    })),
  ]);
  return { ...Object.fromEntries(groups), paragraphs };
}

async function writeCatalog() {
  const catalog = buildCatalog({
    fonts: components.fonts.map(readComponent),
    nativeLibraries: components.nativeLibraries.map(readComponent),
    packages: listPackages(),
  });
  const options = { ...(await prettier.resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  fs.writeFileSync(OUTPUT_PATH, await prettier.format(JSON.stringify(catalog), options));
  console.log(`${path.relative(ROOT_DIRECTORY, OUTPUT_PATH)}: ${catalog.packages.length} packages`);
}

void writeCatalog();

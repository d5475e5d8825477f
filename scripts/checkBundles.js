// Fails unless dist/ holds Hermes bytecode for both systems, built from product sources only.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

const outputDirectory = path.join(__dirname, '../dist');
const { fileMetadata } = require(path.join(outputDirectory, 'metadata.json'));

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const bytecode = fs.readFileSync(bundlePath);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));

  assert.equal(
    bytecode.toString('hex', 0, 8),
    HERMES_MAGIC_NUMBER,
    `${bundlePath} is not bytecode`,
  );
  assert.ok(sources.includes('/src/app/App.tsx'), `${bundlePath}.map lacks /src/app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `${bundlePath} contains development sources`,
  );
  console.log(`${platform}: Hermes bytecode from ${sources.length} product and library modules`);
}

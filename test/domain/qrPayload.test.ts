import fc from 'fast-check';
import { formatProcedureLink, parseQrPayload } from '../../src/domain/qrPayload';

const PROCEDURE_ID = '3f2b8c1e-7a4d-4e9b-9c55-0d1e2f3a4b5c';
const STEP_ID = 'a1b2c3d4-e5f6-4a7b-8c9d-0e1f2a3b4c5d';
const PROCEDURE_URL = `procapp://p/${PROCEDURE_ID}`;
const STEP_URL = `${PROCEDURE_URL}/s/${STEP_ID}`;
const PAIR_CODE = {
  t: 'pair',
  ip: '192.168.1.23',
  port: 47800,
  code: '583921',
  dev: 'Counter phone',
  version: 1,
  encryptionKey: `${'aB'.repeat(21)}A=`,
};
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };

function formatPairCode(fields: object = {}) {
  return JSON.stringify({ ...PAIR_CODE, ...fields });
}

test('a procedure link has the documented form', () => {
  expect(formatProcedureLink({ procedureId: PROCEDURE_ID })).toBe(PROCEDURE_URL);
});

test('a step link has the documented form', () => {
  expect(formatProcedureLink({ procedureId: PROCEDURE_ID, stepId: STEP_ID })).toBe(STEP_URL);
});

test.each([
  ['outer whitespace', ` \t${STEP_URL}\r\n`],
  ['upper case', STEP_URL.toUpperCase()],
  ['a trailing slash', `${STEP_URL}/`],
])('a link with %s is read', (_, text) => {
  expect(parseQrPayload(text)).toEqual({
    kind: 'procedure',
    link: { procedureId: PROCEDURE_ID, stepId: STEP_ID },
  });
});

test.each([
  ['empty text', ''],
  ['a web address', 'https://example.com/menu'],
  ['a link inside other text', `see ${PROCEDURE_URL}`],
  ['a link without an id', 'procapp://p/'],
  ['a link whose id is no UUID', 'procapp://p/42'],
  ['a link with a cut step id', STEP_URL.slice(0, -1)],
  ['a link with an extra segment', `${STEP_URL}/x`],
  ['other JSON', '{"t":"coupon","version":2}'],
  ['JSON null', 'null'],
  ['a pair code without a key', formatPairCode({ encryptionKey: undefined })],
  ['a pair code with a port out of range', formatPairCode({ port: 65536 })],
])('%s is foreign', (_, text) => {
  expect(parseQrPayload(text)).toEqual({ kind: 'rejected', reason: 'foreign' });
});

test('a pair code is read with the letter case of its key intact', () => {
  expect(parseQrPayload(` ${formatPairCode()}\n`)).toEqual({ kind: 'pair', pairCode: PAIR_CODE });
});

test('a pair code of a newer version is recognized whatever its other fields', () => {
  expect(parseQrPayload('{"t":"pair","version":2,"hosts":[]}')).toEqual({
    kind: 'rejected',
    reason: 'newerVersion',
  });
});

test.each(['203.0.113.7', '172.32.0.1', 'example.com', '192.168.1.1.example.com'])(
  'a pair code that names %s is refused',
  (ip) => {
    expect(parseQrPayload(formatPairCode({ ip }))).toEqual({
      kind: 'rejected',
      reason: 'nonLocalAddress',
    });
  },
);

test('parsing a formatted link returns that link', () => {
  const links = fc.record({
    procedureId: fc.uuid(),
    stepId: fc.option(fc.uuid(), { nil: undefined }),
  });

  fc.assert(
    fc.property(links, (link) => {
      expect(parseQrPayload(formatProcedureLink(link))).toEqual({ kind: 'procedure', link });
    }),
    PROPERTY_OPTIONS,
  );
});

test('the parser never throws on any text', () => {
  const anyText = fc.string({ unit: 'binary' });
  const damagedCodes = fc
    .tuple(fc.constantFrom(STEP_URL, formatPairCode()), fc.nat(200), anyText)
    .map(([code, index, text]) => code.slice(0, index) + text + code.slice(index + 1));
  const pairCodesWithAnyField = fc
    .tuple(fc.constantFrom(...Object.keys(PAIR_CODE)), fc.jsonValue())
    .map(([key, value]) => formatPairCode({ [key]: value }));

  fc.assert(
    fc.property(fc.oneof(anyText, fc.json(), damagedCodes, pairCodesWithAnyField), (text) => {
      expect(() => parseQrPayload(text)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

import { layOutLabel } from '../../src/domain/labelLayout';

function buildLabel(note: string) {
  return {
    url: 'procapp://p/0',
    procedureTitle: 'Close the register',
    stepTitle: 'Count the drawer',
    note,
    footer: 'Printed 10 Jan 2027 · Scan for the latest',
  };
}

test('a label with a short note is as wide as its code', () => {
  expect(layOutLabel(buildLabel('Lock the front door first.'), 50).widthMm).toBe(50);
});

test('a label with a long note is wider than a small code', () => {
  expect(layOutLabel(buildLabel('Lock the door. '.repeat(20)), 30).widthMm).toBeGreaterThan(30);
});

test('a larger code gets larger text', () => {
  const label = buildLabel('Lock the front door first.');

  expect(layOutLabel(label, 80).fontSizeMm).toBeGreaterThan(layOutLabel(label, 50).fontSizeMm);
});

test('a note of many lines keeps its line breaks in smaller text', () => {
  const note = 'Lock the door.\n'.repeat(40);

  const layout = layOutLabel(buildLabel(note), 80);

  expect(layout).toMatchObject({ note, fontSizeMm: 2.6 });
});

test('a note with more lines than a page holds keeps every word', () => {
  const layout = layOutLabel(buildLabel('Go\n'.repeat(100)), 30);

  expect(layout.note).toBe('Go '.repeat(100));
});

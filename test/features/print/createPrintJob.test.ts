import { layOutLabel } from '../../../src/domain/labelLayout';
import { createPrintJob } from '../../../src/features/print/services/createPrintJob';

const MARKUP = '<b>Tom & "Jerry"</b>';

function createJob(text: string) {
  const label = {
    url: 'procapp://p/0',
    procedureTitle: text,
    stepTitle: text,
    note: text,
    footer: text,
  };
  return createPrintJob([layOutLabel(label, 50)], {
    title: text,
    language: 'vi',
    paperName: 'letter',
  });
}

test('no text of the user becomes markup', async () => {
  expect((await createJob(MARKUP)).html).not.toContain('<b>');
});

test('the page refers to no external resource', async () => {
  expect((await createJob('Title')).html).not.toMatch(/src=|href=|url\(|@import/);
});

test('the page declares its language', async () => {
  expect((await createJob('Title')).html).toContain('<html lang="vi">');
});

test('the job carries the size of the paper', async () => {
  expect(await createJob('Title')).toMatchObject({ pageWidthMm: 215.9, pageHeightMm: 279.4 });
});

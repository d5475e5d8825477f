import { readFileSync } from 'node:fs';
import { stageBackup } from '../../../src/features/backup/services/stageBackup';
import { createPickedDocument } from '../../fakes/FakeDocumentPicker';
import { buildRun, createSequentialId } from '../../fixtures/builders';
import { parseSections, type Section, serializeSections, setPayload } from './backupFrames';
import {
  buildSmallShop,
  createBackupBytes,
  createMonitor,
  createPhone,
  listTemporaryFiles,
  MIB,
  readShopData,
  restoreBytes,
  stageBytes,
} from './backupSupport';

type Edit = (sections: Section[]) => unknown;

const shop = buildSmallShop();

/** The first section of a collection or of a frame type. */
function findSection(sections: Section[], name: string) {
  return sections.find(({ frame }) => frame.collection === name || frame.type === name)!;
}

function setFrameFields(name: string, fields: object): Edit {
  return (sections) => Object.assign(findSection(sections, name).frame, fields);
}

/** Replaces the records of `collection`, and keeps the header's count and the checksum right. */
function editRecords(collection: string, edit: (records: object[]) => object[]): Edit {
  return (sections) => {
    const section = findSection(sections, collection);
    const records = edit(JSON.parse(String(section.payload)));
    setPayload(section, Buffer.from(JSON.stringify(records)));
    Object.assign(sections[0]!.frame.counts as object, { [collection]: records.length });
  };
}

function setRecordFields(collection: string, fields: object): Edit {
  return editRecords(collection, (records) => records.map((record) => ({ ...record, ...fields })));
}

async function createEditedBackup(edit: Edit) {
  const sections = parseSections(await createBackupBytes(shop));
  edit(sections);
  return serializeSections(sections);
}

async function getRefusalReason(bytes: Uint8Array) {
  const { services } = await createPhone();
  return stageBytes(services, bytes).then(
    () => 'accepted',
    (error) => error.reason ?? error,
  );
}

test('a backup that another program wrote to the format is accepted', async () => {
  expect(await getRefusalReason(await createEditedBackup(() => {}))).toBe('accepted');
});

test('a renamed backup restores', async () => {
  const bytes = await createBackupBytes(shop);

  const summary = await restoreBytes(await createPhone(), bytes, 'shop.procbackup.bin');

  expect(summary.procedureCountByAction).toEqual({ add: 1 });
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a text file', Buffer.from('Opening hours: 7 to 19')],
  ['a photo', readFileSync(`${__dirname}/../../fixtures/media/photo.jpg`)],
  ['a video', readFileSync(`${__dirname}/../../fixtures/media/video.mp4`)],
  ['a header of another format', serializeSections([{ frame: { type: 'header', format: 'zip' } }])],
])('%s is not a backup', async (_, bytes) => {
  expect(await getRefusalReason(bytes)).toBe('notBackup');
});

test('a newer version is recognised whatever the rest of its header holds', async () => {
  const bytes = serializeSections([
    { frame: { type: 'header', format: 'procbackup', version: 2 } },
  ]);

  expect(await getRefusalReason(bytes)).toBe('newerVersion');
});

test.each<[string, Edit]>([
  ['a wrong count', ([header]) => Object.assign(header!.frame.counts as object, { steps: 2 })],
  ['an unknown collection', setFrameFields('steps', { collection: 'orders' })],
  ['a repeated record id', editRecords('learners', (records) => [...records, ...records])],
  ['a broken reference', setRecordFields('steps', { procedureId: createSequentialId() })],
  ['a record outside its schema', setRecordFields('procedures', { title: 'x'.repeat(81) })],
  ['a path as a file name', setRecordFields('mediaItems', { fileName: '../shopstep.sqlite' })],
  [
    'over 1,000 records in a frame',
    editRecords('executionRuns', () =>
      Array.from({ length: 1001 }, () => buildRun(shop.contents[0]!)),
    ),
  ],
  ['an unknown media id', setFrameFields('media', { id: createSequentialId() })],
  ['a repeated media id', (sections) => sections.splice(-1, 0, findSection(sections, 'media'))],
  [
    'a media size that differs from its record',
    (sections) => setPayload(findSection(sections, 'media'), Buffer.alloc(6)),
  ],
  ['a changed media byte', (sections) => findSection(sections, 'media').payload!.fill(99, 0, 1)],
  ['a missing digest', (sections) => findSection(sections, 'media').checksums!.pop()],
  ['a payload longer than the rest of the file', setFrameFields('steps', { bytes: MIB })],
  ['records after media', (sections) => sections.splice(-1, 0, findSection(sections, 'steps'))],
  ['no done frame', (sections) => sections.pop()],
  ['bytes after the done frame', (sections) => sections.push({ frame: { type: 'done' } })],
])('a file with %s is damaged', async (_, edit) => {
  expect(await getRefusalReason(await createEditedBackup(edit))).toBe('damaged');
});

test.each<[string, Edit]>([
  ['a frame over 32 MiB', setFrameFields('done', { padding: 'x'.repeat(32 * MIB) })],
  ['a records payload over 32 MiB', setFrameFields('steps', { bytes: 32 * MIB + 1 })],
  ['a media frame over 1 GiB', setFrameFields('media', { bytes: 1024 * MIB + 1 })],
  ['a media record over 1 GiB', setRecordFields('mediaItems', { bytes: 1024 * MIB + 1 })],
])('%s is too large', async (_, edit) => {
  expect(await getRefusalReason(await createEditedBackup(edit))).toBe('tooLarge');
});

test('a file larger than the free space is refused before it is copied', async () => {
  const { services, fileStore } = await createPhone();
  const copyToPath = jest.fn();
  const document = { name: null, byteCount: fileStore.disk.freeByteCount + 1, copyToPath };

  await expect(stageBackup(services, document, createMonitor())).rejects.toMatchObject({
    reason: 'insufficientSpace',
  });
  expect(copyToPath).not.toHaveBeenCalled();
});

test('a file whose copy leaves no room for its contents is refused', async () => {
  const { services, fileStore } = await createPhone();
  const bytes = await createBackupBytes(shop);
  jest
    .spyOn(fileStore, 'getFreeByteCount')
    .mockResolvedValueOnce(bytes.length)
    .mockResolvedValueOnce(0);

  await expect(stageBytes(services, bytes)).rejects.toMatchObject({ reason: 'insufficientSpace' });
});

test('a file that is damaged at its end changes nothing and leaves nothing', async () => {
  const phone = await createPhone(buildSmallShop('Mop the floor'));
  const expectedFiles = new Map(phone.fileStore.bytesByPath);
  const expectedData = await readShopData(phone);
  const bytes = await createEditedBackup((sections) => sections.pop());

  await expect(restoreBytes(phone, bytes)).rejects.toThrow();

  expect(await readShopData(phone)).toEqual(expectedData);
  expect(phone.fileStore.bytesByPath).toEqual(expectedFiles);
});

test('an aborted check leaves nothing', async () => {
  const { services, fileStore } = await createPhone();
  const bytes = await createBackupBytes(shop);
  const document = createPickedDocument(fileStore, { name: 'shop.procbackup', bytes });
  const controller = new AbortController();
  const monitor = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(stageBackup(services, document, monitor)).rejects.toThrow('aborted');
  expect(listTemporaryFiles(fileStore)).toEqual([]);
});

test('Replace all takes the time of the backup from its checksummed part', async () => {
  const sections = parseSections(await createBackupBytes(shop));
  const expectedTime = sections[0]!.frame.createdAt;
  setFrameFields('header', { createdAt: '2099-01-01T00:00:00.000Z' })(sections);
  const phone = await createPhone();

  await restoreBytes(phone, serializeSections(sections));

  expect(phone.store.getState().settings.lastBackupAt).toBe(expectedTime);
});

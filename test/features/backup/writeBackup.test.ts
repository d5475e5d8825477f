import { getMediaPath } from '../../../src/data/mediaFiles';
import { exportBackup } from '../../../src/features/backup/services/exportBackup';
import {
  buildContent,
  buildLearner,
  buildProgress,
  buildRun,
  createSequentialId,
} from '../../fixtures/builders';
import { computeChecksums, parseSections } from './backupFrames';
import {
  buildSmallShop,
  createBackupBytes,
  createMonitor,
  createPhone,
  listTemporaryFiles,
  MIB,
  readShopData,
  restoreBytes,
  saveBackup,
} from './backupSupport';

async function createPhoneWithFile(recordedByteCount: number) {
  const content = buildContent({ steps: [{ mediaItems: [{ bytes: recordedByteCount }] }] });
  const phone = await createPhone({ contents: [content] });
  return { phone, mediaPath: getMediaPath(phone.fileStore, content.mediaItems[0]!.fileName) };
}

describe('the file', () => {
  test('begins with a header that counts every collection', async () => {
    const [header] = parseSections(await createBackupBytes({ contents: [buildContent()] }));

    expect(header?.frame).toEqual({
      type: 'header',
      format: 'procbackup',
      version: 1,
      createdAt: expect.any(String),
      counts: {
        categories: 0,
        procedures: 1,
        steps: 1,
        mediaItems: 0,
        quizQuestions: 0,
        learners: 0,
        progress: 0,
        quizAttempts: 0,
        executionRuns: 0,
        settings: 1,
      },
    });
  });

  test('has records, then media, then done, and no frame for an empty collection', async () => {
    const { phone } = await createPhoneWithFile(4);

    const sections = parseSections(await saveBackup(phone));

    expect(sections.map(({ frame }) => frame.collection ?? frame.type)).toEqual([
      'header',
      'procedures',
      'steps',
      'mediaItems',
      'settings',
      'media',
      'done',
    ]);
  });

  test('has one SHA-256 digest per MiB of a payload', async () => {
    const { phone } = await createPhoneWithFile(2 * MIB + 1);

    const media = parseSections(await saveBackup(phone)).find(
      ({ frame }) => frame.type === 'media',
    );

    expect(media?.checksums).toEqual(computeChecksums(media!.payload!));
  });

  test('has at most 1,000 records in a frame', async () => {
    const content = buildContent();
    const executionRuns = Array.from({ length: 2001 }, () => buildRun(content));

    const sections = parseSections(await createBackupBytes({ contents: [content], executionRuns }));

    const batchSizes = sections
      .filter(({ frame }) => frame.collection === 'executionRuns')
      .map(({ payload }) => JSON.parse(String(payload)).length);
    expect(batchSizes).toEqual([1000, 1000, 1]);
  });
});

describe('a backup restores', () => {
  test('when under 1,000 records exceed 32 MiB', async () => {
    const content = buildContent();
    const learners = Array.from({ length: 90 }, () => buildLearner());
    const noteTextByStepId = Object.fromEntries(
      Array.from({ length: 200 }, () => [createSequentialId(), 'n'.repeat(2000)]),
    );
    const progress = learners.map((learner) =>
      buildProgress(learner, content, { noteTextByStepId }),
    );
    const bytes = await createBackupBytes({ contents: [content], learners, progress });

    const summary = await restoreBytes(await createPhone(), bytes);

    expect(summary.progressCount).toBe(90);
  });

  test.each([0, 3, 9])('a file of %d bytes whose record says 4', async (byteCount) => {
    const { phone, mediaPath } = await createPhoneWithFile(4);
    const fileBytes = Buffer.alloc(byteCount, 7);
    await phone.fileStore.setFile(mediaPath, fileBytes);
    const newPhone = await createPhone();

    await restoreBytes(newPhone, await saveBackup(phone));

    expect((await readShopData(newPhone)).mediaItems).toMatchObject([
      { bytes: byteCount, base64: fileBytes.toString('base64') },
    ]);
  });

  test('with the count of its missing files', async () => {
    const { phone, mediaPath } = await createPhoneWithFile(4);
    await phone.fileStore.deleteFile(mediaPath);

    const summary = await restoreBytes(await createPhone(), await saveBackup(phone));

    expect(summary.missingFileCount).toBe(1);
  });

  test('without a file that has grown past 1 GiB', async () => {
    const { phone } = await createPhoneWithFile(4);
    jest.spyOn(phone.fileStore, 'getByteCount').mockResolvedValueOnce(1024 * MIB + 1);

    const summary = await restoreBytes(await createPhone(), await saveBackup(phone));

    expect(summary.missingFileCount).toBe(1);
  });

  test('when the database holds records of a deleted learner', async () => {
    const phone = await createPhone({ ...buildSmallShop(), learners: [] });
    const newPhone = await createPhone();

    await restoreBytes(newPhone, await saveBackup(phone));

    expect(await readShopData(newPhone)).toMatchObject({
      currentLearnerId: null,
      progress: [],
      quizAttempts: [],
      executionRuns: [{ learnerId: null }],
    });
  });

  test('when the database holds records of a deleted procedure', async () => {
    const { contents, ...shop } = buildSmallShop();
    const { steps, mediaItems, quizQuestions } = contents[0]!;
    const phone = await createPhone({ ...shop, steps, mediaItems, quizQuestions });
    const newPhone = await createPhone();

    await restoreBytes(newPhone, await saveBackup(phone));

    expect(await readShopData(newPhone)).toMatchObject({ steps: [], mediaItems: [], progress: [] });
  });
});

describe('exporting', () => {
  test('counts the media items that have no file', async () => {
    const { phone, mediaPath } = await createPhoneWithFile(4);
    await phone.fileStore.deleteFile(mediaPath);

    const backup = await exportBackup(phone.services, phone.store, 'directory', createMonitor());

    expect(backup?.missingFileCount).toBe(1);
  });

  test('names the file after the local date and time', async () => {
    const { services, store } = await createPhone(buildSmallShop());

    const backup = await exportBackup(services, store, 'directory', createMonitor());

    expect(backup?.fileName).toMatch(/^shopstep-\d{4}-\d\d-\d\d-\d{4}\.procbackup$/);
  });

  test('checks the free space before it opens the file', async () => {
    const { phone } = await createPhoneWithFile(MIB);
    phone.fileStore.disk.freeByteCount = MIB;
    const openWriter = jest.spyOn(phone.fileStore, 'openWriter');

    await expect(saveBackup(phone)).rejects.toMatchObject({ reason: 'insufficientSpace' });
    expect(openWriter).not.toHaveBeenCalled();
  });

  test('reports progress up to the total', async () => {
    const { phone } = await createPhoneWithFile(3 * MIB);
    const onProgress = jest.fn();

    await exportBackup(phone.services, phone.store, 'directory', {
      ...createMonitor(),
      onProgress,
    });

    const [lastProgress] = onProgress.mock.lastCall;
    expect(lastProgress.completedByteCount).toBe(lastProgress.totalByteCount);
  });

  test('stops when it is aborted, and leaves no file anywhere', async () => {
    const { services, store, fileStore } = await createPhone(buildSmallShop());
    const controller = new AbortController();
    const monitor = { ...createMonitor(controller.signal), onProgress: () => controller.abort() };

    await expect(exportBackup(services, store, 'directory', monitor)).rejects.toThrow('aborted');
    expect([...listTemporaryFiles(fileStore), ...services.documentPicker.savedFiles]).toEqual([]);
  });
});

describe('the cached copy', () => {
  test.each(['saved', 'cancelled', 'failed'] as const)(
    'is deleted after the save dialog ends as %s',
    async (saveOutcome) => {
      const { services, store, fileStore } = await createPhone(buildSmallShop());
      services.documentPicker.saveOutcome = saveOutcome;

      await Promise.allSettled([exportBackup(services, store, 'directory', createMonitor())]);

      expect(listTemporaryFiles(fileStore)).toEqual([]);
    },
  );

  test('is deleted after a cancelled share', async () => {
    const { services, store, fileStore } = await createPhone(buildSmallShop());
    services.shareSheet.isCancelled = true;

    await exportBackup(services, store, 'shareSheet', createMonitor());

    expect(listTemporaryFiles(fileStore)).toEqual([]);
  });

  test('stays readable for a share target, even after another backup', async () => {
    const phone = await createPhone(buildSmallShop());
    const backup = await exportBackup(phone.services, phone.store, 'shareSheet', createMonitor());

    await saveBackup(phone);

    expect(phone.services.shareSheet.readSharedFile().bytes).toHaveLength(backup!.byteCount);
  });

  test('of a share is deleted at the next launch', async () => {
    const { services, store, fileStore, relaunch } = await createPhone(buildSmallShop());
    await exportBackup(services, store, 'shareSheet', createMonitor());

    await relaunch();

    expect(listTemporaryFiles(fileStore)).toEqual([]);
  });
});

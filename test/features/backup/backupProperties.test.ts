import fc from 'fast-check';
import { getMediaPath } from '../../../src/data/mediaFiles';
import { ImportError } from '../../../src/domain/import/ImportError';
import {
  buildAttempt,
  buildCategory,
  buildContent,
  buildLearner,
  buildProgress,
  buildRun,
} from '../../fixtures/builders';
import {
  buildSmallShop,
  createPhone,
  MIB,
  readShopData,
  restoreBytes,
  saveBackup,
} from './backupSupport';

const SEED = 20260108;

const textArbitrary = fc.string({ unit: 'binary', maxLength: 20 });
const byteCountArbitrary = fc.oneof(
  { weight: 12, arbitrary: fc.nat(3000) },
  { weight: 1, arbitrary: fc.constantFrom(0, MIB - 1, MIB, MIB + 1, 2 * MIB) },
);
const stepArbitrary = fc.record({
  title: textArbitrary,
  body: textArbitrary,
  highlighted: fc.boolean(),
  highlightNote: textArbitrary,
  mediaItems: fc.array(
    fc.record({
      kind: fc.constantFrom('photo' as const, 'video' as const, 'audio' as const),
      bytes: byteCountArbitrary,
    }),
    { maxLength: 2 },
  ),
});
const contentArbitrary = fc.record({
  title: textArbitrary,
  description: textArbitrary,
  revision: fc.integer({ min: 1, max: 99 }),
  steps: fc.array(stepArbitrary, { maxLength: 3 }),
  quizQuestions: fc.array(
    fc.record({ text: textArbitrary, correctIndex: fc.constantFrom(null, 0, 1) }),
    { maxLength: 2 },
  ),
});
const shopArbitrary = fc
  .tuple(fc.array(contentArbitrary, { maxLength: 4 }), fc.nat(2), fc.nat(3))
  .map(([contentFields, categoryCount, learnerCount]) => {
    const categories = Array.from({ length: categoryCount }, () => buildCategory());
    const learners = Array.from({ length: learnerCount }, () => buildLearner());
    const contents = contentFields.map((fields, index) =>
      buildContent({ ...fields, categoryId: categories[index]?.id ?? null }),
    );
    return {
      categories,
      learners,
      contents,
      currentLearner: learners[0],
      progress: learners.flatMap((learner) => contents.map((item) => buildProgress(learner, item))),
      quizAttempts: learners.flatMap((learner) =>
        contents.map((item) => buildAttempt(learner, item)),
      ),
      executionRuns: contents.map((content) => buildRun(content)),
    };
  });

test('backup then restore returns every record and byte', async () => {
  const patternArbitrary = fc.uint8Array({ minLength: 251, maxLength: 251 });

  await fc.assert(
    fc.asyncProperty(shopArbitrary, patternArbitrary, async (shop, pattern) => {
      const phone = await createPhone(shop);
      for (const { id, fileName, bytes } of shop.contents.flatMap((item) => item.mediaItems)) {
        const fileBytes = Buffer.alloc(bytes, Buffer.concat([pattern, Buffer.from(id)]));
        await phone.fileStore.setFile(getMediaPath(phone.fileStore, fileName), fileBytes);
      }
      const otherPhone = await createPhone(buildSmallShop());

      await restoreBytes(otherPhone, await saveBackup(phone));

      expect(await readShopData(otherPhone)).toEqual(await readShopData(phone));
    }),
    { seed: SEED, numRuns: 60 },
  );
});

test('a backup cut short is refused', async () => {
  const bytes = await saveBackup(await createPhone(buildSmallShop()));
  const phone = await createPhone();

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), (byteCount) =>
      expect(restoreBytes(phone, bytes.subarray(0, byteCount))).rejects.toThrow(ImportError),
    ),
    { seed: SEED, numRuns: 400 },
  );
});

test('a backup with any byte changed is refused or restores the same data', async () => {
  const phone = await createPhone(buildSmallShop());
  const bytes = await saveBackup(phone);
  const expectedData = await readShopData(phone);
  // A small difference often turns a digit or a letter into another, which leaves the JSON valid.
  const differenceArbitrary = fc.oneof(fc.constantFrom(1, -1), fc.integer({ min: 1, max: 255 }));
  const indexArbitrary = fc.noBias(fc.nat(bytes.length - 1));

  await fc.assert(
    fc.asyncProperty(indexArbitrary, differenceArbitrary, async (byteIndex, difference) => {
      const changedBytes = new Uint8Array(bytes);
      changedBytes[byteIndex]! += difference;
      const otherPhone = await createPhone();

      await restoreBytes(otherPhone, changedBytes).then(
        async () => expect(await readShopData(otherPhone)).toEqual(expectedData),
        (error) => expect(error).toBeInstanceOf(ImportError),
      );
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

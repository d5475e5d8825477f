import { getMediaDirectory } from '../../src/data/mediaFiles';
import { getContent } from '../../src/domain/shopState';
import {
  buildAttempt,
  buildContent,
  buildLearner,
  buildProgress,
  buildRecordSet,
  buildRun,
} from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const register = buildContent({ steps: [{ mediaItems: [{}] }, {}], quizQuestions: [{}] });
const oven = buildContent({ title: 'Load the oven', steps: [{ mediaItems: [{}] }] });
const registerId = register.procedure.id;
const sam = buildLearner();
const linh = buildLearner({ displayName: 'Linh' });

function setTitle(title) {
  return (content) => ({ ...content, procedure: { ...content.procedure, title } });
}

function removeFirstStep(content) {
  return { ...content, steps: content.steps.slice(1) };
}

describe('commit', () => {
  test('publishes nothing when the write fails', async () => {
    const { store, fileStore } = await createTestStore({ contents: [register] });
    fileStore.disk.freeByteCount = 0;

    await expect(store.editProcedure(registerId, setTitle('Open up'))).rejects.toThrow();

    expect(getContent(store.getState(), registerId)).toEqual(register);
  });

  test('works again after a failed commit', async () => {
    const { store, fileStore } = await createTestStore({ contents: [register] });
    const failingIndex = fileStore.disk.writeCount;
    fileStore.disk.shouldFailWrite = (writeIndex) => writeIndex === failingIndex;

    await Promise.allSettled([
      store.editProcedure(registerId, setTitle('Lost')),
      store.editProcedure(registerId, setTitle('Kept')),
    ]);

    expect(getContent(store.getState(), registerId).procedure.title).toBe('Kept');
  });

  test('gives each rule the result of the commit before it', async () => {
    const { store } = await createTestStore({ contents: [register] });

    await Promise.all(
      ['A', 'B', 'C'].map((title) => store.editProcedure(registerId, setTitle(title))),
    );

    expect(getContent(store.getState(), registerId).procedure.revision).toBe(4);
  });

  test('refuses a record that a restore would refuse', async () => {
    const { store, repository } = await createTestStore({ contents: [register] });

    await expect(store.editProcedure(registerId, setTitle('x'.repeat(81)))).rejects.toThrow(
      'maxLength',
    );

    expect(await repository.listRecords('procedures')).toEqual([register.procedure]);
  });

  test('accepts decomposed text of the length that the user sees', async () => {
    const { store } = await createTestStore({ contents: [register] });
    const title = 'ệ'.normalize('NFD').repeat(80);

    await store.editProcedure(registerId, setTitle(title));

    expect(getContent(store.getState(), registerId).procedure.title).toBe(title);
  });
});

describe('deleting a step', () => {
  test('removes its media files', async () => {
    const { store, fileStore } = await createTestStore({ contents: [register, oven] });

    await store.editProcedure(registerId, removeFirstStep);

    expect(await fileStore.listFileNames(getMediaDirectory(fileStore))).toEqual([
      oven.mediaItems[0].fileName,
    ]);
  });

  test('keeps its media files when the records fail to commit', async () => {
    const { store, fileStore } = await createTestStore({ contents: [register] });
    fileStore.disk.freeByteCount = 0;

    await expect(store.editProcedure(registerId, removeFirstStep)).rejects.toThrow();

    expect(await fileStore.listFileNames(getMediaDirectory(fileStore))).toHaveLength(1);
  });
});

describe('deleting a procedure', () => {
  const buildShop = (contents) => ({
    contents,
    learners: [sam],
    progress: contents.map((content) => buildProgress(sam, content)),
    quizAttempts: contents.map((content) =>
      buildAttempt(sam, content, { id: content.procedure.id }),
    ),
    executionRuns: contents.map((content) => buildRun(content, { id: content.procedure.id })),
  });

  test('removes its steps, media, quiz, progress, attempts and runs, and nothing else', async () => {
    const { store } = await createTestStore(buildShop([register, oven]));

    await store.deleteProcedure(registerId);

    expect(await store.readAllRecords()).toEqual({
      ...buildRecordSet(buildShop([oven])),
      settings: [store.getState().settings],
    });
  });

  test('removes its media files', async () => {
    const { store, fileStore } = await createTestStore({ contents: [register] });

    await store.deleteProcedure(registerId);

    expect(await fileStore.listFileNames(getMediaDirectory(fileStore))).toEqual([]);
  });
});

describe('deleting a learner', () => {
  const shop = {
    contents: [register],
    learners: [sam, linh],
    currentLearner: sam,
    progress: [buildProgress(sam, register), buildProgress(linh, register)],
    quizAttempts: [buildAttempt(sam, register), buildAttempt(linh, register)],
    executionRuns: [buildRun(register, { learnerId: sam.id })],
  };

  async function readRecordsAfterDeleting(learner) {
    const { store } = await createTestStore(shop);
    await store.deleteLearner(learner);
    return store.readAllRecords();
  }

  test('deletes their progress and attempts', async () => {
    expect(await readRecordsAfterDeleting(sam)).toMatchObject({
      progress: [shop.progress[1]],
      quizAttempts: [shop.quizAttempts[1]],
    });
  });

  test('makes their runs anonymous', async () => {
    const { executionRuns } = await readRecordsAfterDeleting(sam);

    expect(executionRuns).toEqual([{ ...shop.executionRuns[0], learnerId: null }]);
  });

  test('clears the current learner if it was them', async () => {
    expect((await readRecordsAfterDeleting(sam)).settings[0].currentLearnerId).toBeNull();
  });

  test('keeps the current learner if it was someone else', async () => {
    expect((await readRecordsAfterDeleting(linh)).settings[0].currentLearnerId).toBe(sam.id);
  });
});

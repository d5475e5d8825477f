import fc from 'fast-check';
import { getMediaDirectory, getMediaPath } from '../../src/data/mediaFiles';
import { createCategory, deleteCategory, moveCategory } from '../../src/domain/categories';
import { groupBy } from '../../src/domain/collections';
import { recordRun } from '../../src/domain/executionRuns';
import { validateReferences } from '../../src/domain/import/validateRecords';
import { addMediaItem, countFreeMediaSlots, removeMediaItem } from '../../src/domain/media';
import { moveOutlineRecord } from '../../src/domain/outline';
import { moveProcedure } from '../../src/domain/procedurePosition';
import { removeQuestion } from '../../src/domain/questions';
import { recordQuizAttempt } from '../../src/domain/quizAttempts';
import { listContents, listLearnerProgress } from '../../src/domain/shopState';
import { removeStep, upsertStep } from '../../src/domain/steps';
import {
  buildCategory,
  buildContent,
  buildLearner,
  buildRun,
  createSequentialId,
  FIXTURE_TIME,
} from '../fixtures/builders';
import { createTestStore } from '../support/createTestStore';

const categories = ['Counter', 'Kitchen'].map((name) => buildCategory({ name }));
const learners = ['Sam', 'Linh'].map((displayName) => buildLearner({ displayName }));
const contents = Array.from({ length: 5 }, (_, index) =>
  buildContent({
    categoryId: categories[index % 2].id,
    steps: [{ mediaItems: [{}] }, {}, { mediaItems: [{}, {}] }],
    quizQuestions: [{}, {}],
  }),
);

/** Each operation acts on the randomly selected `targets`, and does nothing if one is absent. */
const OPERATIONS = {
  createProcedure: (store) =>
    OPERATIONS.insertStep(store, { procedureId: createSequentialId(), index: 0 }),
  insertStep: (store, { procedureId, index }) =>
    procedureId &&
    store.editProcedure(procedureId, (content) =>
      upsertStep(
        content,
        { procedureId, stepId: createSequentialId(), stepIndex: index },
        { title: 'New' },
      ),
    ),
  editStep: (store, { procedureId, step, index }) =>
    step &&
    store.editProcedure(procedureId, (content) =>
      upsertStep(
        content,
        { procedureId, stepId: step.id, stepIndex: 0 },
        { body: `Body ${index}` },
      ),
    ),
  moveStep: (store, { procedureId, step, index }) =>
    step &&
    store.editProcedure(procedureId, (content) => moveOutlineRecord(content, step.id, index)),
  removeStep: (store, { procedureId, step }) =>
    step && store.editProcedure(procedureId, (content) => removeStep(content, step.id)),
  removeQuestion: (store, { procedureId, question }) =>
    question && store.editProcedure(procedureId, (content) => removeQuestion(content, question.id)),
  async addMedia(store, { procedureId, content, step }) {
    if (step && countFreeMediaSlots(content, step.id) > 0) {
      const id = createSequentialId();
      const fields = { ...contents[0].mediaItems[0], id, fileName: `${id}.jpg` };
      await store.fileStore.setFile(
        getMediaPath(store.fileStore, fields.fileName),
        new Uint8Array(4),
      );
      await store.editProcedure(procedureId, () =>
        addMediaItem(content, { procedureId, stepId: step.id, stepIndex: 0 }, fields),
      );
    }
  },
  removeMedia: (store, { procedureId, mediaItem }) =>
    mediaItem &&
    store.editProcedure(procedureId, (content) => removeMediaItem(content, mediaItem.id)),
  moveProcedure: (store, { procedureId, categoryId, index }) =>
    procedureId &&
    store.commit((state) => moveProcedure(state, { procedureId, categoryId, index })),
  deleteProcedure: (store, { procedureId }) => procedureId && store.deleteProcedure(procedureId),
  createCategory: (store) =>
    store.commit((state, context) => ({
      put: { categories: [createCategory(state, 'New', context)] },
    })),
  moveCategory: (store, { categoryId, index }) =>
    store.commit((state) => moveCategory(state, categoryId, index)),
  deleteCategory: (store, { categoryId }) =>
    store.commit((state) => deleteCategory(state, categoryId)),
  takeQuiz: (store, { content, learner }) =>
    content &&
    store.commit((state) =>
      recordQuizAttempt(state, content, {
        id: createSequentialId(),
        learnerId: learner.id,
        answers: [0],
        takenAt: FIXTURE_TIME,
      }),
    ),
  execute: (store, { content, learner }) =>
    content &&
    store.commit((state) => recordRun(state, buildRun(content, { learnerId: learner.id }))),
  deleteLearner: (store, { learner }) => store.deleteLearner(learner),
};

function selectTargets(state, [firstNumber, secondNumber, index]) {
  const selectItem = (items, number) => items?.[number % items.length];
  const content = selectItem(listContents(state), firstNumber);
  return {
    content,
    index,
    procedureId: content?.procedure.id,
    step: selectItem(content?.steps, secondNumber),
    question: selectItem(content?.quizQuestions, secondNumber),
    mediaItem: selectItem(content?.mediaItems, secondNumber),
    categoryId: selectItem([...state.categories.map(({ id }) => id), null], secondNumber),
    learner: selectItem(learners, secondNumber),
  };
}

function checkAfterRandomOperations(checkShop) {
  const operationArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.tuple(fc.nat(99), fc.nat(99), fc.nat(4)),
  );
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 50, size: 'max' }),
    async (operations) => {
      const shop = await createTestStore({
        categories,
        contents,
        learners,
        currentLearner: learners[0],
      });
      for (const [name, numbers] of operations) {
        await OPERATIONS[name](shop.store, selectTargets(shop.store.getState(), numbers));
      }
      await checkShop({ ...shop, records: await shop.store.readAllRecords() });
    },
  );
  return fc.assert(property, { seed: 3 });
}

describe('random edits, moves and deletions', () => {
  test('leave no orphan record', () =>
    checkAfterRandomOperations(({ records }) => {
      expect(() => validateReferences(records)).not.toThrow();
    }));

  test('leave no gap in step order', () =>
    checkAfterRandomOperations(({ records }) => {
      for (const steps of groupBy(records.steps, (step) => step.procedureId).values()) {
        expect(new Set(steps.map((step) => step.index))).toEqual(new Set(steps.keys()));
      }
    }));

  test('leave exactly the files that records refer to', () =>
    checkAfterRandomOperations(async ({ records, fileStore }) => {
      const fileNames = await fileStore.listFileNames(getMediaDirectory(fileStore));
      expect(fileNames.sort()).toEqual(records.mediaItems.map((item) => item.fileName).sort());
    }));

  test('publish the state that a relaunch loads', () =>
    checkAfterRandomOperations(async ({ store, relaunch }) => {
      const describeState = (state) => [
        state.settings,
        state.categories,
        listContents(state),
        state.learners.map(({ id }) => new Set(listLearnerProgress(state, id))),
      ];
      expect(describeState(store.getState())).toEqual(describeState((await relaunch()).getState()));
    }));
});

import {
  addOption,
  applyQuestionFields,
  getIncompleteReason,
  getQuestionFields,
  hasOverLimitQuestionText,
  type QuestionFields,
  removeOption,
  setOptionText,
} from '../../src/domain/questions';
import { buildContent, createSequentialId } from '../fixtures/builders';

const content = buildContent({
  quizQuestions: [{ options: ['Red', 'Green', 'Blue'], correctIndex: 1 }, {}],
});
const procedureId = content.procedure.id;
const question = content.quizQuestions[0]!;
const fields = getQuestionFields(question);
const newLocation = { procedureId, questionId: createSequentialId(), questionIndex: 1 };

function saveFields(editedFields: QuestionFields) {
  const location = { procedureId, questionId: question.id, questionIndex: 0 };
  return applyQuestionFields(content, location, editedFields, false).quizQuestions[0];
}

test('a new question has two options and no correct one', () => {
  expect(getQuestionFields(undefined)).toMatchObject({
    options: [{ text: '' }, { text: '' }],
    correctOptionKey: null,
  });
});

test('an untouched new question is not stored', () => {
  const blankFields = getQuestionFields(undefined);

  expect(applyQuestionFields(content, newLocation, blankFields, true)).toEqual(content);
});

test('a new question is inserted at its index', () => {
  const newFields = { ...getQuestionFields(undefined), text: 'Inserted?' };

  const { quizQuestions } = applyQuestionFields(content, newLocation, newFields, true);

  expect(quizQuestions.map(({ text }) => text)).toEqual([
    'Question 1?',
    'Inserted?',
    'Question 2?',
  ]);
});

test('saving unchanged fields gives the same question', () => {
  expect(saveFields(fields)).toEqual(question);
});

test('removing an earlier option keeps the same answer correct', () => {
  expect(saveFields(removeOption(fields, 0))).toMatchObject({
    options: ['Green', 'Blue'],
    correctIndex: 0,
  });
});

test('removing the correct option clears the choice', () => {
  expect(saveFields(removeOption(fields, 1))?.correctIndex).toBeNull();
});

test('an option added after the correct one was removed is not correct', () => {
  const editedFields = addOption(removeOption({ ...fields, correctOptionKey: 2 }, 2));

  expect(saveFields(editedFields)?.correctIndex).toBeNull();
});

test('the last two options cannot be removed', () => {
  expect(removeOption(removeOption(fields, 0), 1).options).toHaveLength(2);
});

test('an over-limit option keeps its own previous text after another is removed', () => {
  const editedFields = removeOption(setOptionText(fields, 2, 'x'.repeat(301)), 0);

  expect(saveFields(editedFields)?.options).toEqual(['Green', 'Blue']);
});

test('an over-limit question text keeps its stored value while the options save', () => {
  const editedFields = { ...setOptionText(fields, 0, 'Pink'), text: 'x'.repeat(301) };

  expect(saveFields(editedFields)).toMatchObject({
    text: 'Question 1?',
    options: ['Pink', 'Green', 'Blue'],
  });
});

test.each([
  [300, false],
  [301, true],
])('an option of %i characters is over the limit: %s', (characterCount, expectedResult) => {
  const editedFields = setOptionText(fields, 0, 'x'.repeat(characterCount));

  expect(hasOverLimitQuestionText(editedFields)).toBe(expectedResult);
});

test.each([
  [{}, null],
  [{ text: ' ' }, 'missingText'],
  [{ options: ['Red', ''] }, 'blankOption'],
  [{ correctIndex: null }, 'missingAnswer'],
])('a question with %j has the incomplete reason %s', (changedFields, expectedReason) => {
  expect(getIncompleteReason({ ...question, ...changedFields })).toBe(expectedReason);
});

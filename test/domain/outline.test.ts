import { moveOutlineRecord } from '../../src/domain/outline';
import { buildContent, createSequentialId } from '../fixtures/builders';

const content = buildContent({ steps: [{}, {}], quizQuestions: [{}, {}] });

test('a step moves among the steps', () => {
  const [first, second] = content.steps;

  expect(moveOutlineRecord(content, first!.id, 1)).toEqual({ ...content, steps: [second, first] });
});

test('a question moves among the questions', () => {
  const [first, second] = content.quizQuestions;

  expect(moveOutlineRecord(content, second!.id, 0)).toEqual({
    ...content,
    quizQuestions: [second, first],
  });
});

test('moving a record that is gone changes nothing', () => {
  expect(moveOutlineRecord(content, createSequentialId(), 0)).toEqual(content);
});

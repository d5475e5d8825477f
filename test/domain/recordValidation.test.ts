import { ZodError } from 'zod';
import { RECORD_SCHEMAS } from '../../src/domain/records';
import { parseRecord, validateRecord } from '../../src/domain/recordValidation';
import { buildLearner } from '../fixtures/builders';

afterEach(() => jest.restoreAllMocks());

test('a parsed record is not parsed again', () => {
  const learner = parseRecord('learners', buildLearner());
  const parseSpy = jest.spyOn(RECORD_SCHEMAS.learners, 'parse');

  validateRecord('learners', learner);

  expect(parseSpy).not.toHaveBeenCalled();
});

test('an invalid copy of a parsed record is refused', () => {
  const learner = parseRecord('learners', buildLearner());

  expect(() => validateRecord('learners', { ...learner, displayName: '' })).toThrow(ZodError);
});

test('a parsed record is refused in another collection', () => {
  const learner = parseRecord('learners', buildLearner());

  expect(() => validateRecord('categories', learner)).toThrow(ZodError);
});

import { parseRecordSet } from '../../../src/domain/import/validateRecords';
import { MAX_MEDIA_FILE_BYTES } from '../../../src/domain/limits';
import {
  buildContent,
  buildLearner,
  buildProgress,
  buildRecordSet,
  createSequentialId,
} from '../../fixtures/builders';

const content = buildContent({ steps: [{ mediaItems: [{}] }], quizQuestions: [{}] });
const sam = buildLearner();
const records = buildRecordSet({
  contents: [content],
  learners: [sam],
  progress: [buildProgress(sam, content)],
});

function changeFirstRecord(collection, fields) {
  return { ...records, [collection]: [{ ...records[collection][0], ...fields }] };
}

test('consistent records are returned as they are', () => {
  expect(parseRecordSet(records)).toEqual(records);
});

test.each([
  ['a repeated id', { ...records, learners: [sam, sam] }],
  ['a step without its procedure', { ...records, procedures: [], progress: [], quizQuestions: [] }],
  ['a media item without its step', { ...records, steps: [] }],
  ['progress without its learner', { ...records, learners: [] }],
  ['an unknown category', changeFirstRecord('procedures', { categoryId: createSequentialId() })],
  [
    'a file name that is a path',
    changeFirstRecord('mediaItems', { fileName: '../shopstep.sqlite' }),
  ],
  ['an id that is a path', changeFirstRecord('mediaItems', { id: '../media' })],
  ['a note past its limit', changeFirstRecord('steps', { highlightNote: 'x'.repeat(301) })],
  ['a correct option that does not exist', changeFirstRecord('quizQuestions', { correctIndex: 2 })],
  ['a value that is no record', { ...records, learners: [null] }],
  [
    'an eleventh attachment',
    buildRecordSet({ contents: [buildContent({ steps: [{ mediaItems: Array(11).fill({}) }] })] }),
  ],
])('%s is damaged', (_, values) => {
  expect(() => parseRecordSet(values)).toThrow(expect.objectContaining({ reason: 'damaged' }));
});

test('a media file over 1 GiB is too large', () => {
  const values = changeFirstRecord('mediaItems', { bytes: MAX_MEDIA_FILE_BYTES + 1 });

  expect(() => parseRecordSet(values)).toThrow(expect.objectContaining({ reason: 'tooLarge' }));
});

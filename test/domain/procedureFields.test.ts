import { createBlankContent } from '../../src/domain/contentChanges';
import { applyProcedureFields, BLANK_PROCEDURE_FIELDS } from '../../src/domain/procedureFields';
import { buildContent, createSequentialId, FIXTURE_TIME } from '../fixtures/builders';

const blankContent = createBlankContent(createSequentialId(), FIXTURE_TIME);

test.each([
  ['a category', { categoryId: createSequentialId() }],
  ['a title of spaces', { title: '  ' }],
  ['an over-limit title', { title: 'x'.repeat(81) }],
])('%s alone does not create a procedure', (_, changedFields) => {
  const fields = { ...BLANK_PROCEDURE_FIELDS, ...changedFields };

  expect(applyProcedureFields(blankContent, fields)).toBe(blankContent);
});

test.each([[{ title: 'Open' }], [{ description: 'Daily' }], [{ labels: ['cash'] }]])(
  '%j creates a procedure',
  (changedFields) => {
    const fields = { ...BLANK_PROCEDURE_FIELDS, ...changedFields };

    expect(applyProcedureFields(blankContent, fields).procedure).toMatchObject(changedFields);
  },
);

test('the title of a stored procedure can be erased', () => {
  expect(applyProcedureFields(buildContent(), BLANK_PROCEDURE_FIELDS).procedure.title).toBe('');
});

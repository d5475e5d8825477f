import { validateChangeSet } from '../../../src/domain/changeSet';
import { getNameKey } from '../../../src/domain/names';
import { isCompleteQuestion } from '../../../src/domain/procedureContent';
import { findShopType, SHOP_TYPES } from '../../../src/domain/shopTypes';
import { copyTemplate, type Template } from '../../../src/domain/templates';
import { CATALOG_BY_LANGUAGE } from '../../../src/features/templates/data';
import { type Language, LANGUAGES } from '../../../src/shared/i18n/languages';
import { buildRuleContext, createSequentialId } from '../../fixtures/builders';
import { createTestStore } from '../../support/createTestStore';

/** The US FDA Food Code's figures for holding, cooling, sanitizing and cooking. */
const SOURCED_TEMPERATURES = [
  '5°C/41°F',
  '21°C/70°F',
  '38°C/100°F',
  '57°C/135°F',
  '63°C/145°F',
  '68°C/155°F',
  '74°C/165°F',
];

function listTemplates(language: Language) {
  return SHOP_TYPES.flatMap((shopType) => CATALOG_BY_LANGUAGE[language][shopType]);
}

function listTexts({ title, description, labels, steps, questions }: Template) {
  return [
    title,
    description,
    ...labels,
    ...steps.flatMap((step) => [step.title, step.body, step.note]),
    ...questions.flatMap((question) => [question.text, ...question.options]),
  ];
}

function listNotes({ steps }: Template) {
  return steps.map((step) => step.note).filter(Boolean);
}

function listDuplicates(texts: readonly string[]) {
  return texts.map(getNameKey).filter((key, index, keys) => keys.indexOf(key) !== index);
}

function isBetween(count: number, minCount: number, maxCount: number) {
  return count >= minCount && count <= maxCount;
}

describe.each(LANGUAGES)('the %s templates', (language) => {
  const templates = listTemplates(language);

  test.each(SHOP_TYPES)('hold five procedures for %s', (shopType) => {
    const keys = CATALOG_BY_LANGUAGE[language][shopType].map((template) => template.key);

    expect(keys.map(findShopType)).toEqual(Array(5).fill(shopType));
  });

  test.each<[string, (template: Template) => boolean]>([
    ['five to nine steps', ({ steps }) => isBetween(steps.length, 5, 9)],
    [
      'a title and text in each step',
      ({ steps }) => steps.every((step) => step.title && step.body),
    ],
    ['one to three notes', (template) => isBetween(listNotes(template).length, 1, 3)],
    ['distinct labels', ({ labels }) => labels.length > 0 && listDuplicates(labels).length === 0],
    ['two or three questions', ({ questions }) => isBetween(questions.length, 2, 3)],
    [
      'distinct options',
      ({ questions }) => questions.every(({ options }) => listDuplicates(options).length === 0),
    ],
    [
      'right answers in varying positions',
      ({ questions }) => new Set(questions.map((question) => question.correctIndex)).size > 1,
    ],
  ])('each have %s', (_description, isValid) => {
    expect(templates.filter((template) => !isValid(template)).map(({ key }) => key)).toEqual([]);
  });

  test('repeat no key, title, step text or note', () => {
    const texts = templates.flatMap((template) => [
      template.key,
      template.title,
      ...template.steps.map((step) => step.body),
      ...listNotes(template),
    ]);

    expect(listDuplicates(texts)).toEqual([]);
  });

  test('give only sourced temperatures, each in both scales', () => {
    const text = templates.flatMap(listTexts).join('\n');

    const temperatures = new Set(text.match(/-?\d+ ?°\w?(\/\d+°F)?/g));

    expect(SOURCED_TEMPERATURES).toEqual(expect.arrayContaining([...temperatures]));
  });

  test('become valid records with a complete quiz', async () => {
    const { store } = await createTestStore();

    for (const template of templates) {
      const copy = { template, procedureId: createSequentialId(), categoryName: 'Shop' };
      const changes = copyTemplate(store.getState(), copy, buildRuleContext());

      expect(() => validateChangeSet(changes)).not.toThrow();
      expect(changes.put?.quizQuestions?.every(isCompleteQuestion)).toBe(true);
    }
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the %s translation',
  (language) => {
    test('has the structure of the English templates', () => {
      const getStructure = ({ key, labels, steps, questions }: Template) => ({
        key,
        labelCount: labels.length,
        highlights: steps.map((step) => step.note !== ''),
        questions: questions.map(({ options, correctIndex }) => [options.length, correctIndex]),
      });

      expect(listTemplates(language).map(getStructure)).toEqual(
        listTemplates('en').map(getStructure),
      );
    });

    test('has the figures of the English templates in every text', () => {
      const getFigures = (template: Template) => ({
        key: template.key,
        figures: listTexts(template).map((text) => text.match(/\d+(°[CF])?/g)?.sort()),
      });

      expect(listTemplates(language).map(getFigures)).toEqual(listTemplates('en').map(getFigures));
    });
  },
);

import { MAX_LABEL_COUNT, MAX_OPTION_COUNT, MAX_TEXT_LENGTH } from '../../src/domain/limits';
import {
  buildCategory,
  buildContent,
  buildLearner,
  buildProgress,
  FIXTURE_TIME,
  type ShopFixture,
} from '../../test/fixtures/builders';
import { VIDEO_FIELDS, VOICE_FIELDS } from './sampleShop';

const ENGLISH_TEXT =
  'Deep clean the refrigerated display counter and record every temperature before opening. ';
const VIETNAMESE_TEXT =
  'Tắt máy trộn trước khi thò tay vào. Móc trộn có thể làm gãy tay người đứng gần. ';
const CHINESE_TEXT = '伸手之前先关闭搅拌机，搅拌钩可能会夹断手指。';

function repeatToLength(text: string, length: number): string {
  return `${text.repeat(Math.ceil(length / text.length)).slice(0, length - 1)}.`;
}

/** One procedure with every text at its limit; its first steps are in three scripts. */
export function buildLongShop(): ShopFixture {
  const category = buildCategory({ name: repeatToLength(ENGLISH_TEXT, MAX_TEXT_LENGTH.name) });
  const learner = buildLearner({ displayName: 'María Guadalupe Fernández de la Castilla' });
  const content = buildContent({
    title: repeatToLength(ENGLISH_TEXT, MAX_TEXT_LENGTH.procedureTitle),
    description: repeatToLength(ENGLISH_TEXT, MAX_TEXT_LENGTH.description),
    categoryId: category.id,
    revision: 2,
    updatedAt: new Date().toISOString(),
    labels: Array.from(
      { length: MAX_LABEL_COUNT },
      (_, index) => `refrigerated counter #${index + 10}`,
    ),
    steps: [
      ...[ENGLISH_TEXT, VIETNAMESE_TEXT, CHINESE_TEXT].map((text) => ({
        title: repeatToLength(text, MAX_TEXT_LENGTH.stepTitle),
        body: repeatToLength(text, MAX_TEXT_LENGTH.stepBody),
        highlightNote: repeatToLength(text, MAX_TEXT_LENGTH.highlightNote),
      })),
      { mediaItems: [{}, VIDEO_FIELDS, VOICE_FIELDS, {}, {}, {}, {}, {}, {}, {}] },
      ...Array.from({ length: 26 }, () => ({})),
    ],
    quizQuestions: [
      {
        text: repeatToLength(ENGLISH_TEXT, MAX_TEXT_LENGTH.questionText),
        options: Array.from({ length: MAX_OPTION_COUNT }, (_, index) =>
          repeatToLength(ENGLISH_TEXT, MAX_TEXT_LENGTH.optionText - index * 50),
        ),
      },
    ],
  });
  const progress = buildProgress(learner, content, {
    status: 'completed',
    completedAt: FIXTURE_TIME,
    lastScore: 10,
    lastTotal: 12,
    procedureRevision: 1,
  });
  const draft = buildContent({ title: '', steps: [], updatedAt: new Date().toISOString() });
  return {
    categories: [category],
    contents: [content, draft],
    currentLearner: learner,
    progress: [progress],
  };
}

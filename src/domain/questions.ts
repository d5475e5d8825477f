import { MAX_TEXT_LENGTH, MIN_OPTION_COUNT } from './limits';
import type { ProcedureContent } from './procedureContent';
import type { QuizQuestion } from './records';
import { isBlank, isWithinLength } from './text';

/** Identifies a question that may not be stored yet; `questionIndex` is where it is inserted. */
export interface QuestionLocation {
  procedureId: string;
  questionId: string;
  questionIndex: number;
}

interface OptionField {
  /** Stable while other options are added and removed. */
  key: number;
  text: string;
  /** The latest `text` that was within the limit. */
  storableText: string;
}

export interface QuestionFields {
  text: string;
  options: readonly OptionField[];
  correctOptionKey: number | null;
}

export type IncompleteReason = 'missingText' | 'blankOption' | 'missingAnswer';

function createOptionField(text: string, key: number): OptionField {
  return { key, text, storableText: text };
}

/** Without a `question`, the fields are blank and no option is correct. */
export function getQuestionFields(question: QuizQuestion | undefined): QuestionFields {
  const optionTexts = question?.options ?? Array<string>(MIN_OPTION_COUNT).fill('');
  return {
    text: question?.text ?? '',
    options: optionTexts.map(createOptionField),
    correctOptionKey: question?.correctIndex ?? null,
  };
}

export function findQuestion(
  content: ProcedureContent | undefined,
  questionId: string,
): QuizQuestion | undefined {
  return content?.quizQuestions.find((question) => question.id === questionId);
}

/** A question that is not stored yet goes last. */
export function getQuestionIndex(
  content: ProcedureContent | undefined,
  questionId: string,
): number {
  const questions = content?.quizQuestions ?? [];
  const index = questions.findIndex((question) => question.id === questionId);
  return index === -1 ? questions.length : index;
}

export function addOption(fields: QuestionFields): QuestionFields {
  const key = Math.max(...fields.options.map((option) => option.key)) + 1;
  return { ...fields, options: [...fields.options, createOptionField('', key)] };
}

export function removeOption(fields: QuestionFields, key: number): QuestionFields {
  if (fields.options.length <= MIN_OPTION_COUNT) {
    return fields;
  }
  return {
    ...fields,
    options: fields.options.filter((option) => option.key !== key),
    correctOptionKey: fields.correctOptionKey === key ? null : fields.correctOptionKey,
  };
}

export function setOptionText(fields: QuestionFields, key: number, text: string): QuestionFields {
  const isStorable = isWithinLength(text, MAX_TEXT_LENGTH.optionText);
  const options = fields.options.map((option) =>
    option.key === key
      ? { key, text, storableText: isStorable ? text : option.storableText }
      : option,
  );
  return { ...fields, options };
}

export function hasQuestionText({ text, options }: QuestionFields): boolean {
  return !isBlank(text) || options.some((option) => !isBlank(option.text));
}

export function hasOverLimitQuestionText({ text, options }: QuestionFields): boolean {
  return (
    !isWithinLength(text, MAX_TEXT_LENGTH.questionText) ||
    options.some((option) => option.text !== option.storableText)
  );
}

/** The first reason for which the quiz excludes `question`; `null` if it is complete. */
export function getIncompleteReason(question: QuizQuestion): IncompleteReason | null {
  if (isBlank(question.text)) {
    return 'missingText';
  }
  if (question.options.some(isBlank)) {
    return 'blankOption';
  }
  return question.correctIndex === null ? 'missingAnswer' : null;
}

export function removeQuestion(content: ProcedureContent, questionId: string): ProcedureContent {
  const quizQuestions = content.quizQuestions.filter((question) => question.id !== questionId);
  return { ...content, quizQuestions };
}

/** Saves an editor's `fields`. A question that `isNew` is stored only while it has text. */
export function applyQuestionFields(
  content: ProcedureContent,
  { procedureId, questionId, questionIndex }: QuestionLocation,
  fields: QuestionFields,
  isNew: boolean,
): ProcedureContent {
  const storedQuestion = findQuestion(content, questionId);
  const correctIndex = fields.options.findIndex(({ key }) => key === fields.correctOptionKey);
  const isTextStorable = isWithinLength(fields.text, MAX_TEXT_LENGTH.questionText);
  const question: QuizQuestion = {
    ...(storedQuestion ?? { id: questionId, procedureId, sortIndex: questionIndex }),
    text: isTextStorable ? fields.text : (storedQuestion?.text ?? ''),
    options: fields.options.map((option) => option.storableText),
    correctIndex: correctIndex === -1 ? null : correctIndex,
  };

  const quizQuestions = content.quizQuestions.filter(({ id }) => id !== questionId);
  if (!isNew || ![question.text, ...question.options].every(isBlank)) {
    quizQuestions.splice(questionIndex, 0, question);
  }
  return { ...content, quizQuestions };
}

import { createCategory } from './categories';
import { type ChangeSet, combineChangeSets, type RuleContext } from './changeSet';
import { createBlankContent, editProcedure } from './contentChanges';
import { isSameName } from './names';
import type { ProcedureContent } from './procedureContent';
import type { ShopState } from './shopState';

export interface Template {
  /** "<shop type>.<name>", the same in every language. */
  key: string;
  title: string;
  description: string;
  labels: readonly string[];
  /** A step with a `note` is highlighted. */
  steps: readonly { title: string; body: string; note: string }[];
  questions: readonly { text: string; options: readonly string[]; correctIndex: number }[];
}

/** The records of `template` as the unstored procedure `procedureId`. */
export function createTemplateContent(
  { key, title, description, labels, steps, questions }: Template,
  procedureId: string,
  { createId, now }: RuleContext,
): ProcedureContent {
  const { procedure } = createBlankContent(procedureId, now);
  return {
    procedure: { ...procedure, title, description, labels: [...labels], templateKey: key },
    steps: steps.map((step, index) => ({
      id: createId(),
      procedureId,
      index,
      title: step.title,
      body: step.body,
      highlighted: step.note !== '',
      highlightNote: step.note,
    })),
    mediaItems: [],
    quizQuestions: questions.map(({ text, options, correctIndex }, sortIndex) => ({
      id: createId(),
      procedureId,
      text,
      options: [...options],
      correctIndex,
      sortIndex,
    })),
  };
}

interface TemplateCopy {
  template: Template;
  procedureId: string;
  /** The category is created unless one has this name. */
  categoryName: string;
}

export function copyTemplate(
  state: ShopState,
  { template, procedureId, categoryName }: TemplateCopy,
  context: RuleContext,
): ChangeSet {
  const storedCategory = state.categories.find(({ name }) => isSameName(name, categoryName));
  const category = storedCategory ?? createCategory(state, categoryName, context);
  const content = createTemplateContent(template, procedureId, context);
  const procedure = { ...content.procedure, categoryId: category.id };
  return combineChangeSets([
    { put: { categories: storedCategory ? [] : [category] } },
    editProcedure(state, procedureId, () => ({ ...content, procedure }), context),
  ]);
}

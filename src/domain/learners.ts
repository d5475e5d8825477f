import type { ChangeSet, RuleContext } from './changeSet';
import type { Learner } from './records';

export function createLearner(name: string, { createId, now }: RuleContext): Learner {
  return { id: createId(), displayName: name.trim(), createdAt: now };
}

export function renameLearner(learner: Learner, name: string): ChangeSet {
  return { put: { learners: [{ ...learner, displayName: name.trim() }] } };
}

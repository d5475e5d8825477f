import { useState } from 'react';
import {
  type CompleteQuestion,
  listCompleteQuestions,
  type ProcedureContent,
} from '../../../domain/procedureContent';
import { recordQuizAttempt } from '../../../domain/quizAttempts';
import { useRootNavigation } from '../../../shared/routes';
import {
  type LeaveRequest,
  useLeaveConfirmation,
} from '../../../shared/session/useLeaveConfirmation';
import { type CommitFailure, useRetryableCommit } from '../../../shared/session/useRetryableCommit';

interface QuizViewModel {
  questions: readonly CompleteQuestion[];
  questionIndex: number;
  /** Undefined once the answers are submitted. */
  question: CompleteQuestion | undefined;
  isLastQuestion: boolean;
  /** The chosen option index of each question answered so far. */
  answers: readonly number[];
  commitFailure: CommitFailure | null;
  leaveRequest: LeaveRequest | null;
  selectOption: (optionIndex: number) => void;
  showPreviousQuestion: () => void;
  showNextQuestion: () => void;
  submit: () => void;
  close: () => void;
}

export function useQuizViewModel(
  attemptId: string,
  content: ProcedureContent,
  learnerId: string,
): QuizViewModel {
  const navigation = useRootNavigation();
  const { commit, failure } = useRetryableCommit();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<number[]>([]);
  const questions = listCompleteQuestions(content);
  const question = questions[questionIndex];
  const leaveRequest = useLeaveConfirmation(question !== undefined && answers.length > 0);

  function selectOption(optionIndex: number): void {
    const nextAnswers = [...answers];
    nextAnswers[questionIndex] = optionIndex;
    setAnswers(nextAnswers);
  }

  function submit(): void {
    const submission = { id: attemptId, learnerId, answers, takenAt: new Date().toISOString() };
    commit((state) => recordQuizAttempt(state, content, submission));
    setQuestionIndex(questions.length);
  }

  return {
    questions,
    questionIndex,
    question,
    isLastQuestion: questionIndex === questions.length - 1,
    answers,
    commitFailure: failure,
    leaveRequest,
    selectOption,
    showPreviousQuestion: () => setQuestionIndex(questionIndex - 1),
    showNextQuestion: () => setQuestionIndex(questionIndex + 1),
    submit,
    close: () => navigation.goBack(),
  };
}

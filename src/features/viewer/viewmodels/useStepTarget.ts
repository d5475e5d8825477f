import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Step } from '../../../domain/records';
import { getWarningMessage } from '../../../shared/procedures/getWarningMessage';
import type { RootParamList } from '../../../shared/routes';

type ViewerParams = RootParamList['Viewer'];

/** Each request is a new object, so that the same step can be requested twice. */
export interface StepTarget {
  /** Undefined for the top of the page. */
  stepId: string | undefined;
  /** The requested step was deleted, and `stepId` is the first step. */
  isFallback: boolean;
  isAnimated: boolean;
}

export interface StepTargeting {
  target: StepTarget;
  jumpToNote: (step: Step) => void;
}

function resolveTarget({ stepId }: ViewerParams, steps: readonly Step[]): StepTarget {
  const isFallback = stepId !== undefined && !steps.some((step) => step.id === stepId);
  return { stepId: isFallback ? steps[0]?.id : stepId, isFallback, isAnimated: false };
}

/** The step to show: the one in `params`, until a note is picked or `params` is replaced. */
export function useStepTarget(params: ViewerParams, steps: readonly Step[]): StepTargeting {
  const { t } = useTranslation();
  const [target, setTarget] = useState(() => resolveTarget(params, steps));
  const [resolvedParams, setResolvedParams] = useState(params);
  if (params !== resolvedParams) {
    setResolvedParams(params);
    setTarget(resolveTarget(params, steps));
  }

  // Scrolling does not move a screen reader's focus, so it would not reach the note by itself.
  const announceNote = useEffectEvent(({ stepId }: StepTarget) => {
    const step = steps.find(({ id }) => id === stepId);
    if (step?.highlighted) {
      const note = getWarningMessage(t, step);
      AccessibilityInfo.announceForAccessibility(
        t('viewer.notes.announcement', { number: step.index + 1, note }),
      );
    }
  });
  useEffect(() => announceNote(target), [target]);

  return {
    target,
    jumpToNote: (step) => setTarget({ stepId: step.id, isFallback: false, isAnimated: true }),
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getWarningText } from '../../../domain/notes';
import type { Step } from '../../../domain/records';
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

  function jumpToNote(step: Step): void {
    setTarget({ stepId: step.id, isFallback: false, isAnimated: true });
    AccessibilityInfo.announceForAccessibility(
      t('viewer.notes.announcement', { number: step.index + 1, note: getWarningText(step) }),
    );
  }

  return { target, jumpToNote };
}

import { memo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProcedureContent } from '../../../domain/procedureContent';
import type { Step } from '../../../domain/records';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import { StepMedia } from '../../../shared/media/StepMedia';
import { StepCard } from '../../../shared/procedures/StepCard';
import { SPACING } from '../../../shared/theme';
import type { StepTarget } from '../viewmodels/useStepTarget';

interface StepListProps {
  content: ProcedureContent;
  target: StepTarget;
  targetRef: Ref<View>;
  targetWarningRef: Ref<View>;
  onAddSteps: () => void;
}

interface ViewerStepProps {
  content: ProcedureContent;
  step: Step;
  isTargeted: boolean;
  warningRef: Ref<View> | undefined;
}

const ViewerStep = memo(function ViewerStepCard({ content, ...cardProps }: ViewerStepProps) {
  return (
    <StepCard {...cardProps}>
      <StepMedia content={content} stepId={cardProps.step.id} />
    </StepCard>
  );
});

/** Not virtualized: a jump to any step needs the exact height of every step above it. */
export function StepList({
  content,
  target,
  targetRef,
  targetWarningRef,
  onAddSteps,
}: StepListProps): ReactElement {
  const { t } = useTranslation();
  if (content.steps.length === 0) {
    return (
      <View style={styles.empty}>
        <StatusMessage
          icon="list"
          title={t('viewer.noSteps.title')}
          message={t('viewer.noSteps.message')}
        />
        <Button icon="plus" label={t('viewer.noSteps.action')} onPress={onAddSteps} />
      </View>
    );
  }

  return (
    <View style={styles.stack}>
      {content.steps.map((step) => {
        const isTarget = step.id === target.stepId;
        return (
          <View
            key={step.id}
            ref={isTarget ? targetRef : undefined}
            collapsable={false}
            style={styles.stack}
          >
            {isTarget && target.isFallback && step.index === 0 && (
              <Notice message={t('viewer.stepGone')} />
            )}
            <ViewerStep
              content={content}
              step={step}
              isTargeted={isTarget && !target.isFallback}
              warningRef={isTarget && !target.isFallback ? targetWarningRef : undefined}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  empty: { gap: SPACING.xxl, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxl },
});

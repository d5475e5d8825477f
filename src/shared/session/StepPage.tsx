import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getVisibleBody, type NoteChange } from '../../domain/notes';
import type { ProcedureContent } from '../../domain/procedureContent';
import type { Step } from '../../domain/records';
import { CappedTextView } from '../components/CappedTextView';
import { Typography } from '../components/Typography';
import { useServices } from '../contexts';
import { getStepTitle } from '../i18n/displayText';
import { StepMedia } from '../media/StepMedia';
import { getTitleVariant } from '../procedures/getTitleVariant';
import { getWarningMessage } from '../procedures/getWarningMessage';
import { WarningBlock } from '../procedures/WarningBlock';
import { createStyleHook, SPACING, usePalette } from '../theme';
import { useAnnouncement } from './useAnnouncement';

/** A warning block that takes more of the page's visible height than this scrolls with it. */
const MAX_PINNED_HEIGHT_FRACTION = 0.4;
const WARNING_CHILD_INDEX = 1;

interface StepPageProps {
  content: ProcedureContent;
  step: Step;
  noteChange?: NoteChange | null;
}

/** One step of Training or Execute. Each step needs its own instance, to start at the top. */
export function StepPage({ content, step, noteChange }: StepPageProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const styles = useStyles();
  const palette = usePalette();
  const [pageHeight, setPageHeight] = useState(Infinity);
  const [warningHeight, setWarningHeight] = useState(0);
  const isPinned = step.highlighted && warningHeight <= pageHeight * MAX_PINNED_HEIGHT_FRACTION;

  const position = t('common.stepPosition', {
    number: step.index + 1,
    total: content.steps.length,
  });
  const title = getStepTitle(t, step);
  const annotation = noteChange ? t(`training.session.noteChange.${noteChange}`) : undefined;
  const body = getVisibleBody(step);

  const warningSentences = [t('common.warning.heading'), annotation, getWarningMessage(t, step)];
  useAnnouncement([position, step.title.trim(), ...(step.highlighted ? warningSentences : [])]);
  useEffect(() => {
    if (step.highlighted) {
      device.triggerHaptic('warning');
    }
  }, [device, step]);

  return (
    <ScrollView
      testID="step-page"
      stickyHeaderIndices={isPinned ? [WARNING_CHILD_INDEX] : []}
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
    >
      <CappedTextView style={styles.titles}>
        <Typography variant="overline" color={palette.tones.accent.foreground}>
          {position}
        </Typography>
        <Typography variant={getTitleVariant(title)} role="heading">
          {title}
        </Typography>
      </CappedTextView>
      {step.highlighted && (
        <View style={styles.warning}>
          <View onLayout={({ nativeEvent }) => setWarningHeight(nativeEvent.layout.height)}>
            <WarningBlock isLarge step={step} annotation={annotation} />
          </View>
        </View>
      )}
      <View style={styles.details}>
        {body ? <Typography variant="reading">{body}</Typography> : null}
        <StepMedia content={content} stepId={step.id} />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  titles: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  warning: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.background,
  },
  details: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
}));

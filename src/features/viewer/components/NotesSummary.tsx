import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listHighlightedSteps } from '../../../domain/notes';
import type { Step } from '../../../domain/records';
import { HeaderPanel } from '../../../shared/components/GradientHeader';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { joinDetails } from '../../../shared/i18n/displayText';
import { getWarningMessage } from '../../../shared/procedures/getWarningMessage';
import { createStyleHook, MIN_TOUCH_SIZE, SPACING, usePalette } from '../../../shared/theme';

interface NotesSummaryProps {
  steps: readonly Step[];
  onToggle: () => void;
  onSelect: (step: Step) => void;
}

/** Counts the highlighted notes, and expands to list them. Draws nothing for none. */
export function NotesSummary({
  steps,
  onToggle,
  onSelect,
}: NotesSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const notedSteps = listHighlightedSteps(steps);
  const count = notedSteps.length;
  if (count === 0) {
    return null;
  }

  const numbers = notedSteps.map((step) => step.index + 1).join(', ');
  return (
    <HeaderPanel style={styles.panel}>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.row}
        onPress={() => {
          onToggle();
          setIsExpanded(!isExpanded);
        }}
      >
        <Icon name="alert-triangle" size={18} color={palette.warningFill} />
        <View style={styles.summary}>
          <Typography variant="chip" color={palette.onHeader} style={styles.summaryText}>
            {t('viewer.notes.count', { count })}
          </Typography>
          <Typography
            variant="caption"
            color={palette.onHeaderSecondary}
            style={styles.summaryText}
          >
            {t('viewer.notes.steps', { count, numbers })}
          </Typography>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={palette.onHeader} />
      </Touchable>
      {isExpanded &&
        notedSteps.map((step) => <NoteEntry key={step.id} step={step} onSelect={onSelect} />)}
    </HeaderPanel>
  );
}

function NoteEntry({
  step,
  onSelect,
}: { step: Step } & Pick<NotesSummaryProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      accessibilityHint={t('viewer.notes.jumpHint')}
      style={[styles.row, styles.entry]}
      onPress={() => onSelect(step)}
    >
      <View style={styles.entryText}>
        <Typography variant="pill" color={palette.warningFill} numberOfLines={1}>
          {joinDetails([t('common.stepNumber', { number: step.index + 1 }), step.title.trim()])}
        </Typography>
        <Typography variant="chip" color={palette.onHeader}>
          {getWarningMessage(t, step)}
        </Typography>
      </View>
      <Icon name="arrow-down" size={18} color={palette.onHeaderSecondary} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: { paddingHorizontal: 0, paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  summaryText: { maxWidth: '100%' },
  entry: { borderTopWidth: 1, borderColor: palette.headerBorder },
  entryText: { flex: 1, gap: 2 },
}));

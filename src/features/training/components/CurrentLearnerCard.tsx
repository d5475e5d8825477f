import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Learner } from '../../../domain/records';
import type { TrainingEntriesByFilter } from '../../../domain/trainingList';
import { Avatar } from '../../../shared/components/Avatar';
import { HeaderPanel } from '../../../shared/components/GradientHeader';
import { Icon } from '../../../shared/components/Icon';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { joinDetails } from '../../../shared/i18n/displayText';
import { MIN_TOUCH_SIZE, SPACING, usePalette } from '../../../shared/theme';

interface CurrentLearnerCardProps {
  learner: Learner;
  entriesByFilter: TrainingEntriesByFilter;
  onSwitch: () => void;
}

export function CurrentLearnerCard({
  learner,
  entriesByFilter,
  onSwitch,
}: CurrentLearnerCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { all, toLearn, toReview } = entriesByFilter;
  const learnedCount = all.length - toLearn.length;
  const learnedText = t('learners.progress', { learnedCount, total: all.length });
  const summary = joinDetails([
    all.length > 0 ? learnedText : t('training.learner.nothingToLearn'),
    toReview.length > 0 && t('learners.toReview', { reviewCount: toReview.length }),
  ]);

  return (
    <HeaderPanel style={styles.card}>
      <View style={styles.row}>
        <Avatar name={learner.displayName} />
        <View style={styles.details}>
          <Typography variant="barTitle" color={palette.onHeader} numberOfLines={1}>
            {learner.displayName}
          </Typography>
          <Typography variant="caption" color={palette.onHeaderSecondary}>
            {summary}
          </Typography>
        </View>
        <Touchable style={styles.switchButton} onPress={onSwitch}>
          <Typography variant="caption" color={palette.onHeader}>
            {t('training.learner.switch')}
          </Typography>
          <Icon name="chevron-down" size={18} color={palette.onHeader} />
        </Touchable>
      </View>
      {all.length > 0 && (
        <ProgressBar isOnHeader fraction={learnedCount / all.length} label={learnedText} />
      )}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1 },
  switchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});

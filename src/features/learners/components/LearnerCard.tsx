import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProgressSummary } from '../../../domain/learners';
import type { Learner } from '../../../domain/records';
import { Avatar } from '../../../shared/components/Avatar';
import { Icon } from '../../../shared/components/Icon';
import { Panel } from '../../../shared/components/Panel';
import { Pill, PillRow } from '../../../shared/components/Pill';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { SPACING } from '../../../shared/theme';

interface LearnerCardProps {
  learner: Learner;
  getSummary: (learnerId: string) => ProgressSummary;
  onPress: (learnerId: string) => void;
}

export function LearnerCard({ learner, getSummary, onPress }: LearnerCardProps): ReactElement {
  const { t } = useTranslation();
  const { countByStatus, reviewCount } = useMemo(
    () => getSummary(learner.id),
    [getSummary, learner.id],
  );
  const learnedCount = countByStatus.learned + countByStatus.completed;
  const total = learnedCount + countByStatus.not_started;
  const progressText =
    total > 0 ? t('learners.progress', { learnedCount, total }) : t('learners.noProcedures.title');

  return (
    <Touchable onPress={() => onPress(learner.id)}>
      <Panel style={styles.card}>
        <View style={styles.row}>
          <Avatar name={learner.displayName} />
          <View style={styles.text}>
            <Typography variant="cardTitle">{learner.displayName}</Typography>
            <Typography variant="caption" isSecondary>
              {progressText}
            </Typography>
          </View>
          <Icon name="chevron-right" />
        </View>
        {total > 0 && (
          <View aria-hidden>
            <ProgressBar fraction={learnedCount / total} label={progressText} />
          </View>
        )}
        {reviewCount > 0 && (
          <PillRow>
            <Pill
              tone="updated"
              icon="refresh-cw"
              label={t('learners.toReview', { reviewCount })}
            />
          </PillRow>
        )}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

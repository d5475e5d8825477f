import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProgressSummary } from '../../../domain/learners';
import type { Learner } from '../../../domain/records';
import { Avatar } from '../../../shared/components/Avatar';
import { Panel } from '../../../shared/components/Panel';
import { Pill, PillRow } from '../../../shared/components/Pill';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { LearnerMenuRow } from '../../../shared/learners/LearnerMenuRow';
import { SPACING } from '../../../shared/theme';

interface LearnerCardProps {
  learner: Learner;
  getSummary: (learnerId: string) => ProgressSummary;
  onPress: (learnerId: string) => void;
  onOpenMenu: (learner: Learner) => void;
}

export function LearnerCard({
  learner,
  getSummary,
  onPress,
  onOpenMenu,
}: LearnerCardProps): ReactElement {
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
    <Panel style={styles.card}>
      <LearnerMenuRow learner={learner} onOpenMenu={onOpenMenu}>
        <Touchable style={styles.target} onPress={() => onPress(learner.id)}>
          <View style={styles.row}>
            <Avatar name={learner.displayName} />
            <View style={styles.text}>
              <Typography variant="cardTitle">{learner.displayName}</Typography>
              <Typography variant="caption" isSecondary>
                {progressText}
              </Typography>
            </View>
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
        </Touchable>
      </LearnerMenuRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: 14 },
  target: { gap: SPACING.md, padding: 14, paddingRight: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

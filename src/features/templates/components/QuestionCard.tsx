import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CompleteQuestion } from '../../../domain/procedureContent';
import { Icon } from '../../../shared/components/Icon';
import { Panel } from '../../../shared/components/Panel';
import { Typography } from '../../../shared/components/Typography';
import { SPACING, usePalette } from '../../../shared/theme';

/** A template's question with its right answer. */
export function QuestionCard({ question }: { question: CompleteQuestion }): ReactElement {
  const { t } = useTranslation();
  const { foreground } = usePalette().tones.success;
  const answer = question.options[question.correctIndex];
  return (
    <Panel style={styles.card}>
      <Typography variant="cardTitle">{question.text}</Typography>
      <View style={styles.answer}>
        <Icon name="check-circle" size={18} color={foreground} />
        <Typography
          color={foreground}
          aria-label={t('templates.answer', { answer })}
          style={styles.answerText}
        >
          {answer}
        </Typography>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  answer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  answerText: { flex: 1 },
});

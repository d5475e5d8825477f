import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CompleteQuestion } from '../../../domain/procedureContent';
import { IconTile } from '../../../shared/components/IconTile';
import { Panel } from '../../../shared/components/Panel';
import { Typography } from '../../../shared/components/Typography';
import { FONT_FAMILY, SPACING, usePalette } from '../../../shared/theme';

interface AnswerReviewCardProps {
  question: CompleteQuestion;
  selectedIndex: number;
}

export function AnswerReviewCard({ question, selectedIndex }: AnswerReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { success } = usePalette().tones;
  const { text, options, correctIndex } = question;
  const isCorrect = selectedIndex === correctIndex;

  return (
    <Panel accessible style={styles.card}>
      <View role="img" aria-label={t(isCorrect ? 'quiz.review.correct' : 'quiz.review.incorrect')}>
        <IconTile
          size={30}
          icon={isCorrect ? 'check' : 'x'}
          tone={isCorrect ? 'success' : 'danger'}
        />
      </View>
      <View style={styles.details}>
        <Typography variant="cardTitle">{text}</Typography>
        <Typography variant="caption" isSecondary>
          {isCorrect
            ? options[correctIndex]
            : t('quiz.review.chosenAnswer', { answer: options[selectedIndex] })}
        </Typography>
        {!isCorrect && (
          <Typography variant="caption" color={success.foreground} style={styles.correctAnswer}>
            {t('quiz.review.correctAnswer', { answer: options[correctIndex] })}
          </Typography>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: 14 },
  details: { flex: 1, gap: 2 },
  correctAnswer: { fontFamily: FONT_FAMILY.bold },
});

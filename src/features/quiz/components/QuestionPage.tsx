import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { QuizQuestion } from '../../../domain/records';
import { IconTile } from '../../../shared/components/IconTile';
import { NumberTile } from '../../../shared/components/NumberTile';
import { ScrollBody } from '../../../shared/components/ScreenFrame';
import { Touchable } from '../../../shared/components/Touchable';
import { Typography } from '../../../shared/components/Typography';
import { useAnnouncement } from '../../../shared/session/useAnnouncement';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../../../shared/theme';

const OPTION_LETTERS = 'ABCDEF';
/** A longer question is drawn smaller, to leave room for its options. */
const MAX_LARGE_QUESTION_LENGTH = 120;

interface QuestionPageProps {
  question: QuizQuestion;
  /** "Question 1 of 2". */
  position: string;
  selectedIndex: number | undefined;
  onSelect: (optionIndex: number) => void;
}

export function QuestionPage({
  question,
  position,
  selectedIndex,
  onSelect,
}: QuestionPageProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  useAnnouncement([position, question.text]);

  return (
    <ScrollBody contentContainerStyle={styles.page}>
      <Typography variant="overline" color={palette.tones.accent.foreground}>
        {position}
      </Typography>
      <Typography
        variant={question.text.length > MAX_LARGE_QUESTION_LENGTH ? 'barTitle' : 'heading'}
        role="heading"
      >
        {question.text}
      </Typography>
      <View role="radiogroup" aria-label={position} style={styles.options}>
        {question.options.map((option, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-label={option}
            aria-checked={index === selectedIndex}
            style={[styles.option, index === selectedIndex && styles.selectedOption]}
            onPress={() => onSelect(index)}
          >
            {index === selectedIndex ? (
              <IconTile isFilled icon="check" size={30} />
            ) : (
              <NumberTile value={OPTION_LETTERS.charAt(index)} />
            )}
            <Typography variant="cardTitle" style={styles.optionText}>
              {option}
            </Typography>
          </Touchable>
        ))}
      </View>
    </ScrollBody>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { gap: SPACING.sm, paddingTop: SPACING.md },
  options: { gap: SPACING.md, marginTop: SPACING.md },
  option: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedOption: {
    borderColor: palette.primary,
    boxShadow: `0 0 0 1px ${palette.primary}`,
    backgroundColor: palette.tones.accent.background,
  },
  optionText: { flex: 1, alignSelf: 'center' },
}));

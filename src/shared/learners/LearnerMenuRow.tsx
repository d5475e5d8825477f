import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Learner } from '../../domain/records';
import { IconButton } from '../components/IconButton';
import { SPACING } from '../theme';

interface LearnerMenuRowProps {
  learner: Learner;
  onOpenMenu: (learner: Learner) => void;
  /** The row's own control. */
  children: ReactNode;
}

/** Puts a More button beside `children`. */
export function LearnerMenuRow({
  learner,
  onOpenMenu,
  children,
}: LearnerMenuRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <IconButton
        variant="plain"
        icon="more-vertical"
        label={t('common.more')}
        accessibilityHint={learner.displayName}
        onPress={() => onOpenMenu(learner)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's icon, not its touch area, lines up with the container's padding.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  content: { flex: 1 },
});

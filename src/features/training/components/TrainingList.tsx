import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  TRAINING_FILTERS,
  type TrainingEntriesByFilter,
  type TrainingEntry,
  type TrainingFilter,
} from '../../../domain/trainingList';
import { Chip } from '../../../shared/components/Chip';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import { SPACING } from '../../../shared/theme';
import { TrainingCard } from './TrainingCard';

/** In screen heights. A small window keeps the cost of switching learner independent of length. */
const RENDER_WINDOW_SIZE = 5;

interface TrainingListProps {
  learnerName: string;
  entriesByFilter: TrainingEntriesByFilter;
  filter: TrainingFilter;
  onFilterChange: (filter: TrainingFilter) => void;
  onOpen: (procedureId: string) => void;
}

export function TrainingList({
  learnerName,
  entriesByFilter,
  filter,
  onFilterChange,
  onOpen,
}: TrainingListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<TrainingEntry>>(null);
  useScrollToTop(listRef);

  const filterChips = (
    <View role="radiogroup" aria-label={t('training.filter.label')} style={styles.chips}>
      {TRAINING_FILTERS.map((option) => (
        <Chip
          key={option}
          label={t(`training.filter.${option}`, { total: entriesByFilter[option].length })}
          isSelected={option === filter}
          onPress={() => onFilterChange(option)}
        />
      ))}
    </View>
  );
  const emptyMessage =
    filter === 'all' ? null : (
      <View style={styles.empty}>
        <StatusMessage
          icon="check-circle"
          tone="success"
          title={t(`training.empty.${filter}.title`)}
          message={t(`training.empty.${filter}.message`, { name: learnerName })}
        />
      </View>
    );

  return (
    <FlatList
      ref={listRef}
      data={entriesByFilter[filter]}
      keyExtractor={({ content }) => content.procedure.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <TrainingCard {...item} onPress={onOpen} />
        </View>
      )}
      windowSize={RENDER_WINDOW_SIZE}
      ListHeaderComponent={filterChips}
      ListEmptyComponent={emptyMessage}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginBottom: 6 },
  row: { paddingBottom: 10 },
  empty: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});

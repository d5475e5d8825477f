import { useScrollToTop } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DragEndParams, RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { BackupReminder } from '../../../shared/backup/BackupReminder';
import { DragList } from '../../../shared/components/DragList';
import { SPACING } from '../../../shared/theme';
import { getDropPosition, getRowKey, isCardRow, type LibraryRow } from '../viewmodels/libraryRows';
import type { LibraryActions } from '../viewmodels/useLibraryActions';
import type { ShowSheet } from '../viewmodels/useLibraryViewModel';
import { CategoryHeader } from './CategoryHeader';
import { CategoryPlaceholder } from './CategoryPlaceholder';
import { LibraryCard } from './LibraryCard';

/** The rendered rows span this many screen heights. */
const WINDOW_SIZE = 5;
/** Each keystroke can replace every rendered row, so a search renders fewer. */
const SEARCH_WINDOW_SIZE = 2;

interface LibraryListProps {
  /** Starts with a header. */
  rows: LibraryRow[];
  query: string;
  isSearching: boolean;
  footer?: ReactElement;
  actions: LibraryActions;
  onToggleCategory: (categoryId: string | null) => void;
  showSheet: ShowSheet;
}

function LibraryListContent({
  rows,
  query,
  isSearching,
  footer,
  actions,
  onToggleCategory,
  showSheet,
}: LibraryListProps): ReactElement {
  const listRef = useRef<FlatList<LibraryRow>>(null);
  const [isDragging, setIsDragging] = useState(false);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  // The first header is not a row of the list, so that no card can be dropped above it.
  const firstHeader = rows[0]!;
  const draggableRows = useMemo(() => rows.slice(1), [rows]);

  const renderRow = useCallback(
    ({ item: row, isActive, drag }: Omit<RenderItemParams<LibraryRow>, 'getIndex'>) => {
      if (isCardRow(row)) {
        return (
          <LibraryCard
            procedureId={row}
            isSearching={isSearching}
            isLifted={isActive}
            onLift={drag}
            actions={actions}
            showSheet={showSheet}
          />
        );
      }
      // Stays in `rows` while hidden: the list cancels a drag when its rows change.
      const isEmptyUncategorized = row.category === null && row.procedureCount === 0;
      if (isEmptyUncategorized && !isDragging) {
        return null;
      }
      return row.kind === 'placeholder' ? (
        <CategoryPlaceholder row={row} onCreateProcedure={actions.createProcedure} />
      ) : (
        <CategoryHeader
          row={row}
          onToggle={isSearching ? undefined : onToggleCategory}
          showSheet={showSheet}
        />
      );
    },
    [actions, isDragging, isSearching, onToggleCategory, showSheet],
  );

  function dropCard({ data, from, to }: DragEndParams<LibraryRow>): void {
    setIsDragging(false);
    if (from !== to) {
      actions.moveProcedure(getDropPosition([firstHeader, ...data], to + 1));
    }
  }

  return (
    <DragList
      ref={listRef}
      data={draggableRows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {!isSearching && (
            <View style={styles.reminder}>
              <BackupReminder />
            </View>
          )}
          {renderRow({ item: firstHeader, isActive: false, drag: () => {} })}
        </>
      }
      ListFooterComponent={footer}
      windowSize={isSearching ? SEARCH_WINDOW_SIZE : WINDOW_SIZE}
      contentContainerStyle={styles.content}
      onScrollBeginDrag={Keyboard.dismiss}
      onDragBegin={() => setIsDragging(true)}
      onDragEnd={dropCard}
    />
  );
}

export const LibraryList = memo(LibraryListContent);

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  reminder: { marginHorizontal: SPACING.lg },
});

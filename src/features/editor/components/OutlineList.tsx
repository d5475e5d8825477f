import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { Button } from '../../../shared/components/Button';
import { DragList } from '../../../shared/components/DragList';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { useProcedureContent } from '../../../shared/hooks/useShopState';
import { SPACING } from '../../../shared/theme';
import type { OutlineEntry, OutlineItem } from '../services/listOutlineItems';
import { type FieldEvents, useFieldScroll } from '../viewmodels/useFieldScroll';
import { useOutlineActions } from '../viewmodels/useOutlineActions';
import { useOutlineItems } from '../viewmodels/useOutlineItems';
import { OutlineEntryMenu } from './OutlineEntryMenu';
import { OutlineRow } from './OutlineRow';

interface OutlineListProps {
  procedureId: string;
  onFieldBlur: () => void;
  renderForm: (fieldEvents: FieldEvents) => ReactNode;
}

/** The procedure editor's body: its form, then the draggable steps and questions. */
export function OutlineList({
  procedureId,
  onFieldBlur,
  renderForm,
}: OutlineListProps): ReactElement {
  const { t } = useTranslation();
  const content = useProcedureContent(procedureId);
  const actions = useOutlineActions(procedureId);
  const { items, dropItem } = useOutlineItems(content, actions);
  const [menuEntry, setMenuEntry] = useState<OutlineEntry | null>(null);
  const listRef = useRef<FlatList<OutlineItem>>(null);
  const { formRef, fieldEvents, setViewportHeight, setScrollOffset } = useFieldScroll(
    (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
    onFieldBlur,
  );
  const stepCount = content?.steps.length ?? 0;
  const questionCount = content?.quizQuestions.length ?? 0;

  function renderItem({ item, drag, isActive }: RenderItemParams<OutlineItem>): ReactElement {
    if (item.kind !== 'quizHeading') {
      return (
        <OutlineRow
          {...item}
          isDragged={isActive}
          actions={actions}
          onDrag={drag}
          onOpenMenu={setMenuEntry}
        />
      );
    }
    return (
      <View style={styles.quizHeading}>
        <Button
          variant="dashed"
          icon="plus"
          label={t('editor.outline.addStep')}
          onPress={() => actions.addEntry('step', stepCount)}
        />
        <SectionHeading
          title={
            questionCount > 0
              ? t('editor.outline.quizWithCount', { questionCount })
              : t('editor.outline.quizOptional')
          }
        />
      </View>
    );
  }

  return (
    <>
      <DragList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        onDragEnd={dropItem}
        onContainerLayout={({ layout }) => setViewportHeight(layout.height)}
        onScrollOffsetChange={setScrollOffset}
        ListHeaderComponent={
          <View ref={formRef} collapsable={false} style={styles.form}>
            {renderForm(fieldEvents)}
            <SectionHeading
              title={
                stepCount > 0
                  ? t('editor.outline.stepsWithCount', { stepCount })
                  : t('editor.outline.steps')
              }
            />
          </View>
        }
        ListFooterComponent={
          <Button
            variant="dashed"
            icon="plus"
            label={t('editor.outline.addQuestion')}
            style={styles.addQuestion}
            onPress={() => actions.addEntry('question', questionCount)}
          />
        }
      />
      {content && (
        <OutlineEntryMenu
          content={content}
          entry={menuEntry}
          actions={actions}
          onClose={() => setMenuEntry(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
  quizHeading: { gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  addQuestion: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});

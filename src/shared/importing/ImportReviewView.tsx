import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { ImportChoices } from '../../domain/import/importChoices';
import type { ImportPreview } from '../../domain/import/importPreview';
import { SectionHeading } from '../components/SectionHeading';
import { PhaseFrame } from '../tasks/PhaseFrame';
import { SubmitButton } from '../tasks/SubmitButton';
import { SPACING } from '../theme';
import { ImportQuestions } from './ImportQuestions';
import { IncomingProcedureCard } from './IncomingProcedureCard';
import { useImportChoices } from './useImportChoices';

const STATUS_ORDER = { conflict: 0, new: 1, unchanged: 2 };

interface ImportReviewViewProps {
  /** From `previewImport`; its identity must be stable. */
  preview: ImportPreview;
  header: ReactNode;
  /** Drawn above the list. */
  introduction?: ReactNode;
  /** Lets the user untick procedures, as Receive does. */
  isSelectable?: boolean;
  submitLabel: string;
  onSubmit: (choices: ImportChoices) => void;
}

/** The whole screen on which the user answers an import's conflicts and "Same person?" questions. */
export function ImportReviewView({
  preview,
  header,
  introduction,
  isSelectable = false,
  submitLabel,
  onSubmit,
}: ImportReviewViewProps): ReactElement {
  const { t } = useTranslation();
  const { choices, actions, blockedReason } = useImportChoices(preview);
  const items = useMemo(
    () =>
      [...preview.procedures].sort(
        (first, second) => STATUS_ORDER[first.status] - STATUS_ORDER[second.status],
      ),
    [preview],
  );
  const footer = (
    <SubmitButton
      icon="download"
      label={submitLabel}
      blockedReason={blockedReason}
      onPress={() => onSubmit(choices)}
    />
  );

  return (
    <PhaseFrame header={header} footer={footer}>
      <FlatList
        data={items}
        extraData={choices}
        keyExtractor={(item) => item.incoming.procedure.id}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            {introduction}
            <ImportQuestions preview={preview} choices={choices} actions={actions} />
            <SectionHeading title={t('common.procedureCount', { count: items.length })} />
          </>
        }
        renderItem={({ item }) => (
          <IncomingProcedureCard
            item={item}
            isSelectable={isSelectable}
            isSkipped={choices.skippedProcedureIds.has(item.incoming.procedure.id)}
            resolution={choices.resolutionByProcedureId.get(item.incoming.procedure.id)}
            actions={actions}
          />
        )}
      />
    </PhaseFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg },
  listHeader: { gap: SPACING.md },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ListGroup } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { SelectionRow } from '../../../shared/components/SelectionRow';
import { PhaseFrame } from '../../../shared/tasks/PhaseFrame';
import { StatusView } from '../../../shared/tasks/StatusView';
import { SubmitButton } from '../../../shared/tasks/SubmitButton';
import { SPACING } from '../../../shared/theme';
import type { ShareForm } from '../viewmodels/useShareForm';
import { ProcedureChoice } from './ProcedureChoice';
import { ShareOptions } from './ShareOptions';

interface ShareFormViewProps {
  header: ReactNode;
  form: ShareForm;
  onSubmit: () => void;
  onClose: () => void;
}

export function ShareFormView({
  header,
  form,
  onSubmit,
  onClose,
}: ShareFormViewProps): ReactElement {
  const { t } = useTranslation();
  const { contents, draftCount, blockedReason } = form;
  const { selectedIds, isAllSelected, toggleId, toggleAll } = form.procedureSelection;

  if (contents.length === 0) {
    return (
      <StatusView
        header={header}
        icon="share-2"
        title={t('transfer.empty.title')}
        message={t('transfer.empty.message')}
        footer={<Button variant="secondary" label={t('common.close')} onPress={onClose} />}
      />
    );
  }

  const footer = (
    <SubmitButton
      icon="maximize"
      label={t('transfer.form.submit')}
      blockedReason={blockedReason}
      onPress={onSubmit}
    />
  );

  return (
    <PhaseFrame header={header} footer={footer}>
      <FlatList
        data={contents}
        extraData={selectedIds}
        keyExtractor={({ procedure }) => procedure.id}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            <ShareOptions form={form} />
            <SectionHeading title={t('transfer.form.procedures')} />
            <ListGroup>
              <SelectionRow
                kind="checkbox"
                title={t('transfer.form.selectAll')}
                subtitle={form.librarySummary}
                isSelected={isAllSelected}
                onPress={toggleAll}
              />
            </ListGroup>
          </>
        }
        ListFooterComponent={
          draftCount > 0 ? (
            <Notice message={t('transfer.form.draftCount', { count: draftCount })} />
          ) : null
        }
        renderItem={({ item }) => (
          <ProcedureChoice
            content={item}
            isSelected={selectedIds.has(item.procedure.id)}
            onToggle={toggleId}
          />
        )}
      />
    </PhaseFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.lg },
  listHeader: { gap: SPACING.md },
});

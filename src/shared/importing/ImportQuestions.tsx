import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportChoices } from '../../domain/import/importChoices';
import type { ImportPreview } from '../../domain/import/importPreview';
import { Avatar } from '../components/Avatar';
import { Chip } from '../components/Chip';
import { ListRow } from '../components/ListRow';
import { Panel } from '../components/Panel';
import { SPACING } from '../theme';
import { choiceStyles, ResolutionChips } from './ResolutionChips';
import type { ImportChoiceActions } from './useImportChoices';

interface ImportQuestionsProps {
  preview: ImportPreview;
  choices: ImportChoices;
  actions: ImportChoiceActions;
}

/** "Same person?" for each matching name, and one answer for all conflicts. */
export function ImportQuestions({ preview, choices, actions }: ImportQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const conflictIds = preview.procedures
    .filter((item) => item.status === 'conflict')
    .map((item) => item.incoming.procedure.id);
  const resolutions = new Set(conflictIds.map((id) => choices.resolutionByProcedureId.get(id)));
  const [commonResolution] = resolutions.size === 1 ? resolutions : [];

  return (
    <>
      {preview.learnerMatches.map(({ incoming, local }) => (
        <Panel key={incoming.id} style={styles.panel}>
          <ListRow
            leading={<Avatar name={local.displayName} />}
            title={t('importing.samePerson.title')}
            subtitle={t('importing.samePerson.message', { name: local.displayName })}
          />
          <View role="radiogroup" aria-label={local.displayName} style={choiceStyles.row}>
            {[true, false].map((isSamePerson) => (
              <Chip
                key={String(isSamePerson)}
                label={t(isSamePerson ? 'importing.samePerson.yes' : 'importing.samePerson.no')}
                isSelected={choices.isSamePersonByLearnerId.get(incoming.id) === isSamePerson}
                style={choiceStyles.chip}
                onPress={() => actions.answerSamePerson(incoming.id, isSamePerson)}
              />
            ))}
          </View>
        </Panel>
      ))}
      {conflictIds.length > 1 && (
        <Panel style={styles.panel}>
          <ListRow
            icon="git-merge"
            tone="updated"
            title={t('importing.applyToAll')}
            subtitle={t('importing.conflictCount', { count: conflictIds.length })}
          />
          <ResolutionChips
            label={t('importing.applyToAll')}
            resolution={commonResolution}
            onSelect={(resolution) => actions.resolveConflicts(conflictIds, resolution)}
          />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 14, paddingTop: SPACING.xs, paddingBottom: 10 },
});

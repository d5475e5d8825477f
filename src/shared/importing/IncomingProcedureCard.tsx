import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ConflictResolution } from '../../domain/import/importChoices';
import type { IncomingProcedure } from '../../domain/import/importPreview';
import { listHighlightedSteps } from '../../domain/notes';
import { ListRow } from '../components/ListRow';
import { Panel } from '../components/Panel';
import { Pill, PillRow } from '../components/Pill';
import { SelectionRow } from '../components/SelectionRow';
import { Typography } from '../components/Typography';
import { getContentSummary, getProcedureTitle } from '../i18n/displayText';
import { NoteCountPill } from '../procedures/NotePills';
import { getProcedureIcon } from '../procedures/procedureIcons';
import { SPACING } from '../theme';
import { ResolutionChips } from './ResolutionChips';
import type { ImportChoiceActions } from './useImportChoices';
import { VersionTile } from './VersionTile';

const APPEARANCE_BY_STATUS = {
  new: { icon: 'plus', tone: 'success' },
  unchanged: { icon: 'check', tone: 'neutral' },
  conflict: { icon: 'git-merge', tone: 'updated' },
} as const;

interface IncomingProcedureCardProps {
  item: IncomingProcedure;
  isSelectable: boolean;
  isSkipped: boolean;
  resolution: ConflictResolution | undefined;
  actions: ImportChoiceActions;
}

export const IncomingProcedureCard = memo(function IncomingProcedureCardContent({
  item,
  isSelectable,
  isSkipped,
  resolution,
  actions,
}: IncomingProcedureCardProps): ReactElement {
  const { t } = useTranslation();
  const { incoming } = item;
  const { id, templateKey } = incoming.procedure;
  const title = getProcedureTitle(t, incoming.procedure);
  const rowProps = {
    title,
    icon: getProcedureIcon(templateKey),
    subtitle: getContentSummary(t, incoming),
  };

  return (
    <Panel style={styles.card}>
      {isSelectable ? (
        <SelectionRow
          {...rowProps}
          kind="checkbox"
          isSelected={!isSkipped}
          onPress={() => actions.toggleProcedure(id)}
        />
      ) : (
        <ListRow {...rowProps} />
      )}
      <PillRow>
        <Pill {...APPEARANCE_BY_STATUS[item.status]} label={t(`importing.status.${item.status}`)} />
        <NoteCountPill count={listHighlightedSteps(incoming.steps).length} />
      </PillRow>
      {item.status === 'conflict' && !isSkipped && (
        <View style={styles.conflict}>
          <View style={styles.versions}>
            <VersionTile label={t('importing.mine')} content={item.local} otherContent={incoming} />
            <VersionTile
              label={t('importing.theirs')}
              content={incoming}
              otherContent={item.local}
            />
          </View>
          <ResolutionChips
            label={title}
            resolution={resolution}
            onSelect={(selected) => actions.resolveConflicts([id], selected)}
          />
          {resolution && (
            <Typography variant="caption" isSecondary>
              {t(`importing.consequence.${resolution}`)}
            </Typography>
          )}
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: SPACING.xs, paddingBottom: 14 },
  conflict: { gap: SPACING.sm, marginTop: SPACING.md },
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

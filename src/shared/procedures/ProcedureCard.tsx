import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { listHighlightedSteps } from '../../domain/notes';
import type { ProcedureContent } from '../../domain/procedureContent';
import { Icon } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { Panel } from '../components/Panel';
import { PillRow } from '../components/Pill';
import { Touchable, type TouchableProps } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { getContentSummary, getProcedureTitle } from '../i18n/displayText';
import { SPACING } from '../theme';
import { NoteCountPill } from './NotePills';
import { getProcedureIcon } from './procedureIcons';

interface ProcedureCardProps extends Omit<TouchableProps, 'children'> {
  content: ProcedureContent;
  /** Pills before the note count. */
  leadingPills?: ReactNode;
  /** Pills after the note count. */
  trailingPills?: ReactNode;
  /** A separate control in place of the chevron. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ProcedureCard({
  content,
  leadingPills,
  trailingPills,
  action,
  style,
  ...touchableProps
}: ProcedureCardProps): ReactElement {
  const { t } = useTranslation();
  const noteCount = listHighlightedSteps(content.steps).length;
  const hasPills = noteCount > 0 || Boolean(leadingPills) || Boolean(trailingPills);
  return (
    <Panel style={[styles.card, style]}>
      <Touchable
        style={[styles.target, Boolean(action) && styles.targetBesideAction]}
        {...touchableProps}
      >
        <IconTile icon={getProcedureIcon(content.procedure.templateKey)} />
        <View style={styles.details}>
          <Typography variant="cardTitle">{getProcedureTitle(t, content.procedure)}</Typography>
          <Typography variant="caption" isSecondary style={hasPills && styles.summaryAbovePills}>
            {getContentSummary(t, content)}
          </Typography>
          <PillRow>
            {leadingPills}
            <NoteCountPill count={noteCount} />
            {trailingPills}
          </PillRow>
        </View>
        {!action && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" />
          </View>
        )}
      </Touchable>
      {action}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  target: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: 14 },
  targetBesideAction: { paddingRight: 0 },
  details: { flex: 1 },
  summaryAbovePills: { marginBottom: SPACING.sm },
  chevron: { justifyContent: 'center', marginHorizontal: -SPACING.xs },
});

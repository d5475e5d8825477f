import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isDraft, type ProcedureContent } from '../../../domain/procedureContent';
import { IconButton } from '../../../shared/components/IconButton';
import { Pill } from '../../../shared/components/Pill';
import { useProcedureContent } from '../../../shared/hooks/useShopState';
import { getProcedureTitle } from '../../../shared/i18n/displayText';
import { LabelPills } from '../../../shared/procedures/LabelPills';
import { ProcedureCard } from '../../../shared/procedures/ProcedureCard';
import { createStyleHook, SPACING } from '../../../shared/theme';
import { type CardCommandOptions, useCardCommands } from '../viewmodels/useCardCommands';

const LONG_PRESS_DELAY_MS = 300;
/** Keeps a card short enough to drag. A search shows every label, since any may be the match. */
const MAX_VISIBLE_LABEL_COUNT = 4;

interface CardProps extends CardCommandOptions {
  isLifted: boolean;
  onLift: () => void;
}

/** Subscribes to its own procedure, so that a save renders no other card. */
export function LibraryCard({
  procedureId,
  ...cardProps
}: CardProps & { procedureId: string }): ReactElement | null {
  const content = useProcedureContent(procedureId);
  return content ? <StoredCard content={content} {...cardProps} /> : null;
}

function StoredCard({
  content,
  isLifted,
  onLift,
  ...options
}: CardProps & { content: ProcedureContent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { procedure } = content;
  const { isSearching, actions, showSheet } = options;
  const commands = useCardCommands(procedure, options);

  return (
    <ProcedureCard
      content={content}
      style={[styles.card, isLifted && styles.lifted]}
      leadingPills={
        isDraft(content) && <Pill tone="accent" icon="edit-3" label={t('common.draft.badge')} />
      }
      trailingPills={
        procedure.labels.length > 0 && (
          <LabelPills
            labels={procedure.labels}
            maxCount={isSearching ? undefined : MAX_VISIBLE_LABEL_COUNT}
          />
        )
      }
      action={
        <IconButton
          variant="plain"
          icon="more-vertical"
          label={t('common.more')}
          accessibilityHint={getProcedureTitle(t, procedure)}
          onPress={() => showSheet({ kind: 'cardMenu', procedureId: procedure.id })}
        />
      }
      onPress={() => actions.openProcedure(procedure.id)}
      isPressedStateHidden={isLifted}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={isSearching ? undefined : onLift}
      accessibilityActions={commands.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        commands.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { marginHorizontal: SPACING.lg, marginVertical: 5 },
  lifted: {
    borderColor: palette.primary,
    boxShadow: `0 8px 24px ${palette.shadow}`,
    transform: [{ scale: 1.02 }],
  },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftReason } from '../../../domain/procedureContent';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Typography } from '../../../shared/components/Typography';
import { ReturnTapGuard } from './ReturnTapGuard';

interface ViewerActionsProps {
  draftReason: DraftReason | null;
  onTrain: () => void;
  onExecute: () => void;
}

export function ViewerActions({
  draftReason,
  onTrain,
  onExecute,
}: ViewerActionsProps): ReactElement {
  const { t } = useTranslation();
  const disabledReason = draftReason ? t(`common.draft.${draftReason}`) : undefined;
  const saveRuleProps = { disabled: draftReason !== null, accessibilityHint: disabledReason };
  return (
    <ReturnTapGuard>
      {disabledReason && (
        <Typography variant="caption" isSecondary isCentered>
          {disabledReason}
        </Typography>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="award"
          label={t('viewer.train')}
          onPress={onTrain}
          {...saveRuleProps}
        />
        <Button icon="play" label={t('viewer.execute')} onPress={onExecute} {...saveRuleProps} />
      </ButtonRow>
    </ReturnTapGuard>
  );
}

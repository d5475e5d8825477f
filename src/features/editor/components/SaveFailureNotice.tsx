import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { CappedTextView } from '../../../shared/components/CappedTextView';
import { Notice } from '../../../shared/components/Notice';
import { useAnnouncement } from '../../../shared/session/useAnnouncement';
import { SPACING } from '../../../shared/theme';

interface SaveFailureNoticeProps {
  message: string;
  onRetry: () => void;
}

export function SaveFailureNotice({ message, onRetry }: SaveFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement([message]);

  return (
    <CappedTextView style={styles.container}>
      <Notice
        tone="danger"
        icon="alert-circle"
        message={message}
        trailing={
          <Button
            variant="plain"
            label={t('common.retry')}
            style={styles.retry}
            onPress={onRetry}
          />
        }
      />
    </CappedTextView>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  retry: { paddingHorizontal: SPACING.xs },
});

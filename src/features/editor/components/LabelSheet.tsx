import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { listLabelSuggestions } from '../../../domain/labelSuggestions';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { Chip } from '../../../shared/components/Chip';
import { NameForm } from '../../../shared/components/NameForm';
import { BottomSheet } from '../../../shared/components/sheets/BottomSheet';
import { Typography } from '../../../shared/components/Typography';
import { useShopStore } from '../../../shared/contexts';
import { SPACING } from '../../../shared/theme';

interface LabelSheetProps {
  labels: readonly string[];
  onAdd: (label: string) => Promise<unknown>;
  onClose: () => void;
}

export function LabelSheet({ labels, onAdd, onClose }: LabelSheetProps): ReactElement {
  const { t } = useTranslation();
  const store = useShopStore();
  const [suggestions] = useState(() => listLabelSuggestions(store.getState(), labels));

  return (
    <BottomSheet title={t('editor.label.add')} onClose={onClose}>
      {suggestions.length > 0 && (
        <>
          <Typography variant="caption" isSecondary>
            {t('editor.label.suggestions')}
          </Typography>
          {/* One line, so that the field and its buttons still fit above the keyboard. */}
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.suggestions}
            contentContainerStyle={styles.suggestionsContent}
          >
            {suggestions.map((label) => (
              <Chip
                key={label}
                isAccented
                icon="plus"
                label={label}
                onPress={() => {
                  onClose();
                  void onAdd(label);
                }}
              />
            ))}
          </ScrollView>
        </>
      )}
      <NameForm
        fieldLabel={t('editor.label.name')}
        placeholder={t('editor.label.placeholder')}
        existingNames={labels}
        maxLength={MAX_TEXT_LENGTH.label}
        autoCapitalize="none"
        submitLabel={t('common.add')}
        onSubmit={onAdd}
        onClose={onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    marginHorizontal: -SPACING.lg,
    marginTop: 2,
    marginBottom: SPACING.sm,
  },
  suggestionsContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
